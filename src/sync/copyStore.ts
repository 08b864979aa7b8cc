import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Erasure } from '../../domain/erasure';
import { COPY_BYTES, ENTRY_BYTES, keysToEvict, type Entry } from './eviction';
import { keyOf, keysUnder, removeKeys } from './storage';

export type ErasedIds = Pick<Erasure, 'customerId' | 'conversationIds'>;

// A stored value is `<savedAt> <keep>\n<json>`. Each entry describes itself, so there is no index
// for two browser tabs to fight over; this map only spares reading them all for each save.
const measured = new Map<string, Entry>();
// Conversation ids are never reused, so an entry that contains one of these is stale.
const erasedConversationIds: string[] = [];
let lastTurn: Promise<unknown> = Promise.resolve();

/** One change at a time. The copy is disposable, so a storage failure only loses that change. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result | null> {
  const turn = lastTurn.then(work).catch(() => null);
  lastTurn = turn;
  return turn;
}

function measure(key: string, stored: string): Entry {
  const [savedAt, keep] = stored.slice(0, stored.indexOf('\n')).split(' ');
  const bytes = key.length + new TextEncoder().encode(stored).length;
  return { key, bytes, savedAt: Number(savedAt) || 0, keep: keep === 'true' };
}

async function entryAt(key: string): Promise<Entry> {
  const entry = measured.get(key) ?? measure(key, (await AsyncStorage.getItem(key)) ?? '');
  measured.set(key, entry);
  return entry;
}

async function remove(keys: string[]): Promise<void> {
  for (const key of keys) measured.delete(key);
  await removeKeys(keys);
}

function containsAnyId(content: string, ids: string[]): boolean {
  return ids.some((id) => content.includes(id));
}

export function readCopy(key: string): Promise<string | null> {
  return inTurn(async () => {
    const stored = await AsyncStorage.getItem(key);
    return stored && stored.slice(stored.indexOf('\n') + 1);
  });
}

export async function writeCopy(key: string, json: string, keep: boolean): Promise<void> {
  const stored = `${Date.now()} ${keep}\n${json}`;
  const entry = measure(key, stored);

  await inTurn(async () => {
    const isErased = containsAnyId(key + json, erasedConversationIds);
    if (isErased || entry.bytes > ENTRY_BYTES) return remove([key]);
    const otherKeys = (await keysUnder(keyOf('copy'))).filter((other) => other !== key);
    const others = await Promise.all(otherKeys.map(entryAt));
    const evicted = keysToEvict([...others, entry], COPY_BYTES);
    await remove(evicted);
    if (evicted.includes(key)) return;

    measured.set(key, entry);
    // On a full device the old value would otherwise pass for the current one.
    await AsyncStorage.setItem(key, stored).catch(() => remove([key]));
  });
}

export async function removeCopies(
  matches: (key: string) => boolean | Promise<boolean>,
): Promise<void> {
  await inTurn(async () => {
    const keys = await keysUnder(keyOf('copy'));
    const matched = await Promise.all(keys.map(async (key) => matches(key)));
    await remove(keys.filter((_, index) => matched[index]));
  });
}

/** Also rejects later writes: a listener can deliver a conversation after its erasure. */
export function removeErasedCopies({ customerId, conversationIds }: ErasedIds): Promise<void> {
  erasedConversationIds.push(...conversationIds);
  return removeCopies(async (key) =>
    containsAnyId(`${key}${await AsyncStorage.getItem(key)}`, [customerId, ...conversationIds]),
  );
}
