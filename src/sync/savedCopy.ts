import { readCopy, removeCopies, removeErasedCopies, writeCopy, type ErasedIds } from './copyStore';
import { parseStored, type Schema } from './schema';
import { keyOf, keysUnder } from './storage';

const SAVE_EVERY_MS = 500;

export interface Copy<Value> {
  read: (id?: string) => Promise<Value | undefined>;
  /** A burst of changes is written once. An entry with `keep` is evicted last. */
  save: (value: Value, options?: { id?: string; keep?: boolean }) => void;
  drop: (id?: string) => Promise<void>;
}

const unsaved = new Map<string, { value: unknown; keep: boolean }>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;
let accepting = true;

export async function flushCopies(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const due = [...unsaved];
  unsaved.clear();
  await Promise.all(
    due.map(([key, { value, keep }]) => writeCopy(key, JSON.stringify(value), keep)),
  );
}

export function dropCopies(matches: (key: string) => boolean = () => true): Promise<void> {
  for (const key of unsaved.keys()) if (matches(key)) unsaved.delete(key);
  return removeCopies(matches);
}

/** Declares a disposable copy of server data. Raise `version` when its meaning changes. */
export function defineCopy<Value>(
  name: string,
  version: number,
  schema: Schema<Value>,
): Copy<Value> {
  const keyFor = (id = 'all'): string => keyOf('copy', name, version, id);
  return {
    async read(id) {
      const waiting = unsaved.get(keyFor(id));
      return waiting ? (waiting.value as Value) : parseStored(schema, await readCopy(keyFor(id)));
    },
    save(value, { id, keep = false } = {}) {
      if (!accepting) return;
      unsaved.set(keyFor(id), { value, keep });
      saveTimer ??= setTimeout(flushCopies, SAVE_EVERY_MS);
    },
    drop: (id) => dropCopies((key) => key === keyFor(id)),
  };
}

function isUnder(id: string): (key: string) => boolean {
  return (key) => key.endsWith(`/${id}/`);
}

/** Those of the conversations of which something is saved. */
export async function savedAmong(conversationIds: string[]): Promise<string[]> {
  const keys = [...unsaved.keys(), ...(await keysUnder(keyOf('copy')))];
  return conversationIds.filter((id) => keys.some(isUnder(id)));
}

/** Drops every copy that was saved under a conversation's id. */
export function forgetConversation(conversationId: string): Promise<void> {
  return dropCopies(isUnder(conversationId));
}

export async function applyErasure(erasedIds: ErasedIds): Promise<void> {
  await Promise.all([flushCopies(), removeErasedCopies(erasedIds)]);
}

/** Turned off at sign-out, so that a screen on its way out can't save anything again. */
export function acceptCopies(accept: boolean): void {
  accepting = accept;
}
