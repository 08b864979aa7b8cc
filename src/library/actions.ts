import type { Href } from 'expo-router';
import {
  deleteEntry,
  kindOf,
  saveEntry,
  scopeOf,
  type Entry,
  type EntryKind,
  type Scope,
} from '../../domain/library';
import { entriesToCsv } from '../../domain/libraryImport';
import { commonText, errorText } from '../i18n';
import { call } from '../sync';
import { toast } from '../ui';
import { saveFile } from '../ui/saveFile';
import { text } from './i18n';

export const NEW_ENTRY = 'new';

const ROUTES = { phrases: '/phrase/[id]', knowledge: '/knowledge/[id]' } as const;

export function entryHref(entry: Entry): Href {
  return { pathname: ROUTES[kindOf(entry)], params: { id: entry.id } };
}

export function newEntryHref(kind: EntryKind, scope: Scope): Href {
  return { pathname: ROUTES[kind], params: { id: NEW_ENTRY, scope } };
}

async function restore(entry: Entry): Promise<void> {
  try {
    await call(saveEntry, { id: entry.id, scope: scopeOf(entry), draft: entry });
  } catch (error) {
    const action = { label: commonText('retry'), onPress: () => restore(entry) };
    toast(errorText(error), { tone: 'bad', action });
  }
}

export async function deleteWithUndo(entry: Entry): Promise<void> {
  const kind = kindOf(entry);
  await call(deleteEntry, { id: entry.id, scope: scopeOf(entry), kind });
  toast(text(`${kind}.deleted`), {
    action: { label: commonText('undo'), onPress: () => restore(entry) },
  });
}

export async function exportEntries(
  kind: EntryKind,
  scope: Scope,
  entries: Entry[],
): Promise<void> {
  try {
    await saveFile({ name: `${scope}-${kind}`, type: 'csv', text: entriesToCsv(kind, entries) });
  } catch (error) {
    toast(errorText(error), { tone: 'bad' });
  }
}
