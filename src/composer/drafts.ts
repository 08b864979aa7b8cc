import * as v from 'valibot';
import { create } from 'zustand';
import { defineUnsent, stopAll, type Stop } from '../sync';
import { onUnsentChangedElsewhere } from '../sync/otherTabs';

/** The kind is saved with the text, so that half a private note never comes back as a reply. */
const Draft = v.object({ kind: v.picklist(['text', 'note']), text: v.string() });
export type Draft = v.InferOutput<typeof Draft>;

export const NO_DRAFT: Draft = { kind: 'text', text: '' };

const DRAFTS = 'draft';
const stored = defineUnsent(DRAFTS, 1, Draft);

interface Drafts {
  byConversation: ReadonlyMap<string, Draft>;
  /** The last change could not be saved, and would not outlive the app. */
  storageFull: boolean;
}

export const useDrafts = create<Drafts>(() => ({ byConversation: new Map(), storageFull: false }));

export function draftOf(conversationId: string, drafts = useDrafts.getState()): Draft {
  return drafts.byConversation.get(conversationId) ?? NO_DRAFT;
}

/** What the agent has typed and not sent, if anything. */
export function useDraft(conversationId: string): string | undefined {
  return useDrafts((drafts) => draftOf(conversationId, drafts).text.trim() || undefined);
}

function show(conversationId: string, draft = NO_DRAFT): void {
  const byConversation = new Map(useDrafts.getState().byConversation).set(conversationId, draft);
  if (draft.text === '' && draft.kind === 'text') byConversation.delete(conversationId);
  useDrafts.setState({ byConversation });
}

export function setDraft(conversationId: string, draft: Draft): void {
  show(conversationId, draft);
  (draft.text ? stored.save(conversationId, draft) : stored.remove(conversationId)).then(
    () => useDrafts.setState({ storageFull: false }),
    () => useDrafts.setState({ storageFull: true }),
  );
}

/** Brings back the account's drafts, and follows what it types in other tabs. */
export function keepDrafts(): Stop {
  void stored.readAll().then((saved) => {
    useDrafts.setState((typed) => ({
      byConversation: new Map([...saved, ...typed.byConversation]),
    }));
  });

  return stopAll(
    onUnsentChangedElsewhere(DRAFTS, (id) => void stored.read(id).then((draft) => show(id, draft))),
    () => useDrafts.setState(useDrafts.getInitialState()),
  );
}
