import { randomUUID } from 'node:crypto';
import { chunked } from '../../../domain/chunked';
import type { Draft } from '../../../domain/library';
import { matchKeyOf } from './matchKey';
import { changeShelf, liveEntries, type Shelf } from './shelf';

const MOST_IN_A_FILTER = 30;

/** Adds the drafts that the shelf lacks, changes no entry that it has, and says how many. */
export function addEntries(shelf: Shelf, drafts: Draft[]): Promise<number> {
  return changeShelf(shelf, async ({ transaction, put }) => {
    const missing = new Map(drafts.map((draft) => [matchKeyOf(draft), draft]));
    const lookups = chunked([...missing.keys()], MOST_IN_A_FILTER).map((keys) =>
      transaction.get(liveEntries(shelf).where('matchKey', 'in', keys).select('matchKey')),
    );
    for (const { docs } of await Promise.all(lookups)) {
      for (const entry of docs) missing.delete(String(entry.get('matchKey')));
    }
    for (const draft of missing.values()) put(randomUUID(), draft);
    return missing.size;
  });
}
