import type { Transaction } from 'firebase-admin/firestore';
import * as declared from '../../../domain/library';
import { ENTRY_SCHEMAS, kindOf, type Entry } from '../../../domain/library';
import { Refusal } from '../../../domain/refusals';
import { agentCallable } from '../shared/callable';
import { findRecord } from '../shared/records';
import { matchKeyOf } from './matchKey';
import { changeShelf, entryRef, liveEntries, writableShelf, type Shelf } from './shelf';

/** Refuses an id that belongs to another shelf. */
async function findOwn(shelf: Shelf, id: string, transaction: Transaction): Promise<Entry | null> {
  const stored = await findRecord(ENTRY_SCHEMAS[shelf.kind], entryRef(shelf, id).path, transaction);
  if (stored && stored.data.ownerAgentId !== shelf.ownerAgentId) throw new Refusal('notYours');
  return stored?.data ?? null;
}

export const saveEntry = agentCallable(declared.saveEntry, ({ id, scope, draft }, caller) => {
  const shelf = writableShelf(caller, kindOf(draft), scope);
  return changeShelf(shelf, async ({ transaction, put }) => {
    await findOwn(shelf, id, transaction);
    if (shelf.kind === 'phrases') {
      const sameShortcut = liveEntries(shelf).where('matchKey', '==', matchKeyOf(draft));
      const { docs } = await transaction.get(sameShortcut.select());
      if (docs.some((holder) => holder.id !== id)) throw new Refusal('shortcutTaken');
    }
    put(id, draft);
    return null;
  });
});

export const deleteEntry = agentCallable(declared.deleteEntry, ({ id, scope, kind }, caller) => {
  const shelf = writableShelf(caller, kind, scope);
  return changeShelf(shelf, async ({ transaction, updatedAt }) => {
    const entry = await findOwn(shelf, id, transaction);
    if (!entry) throw new Refusal('notFound');
    transaction.update(entryRef(shelf, id), { updatedAt, deletedAt: entry.deletedAt ?? updatedAt });
    return null;
  });
});
