import { expect, test, vi } from 'vitest';
import { setUnsentOwner } from '../sync/unsentWork';
import { failureOf } from './item';
import { storedItems } from './storage';

const ID = '0b0e6f0c-3c5e-4f0b-9d55-6f2f1f6f7a01';

// As the first release wrote it. An agent may upgrade with this still unsent, so never edit it.
const FORMAT_1 = `{"clientId":"${ID}","conversationId":"5d1c7a52-8a0e-4c53-b7a4-1e9f3c2d4b02","payload":{"kind":"text","text":"马上为您更换"},"queuedAt":"2026-11-03T06:32:00.000Z","position":3,"attempts":6,"lastError":"offline"}`;

const disk = new Map([[`magpie/unsent/mei/outbox/1/${ID}/`, FORMAT_1]]);

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key: string) => disk.get(key) ?? null,
  },
}));

test('an item in the first format opens, for its own account only', async () => {
  setUnsentOwner('sam');
  expect((await storedItems.readAll()).size).toBe(0);

  setUnsentOwner('mei');
  const item = (await storedItems.readAll()).get(ID)!;
  expect(item.payload).toEqual({ kind: 'text', text: '马上为您更换' });
  expect(item.queuedAt).toEqual(new Date('2026-11-03T06:32Z'));
  expect(failureOf(item)).toBe('offline');
});
