import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { db } from '../../functions/src/shared/firebase';

// The Admin SDK does not export this class.
const AggregateQuery = db.collection('workspaces').count().constructor;

export interface Operations {
  reads: number;
  writes: number;
}

/** Counts what server code in this process asks of Firestore during `work`, as it is billed. */
export async function countOperations(work: () => Promise<unknown>): Promise<Operations> {
  const count = { reads: 0, writes: 0 };
  const originals = [];

  function watch({ prototype }, name, note) {
    const original = prototype[name];
    originals.push([prototype, name, original]);
    prototype[name] = function (...input) {
      return note(original.apply(this, input));
    };
  }
  // A query that finds nothing still costs one read.
  async function noteReads(pending) {
    const found = await pending;
    count.reads += Math.max(1, found.size ?? found.length ?? 1);
    return found;
  }
  function noteWrite(batch) {
    count.writes += 1;
    return batch;
  }

  for (const reader of [Query, AggregateQuery, Transaction]) watch(reader, 'get', noteReads);
  for (const reader of [Firestore, Transaction]) watch(reader, 'getAll', noteReads);
  for (const name of ['create', 'set', 'update', 'delete']) watch(WriteBatch, name, noteWrite);
  try {
    await work();
    return count;
  } finally {
    for (const [prototype, name, original] of originals) prototype[name] = original;
  }
}
