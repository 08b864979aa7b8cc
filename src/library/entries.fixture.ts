import { randomUUID } from 'node:crypto';
import type { Draft, Entry } from '../../domain/library';
import { EntryIndex } from './entryIndex';

const WORKSPACE_ID = randomUUID();

/** A library entry that exists only in memory. */
export function entryOf(
  draft: Draft,
  fields: Partial<Pick<Entry, 'id' | 'updatedAt' | 'deletedAt'>> = {},
): Entry {
  const stored = { id: randomUUID(), updatedAt: new Date(1), deletedAt: null, ...fields };
  return { ...draft, ...stored, workspaceId: WORKSPACE_ID, ownerAgentId: null };
}

export function builtIndex(entries: Entry[]): Promise<EntryIndex> {
  return new Promise((resolve) => {
    const index = new EntryIndex(() => resolve(index));
    index.replace([], entries);
  });
}
