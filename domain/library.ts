import * as v from 'valibot';
import type { Agent } from './agent';
import { callable } from './callables';
import { Id, Instant, orNull } from './fields';
import { LIMITS } from './limits';
import { boundedText } from './text';

export const ENTRY_KINDS = ['phrases', 'knowledge'] as const;
export const EntryKind = v.picklist(ENTRY_KINDS);
export type EntryKind = v.InferOutput<typeof EntryKind>;

export const SCOPES = ['personal', 'public'] as const;
export const Scope = v.picklist(SCOPES);
export type Scope = v.InferOutput<typeof Scope>;

export const FIELD_LIMITS = {
  shortcut: LIMITS.phraseShortcut,
  text: LIMITS.phraseText,
  title: LIMITS.knowledgeTitle,
  body: LIMITS.knowledgeBody,
  category: 40,
};
export type EntryField = keyof typeof FIELD_LIMITS;

export const ENTRY_FIELDS: Record<EntryKind, EntryField[]> = {
  phrases: ['shortcut', 'text'],
  knowledge: ['title', 'body', 'category'],
};

export const DRAFT_SCHEMAS = {
  phrases: v.object({
    shortcut: boundedText(FIELD_LIMITS.shortcut),
    text: boundedText(FIELD_LIMITS.text),
  }),
  knowledge: v.object({
    title: boundedText(FIELD_LIMITS.title),
    body: boundedText(FIELD_LIMITS.body),
    /** Empty for an entry in no category. */
    category: boundedText(FIELD_LIMITS.category, 0),
  }),
};

/** The part of an entry that a person writes. */
export const Draft = v.union([DRAFT_SCHEMAS.phrases, DRAFT_SCHEMAS.knowledge]);
export type Draft = v.InferOutput<typeof Draft>;

const bookkeeping = {
  id: Id,
  workspaceId: Id,
  /** Null on a public entry. An entry never changes owner. */
  ownerAgentId: orNull(Id),
  /** Rises with every write to one owner's entries of one kind, so it serves as a sync cursor. */
  updatedAt: Instant,
  deletedAt: orNull(Instant),
};

const Phrase = v.object({ ...bookkeeping, shortcut: v.string(), text: v.string() });

const KnowledgeEntry = v.object({
  ...bookkeeping,
  title: v.string(),
  body: v.string(),
  category: v.string(),
});

export type Entry = v.InferOutput<typeof Phrase | typeof KnowledgeEntry>;

export const ENTRY_SCHEMAS: Record<EntryKind, v.GenericSchema<unknown, Entry>> = {
  phrases: Phrase,
  knowledge: KnowledgeEntry,
};

export function kindOf(draft: Draft): EntryKind {
  return 'shortcut' in draft ? 'phrases' : 'knowledge';
}

export function scopeOf({ ownerAgentId }: Pick<Entry, 'ownerAgentId'>): Scope {
  return ownerAgentId === null ? 'public' : 'personal';
}

export function nameOf(draft: Draft): string {
  return 'shortcut' in draft ? draft.shortcut : draft.title;
}

/** What goes into the composer. */
export function contentOf(draft: Draft): string {
  return 'shortcut' in draft ? draft.text : draft.body;
}

export function categoryOf(draft: Draft): string {
  return 'category' in draft ? draft.category : '';
}

export function mayChange(scope: Scope, agent: Pick<Agent, 'role'>): boolean {
  return scope === 'personal' || agent.role === 'supervisor';
}

/** Creates, changes or brings back an entry. The app picks the id, so a repeat is harmless. */
export const saveEntry = callable(
  'saveEntry',
  v.object({ id: Id, scope: Scope, draft: Draft }),
)<null>();

export const deleteEntry = callable(
  'deleteEntry',
  v.object({ id: Id, scope: Scope, kind: EntryKind }),
)<null>();
