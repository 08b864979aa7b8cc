import { create } from 'zustand';
import { ENTRY_KINDS, SCOPES, type Entry, type EntryKind, type Scope } from '../../domain/library';
import type { Session, Stop } from '../sync';
import { EntryIndex } from './entryIndex';
import { followShelf } from './followShelf';

/** A scope is missing until the saved copy or the server has answered. */
type Shelves = Partial<Record<Scope, Entry[]>>;

interface Library extends Record<EntryKind, Shelves> {
  error: Error | null;
  /** Wrapped anew each time the index has caught up, so that its readers ask again. */
  indexed: { index: EntryIndex };
}

function emptyLibrary(): Library {
  const index = new EntryIndex(() => useLibrary.setState({ indexed: { index } }));
  return { phrases: {}, knowledge: {}, error: null, indexed: { index } };
}

export const useLibrary = create<Library>(emptyLibrary);

export function bothScopes(shelves: Shelves): Entry[] {
  return SCOPES.flatMap((scope) => shelves[scope] ?? []);
}

function showShelf(kind: EntryKind, scope: Scope, entries: Entry[]): void {
  const { [kind]: shelves, indexed } = useLibrary.getState();
  indexed.index.replace(shelves[scope] ?? [], entries);
  useLibrary.setState({ [kind]: { ...shelves, [scope]: entries }, error: null });
}

export function followLibrary(session: Session): Stop {
  const stops = ENTRY_KINDS.flatMap((kind) =>
    SCOPES.map((scope) =>
      followShelf(session, kind, scope, {
        onEntries: (entries) => showShelf(kind, scope, entries),
        onError: (error) => useLibrary.setState({ error }),
      }),
    ),
  );
  return () => {
    for (const stop of stops) stop();
    useLibrary.getState().indexed.index.stop();
    useLibrary.setState(emptyLibrary());
  };
}
