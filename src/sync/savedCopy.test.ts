import fc from 'fast-check';
import * as v from 'valibot';
import { beforeEach, expect, test, vi } from 'vitest';
import { Instant } from '../../domain/fields';
import { COPY_BYTES } from './eviction';
import { definePreference } from './preferences';
import * as copies from './savedCopy';
import { defineUnsent, holdsAnothersWork, setUnsentOwner } from './unsentWork';

const disk = vi.hoisted(() => ({
  items: new Map<string, string>(),
  capacity: Infinity,
  writes: 0,
}));
const getUsedBytes = () => Buffer.byteLength([...disk.items].flat().join(''));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...disk.items.keys()],
    getItem: async (key: string) => disk.items.get(key) ?? null,
    multiRemove: async (keys: string[]) => keys.forEach((key) => disk.items.delete(key)),
    async setItem(key: string, value: string) {
      if (getUsedBytes() + value.length > disk.capacity) throw new Error('The disk is full');
      disk.items.set(key, value);
      disk.writes += 1;
    },
  },
}));

const threads = copies.defineCopy('thread', 1, v.string());
const drafts = defineUnsent('draft', 1, v.string());
const createKilobytes = (size: number) => '茶'.repeat((size * 1024) / 3);

async function saveThread(id: string, value: string, keep = false) {
  threads.save(value, { id, keep });
  await vi.runAllTimersAsync();
}

beforeEach(async () => {
  vi.useFakeTimers();
  await copies.dropCopies();
  Object.assign(disk, { items: new Map(), capacity: Infinity, writes: 0 });
  copies.acceptCopies(true);
  setUnsentOwner('ana');
});

test('a burst of changes writes only the last value', async () => {
  const seen = copies.defineCopy('seen', 1, Instant);
  for (let time = 1; time <= 100; time += 1) seen.save(new Date(time));
  await vi.runAllTimersAsync();
  expect(disk.writes).toBe(1);
  expect(await seen.read()).toEqual(new Date(100));
});

test('the copy never exceeds COPY_BYTES', async () => {
  const saves = fc.array(fc.tuple(fc.nat(8), fc.integer({ min: 300, max: 1700 }), fc.boolean()));
  const property = fc.asyncProperty(saves, async (all) => {
    for (const [id, size, keep] of all) {
      await saveThread(`c${id}`, createKilobytes(size), keep);
      expect(getUsedBytes()).toBeLessThanOrEqual(COPY_BYTES);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test('evicts the oldest entry that is not marked keep', async () => {
  await saveThread('mine', createKilobytes(1000), true);
  for (const id of ['old', 'recent', 'new']) await saveThread(id, createKilobytes(1000));
  expect(await copies.savedAmong(['mine', 'old', 'recent', 'new'])).toEqual([
    'mine',
    'recent',
    'new',
  ]);
});

test('a failed write removes the previous value', async () => {
  await saveThread('huge', 'before');
  await saveThread('huge', createKilobytes(2000));
  await saveThread('full', 'before');
  disk.capacity = getUsedBytes();
  await saveThread('full', 'after');
  expect(disk.items.size).toBe(0);
});

test('an entry of another format version reads as undefined', async () => {
  await saveThread('a', 'hello');
  expect(await copies.defineCopy('thread', 2, v.string()).read('a')).toBeUndefined();
});

test('a corrupt entry reads as undefined', async () => {
  await saveThread('a', 'hello');
  for (const [key, value] of disk.items) disk.items.set(key, value.slice(0, -2));
  expect(await threads.read('a')).toBeUndefined();
});

test('removing a conversation cancels its pending write', async () => {
  threads.save('hello', { id: 'moved' });
  await copies.forgetConversation('moved');
  await vi.runAllTimersAsync();
  expect(disk.items.size).toBe(0);
});

test('an erasure removes every entry that contains one of its ids', async () => {
  await saveThread('unrelated', 'hello');
  await saveThread('list', 'a row of customer-7');
  await saveThread('erased-1', 'hello');
  await copies.applyErasure({ customerId: 'customer-7', conversationIds: ['erased-1'] });
  expect(await copies.savedAmong(['unrelated', 'list', 'erased-1'])).toEqual(['unrelated']);
});

test('a snapshot that arrives after its erasure is not stored', async () => {
  await copies.applyErasure({ customerId: 'customer-8', conversationIds: ['erased-2'] });
  await saveThread('erased-2', 'hello');
  expect(disk.items.size).toBe(0);
});

test('when storage is full, only the copy is evicted for a draft', async () => {
  const theme = definePreference('theme', 1, v.string());
  await theme.save('light');
  await saveThread('a', createKilobytes(3), true);
  disk.capacity = getUsedBytes();

  await drafts.save('a', 'On its way');
  await expect(drafts.save('b', createKilobytes(30))).rejects.toThrow('full');
  expect(await drafts.readAll()).toEqual(new Map([['a', 'On its way']]));
  expect(await theme.read()).toBe('light');
});

test('unsent work belongs to one account', async () => {
  await drafts.save('a', 'From Ana');
  setUnsentOwner('kai');
  expect(await drafts.readAll()).toEqual(new Map());
  expect([await holdsAnothersWork('kai'), await holdsAnothersWork('ana')]).toEqual([true, false]);
});

test('nothing is stored after sign-out', async () => {
  copies.acceptCopies(false);
  setUnsentOwner(null);
  await saveThread('a', 'late');
  await drafts.save('a', 'late');
  expect(disk.items.size).toBe(0);
});
