import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Instant } from '../../../domain/fields';
import { mayChange, type Draft, type EntryKind, type Scope } from '../../../domain/library';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import type { Caller } from '../shared/caller';
import { db } from '../shared/firebase';
import { findRecord } from '../shared/records';
import { matchKeyOf } from './matchKey';

/** One owner's entries of one kind. The public shelves have no owner. */
export interface Shelf {
  workspaceId: string;
  kind: EntryKind;
  ownerAgentId: string | null;
}

interface ShelfChange {
  transaction: Transaction;
  updatedAt: Date;
  put: (id: string, draft: Draft) => void;
}

const ShelfClock = v.object({ updatedAt: Instant });

/** The owner is always the caller, so no input can name a colleague's shelf. */
export function writableShelf({ agent, workspace }: Caller, kind: EntryKind, scope: Scope): Shelf {
  if (!mayChange(scope, agent)) throw new Refusal('supervisorsOnly');
  return { workspaceId: workspace.id, kind, ownerAgentId: scope === 'public' ? null : agent.id };
}

export function entryRef({ workspaceId, kind }: Shelf, id: string): DocumentReference {
  return db.collection(paths[kind](workspaceId)).doc(id);
}

export function liveEntries({ workspaceId, kind, ownerAgentId }: Shelf): Query {
  return db
    .collection(paths[kind](workspaceId))
    .where('ownerAgentId', '==', ownerAgentId)
    .where('deletedAt', '==', null);
}

/**
 * Every write to a shelf moves its clock. That puts the writes in a line, which keeps shortcuts
 * unique, and makes `updatedAt` rise in commit order, so a device that resumes from the last one
 * it saw misses nothing.
 */
export function changeShelf<Result>(
  shelf: Shelf,
  change: (change: ShelfChange) => Promise<Result>,
): Promise<Result> {
  const { workspaceId, kind, ownerAgentId } = shelf;
  const clockPath = paths.shelf(workspaceId, `${kind}-${ownerAgentId ?? 'public'}`);
  return db.runTransaction(async (transaction) => {
    const clock = await findRecord(ShelfClock, clockPath, transaction);
    const updatedAt = new Date(Math.max(Date.now(), (clock?.data.updatedAt.getTime() ?? 0) + 1));
    const put = (id: string, draft: Draft): void => {
      const entry = { ...draft, id, workspaceId, ownerAgentId, updatedAt, deletedAt: null };
      transaction.set(entryRef(shelf, id), { ...entry, matchKey: matchKeyOf(draft) });
    };
    const result = await change({ transaction, updatedAt, put });
    transaction.set(db.doc(clockPath), { updatedAt });
    return result;
  });
}
