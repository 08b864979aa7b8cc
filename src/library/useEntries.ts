import { useMemo } from 'react';
import { categoryOf, type Entry, type EntryKind } from '../../domain/library';
import { searchEntries } from './searchEntries';
import { bothScopes, useLibrary } from './store';

/** Personal entries, then public ones. */
export function useEntries(kind: EntryKind): Entry[] {
  const shelves = useLibrary((library) => library[kind]);
  return useMemo(() => bothScopes(shelves), [shelves]);
}

export function useFoundEntries(kind: EntryKind, query: string, category?: string): Entry[] {
  const entries = useEntries(kind);
  const indexed = useLibrary((library) => library.indexed);
  return useMemo(() => {
    const among = category ? entries.filter((entry) => categoryOf(entry) === category) : entries;
    return searchEntries(indexed.index, among, query);
  }, [entries, indexed, query, category]);
}

export function useIsLoaded(kind: EntryKind): boolean {
  return useLibrary(({ [kind]: shelves }) => Boolean(shelves.personal && shelves.public));
}
