import * as v from 'valibot';
import { Instant } from '../../domain/fields';
import { ENTRY_SCHEMAS, type Entry, type EntryKind, type Scope } from '../../domain/library';
import { paths } from '../../domain/paths';
import { defineCopy, listenToQuery, type QuerySpec, type Session, type Stop } from '../sync';
import { applyChanges, EMPTY_SHELF, type ShelfContents } from './shelfContents';

const savedShelves = defineCopy<ShelfContents>(
  'library',
  1,
  v.object({ entries: v.array(v.union(Object.values(ENTRY_SCHEMAS))), upTo: Instant }),
);

interface Observer {
  onEntries: (entries: Entry[]) => void;
  onError: (error: Error) => void;
}

/** Starts from the saved copy, and asks the server only for what has changed since. */
export function followShelf(
  { workspaceId, agentId }: Session,
  kind: EntryKind,
  scope: Scope,
  { onEntries, onError }: Observer,
): Stop {
  const id = `${kind}-${scope}`;
  let stopped = false;
  let stopListening: Stop | undefined;

  void savedShelves.read(id).then((saved) => {
    if (stopped) return;
    let shelf = saved;
    if (shelf) onEntries(shelf.entries);

    const changesSince: QuerySpec = {
      path: paths[kind](workspaceId),
      where: [
        ['ownerAgentId', '==', scope === 'public' ? null : agentId],
        ['updatedAt', '>', (shelf ?? EMPTY_SHELF).upTo],
      ],
    };
    stopListening = listenToQuery(ENTRY_SCHEMAS[kind], changesSince, {
      onError,
      onData(records) {
        const before = shelf;
        shelf = applyChanges(before ?? EMPTY_SHELF, records);
        if (shelf !== before) savedShelves.save(shelf, { id, keep: true });
        onEntries(shelf.entries);
      },
    });
  });

  return () => {
    stopped = true;
    stopListening?.();
  };
}
