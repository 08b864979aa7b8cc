import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../domain/limits';
import type { Outbox } from './engine';
import { createRig, reply, textOf } from './engine.test.rig';
import { failureOf } from './item';

let rig: ReturnType<typeof createRig>;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  rig = createRig();
});
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const shown = (tab: Outbox) =>
  tab.store.getState().items.map((item) => `${textOf(item)}: ${failureOf(item) ?? 'pending'}`);

test('a reply shows as pending at once, and leaves when it is stored', async () => {
  const tab = await rig.startTab();
  const saving = tab.enqueue([reply('hello')]);
  expect(shown(tab)).toEqual(['hello: pending']);

  await saving;
  await pass(10);
  expect(rig.received()).toEqual(['hello']);
  expect([shown(tab), rig.disk.size]).toEqual([[], 0]);
});

test('six attempts are 2, 4, 8, 16 and 32 seconds apart, and only Retry makes a seventh', async () => {
  const tab = await rig.startTab();
  const item = reply('hello');
  rig.link = 'dropped';
  await tab.enqueue([item]);
  await pass(HOUR_MS);
  expect(rig.attemptTimes).toEqual([0, 2000, 6000, 14_000, 30_000, 62_000]);

  rig.link = 'good';
  await tab.resume();
  await rig.startTab();
  await pass(HOUR_MS);
  expect([shown(tab), rig.received()]).toEqual([['hello: unreachable'], []]);

  await tab.retry(item.clientId);
  await pass(10);
  expect(rig.received()).toEqual(['hello']);
});

test('replies that failed offline go in order after an hour, a restart and a clock set back', async () => {
  rig.network = false;
  const before = await rig.startTab();
  await before.enqueue([reply('one', 'a', new Date(9000))]);
  await pass(HOUR_MS);
  before.stop();

  const after = await rig.startTab();
  await after.enqueue([reply('two', 'a', new Date(0))]);
  expect(shown(after)).toEqual(['one: offline', 'two: pending']);

  rig.network = true;
  await after.resume();
  await pass(10);
  expect(rig.received()).toEqual(['one', 'two']);
});

test('a reply does not overtake one that it waited behind', async () => {
  const tab = await rig.startTab();
  rig.script = Array.from({ length: 6 }, () => 'dropped');
  await tab.enqueue([reply('one'), reply('two')]);
  await pass(HOUR_MS);
  expect(shown(tab)).toEqual(['one: unreachable', 'two: unreachable']);
});

test('a stalled conversation holds up no other', async () => {
  const tab = await rig.startTab();
  rig.script = ['readStalls'];
  await tab.enqueue([reply('stuck', 'a'), reply('free', 'b')]);
  await pass(10);
  expect(rig.received()).toEqual(['free']);
});

test('the next reply goes as soon as the one before it turns out to be stored', async () => {
  const tab = await rig.startTab();
  const first = reply('one');
  rig.script = ['answerLost'];
  await tab.enqueue([first, reply('two')]);
  await pass(10);
  await tab.remove(first.clientId);
  await pass(10);
  expect(rig.received()).toEqual(['one', 'two']);
});

test('a closed conversation fails the reply at the first attempt and keeps its text', async () => {
  const tab = await rig.startTab();
  rig.closed.add('a');
  await tab.enqueue([reply('too late')]);
  await pass(HOUR_MS);
  expect([shown(tab), rig.attemptTimes.length]).toEqual([['too late: closed'], 1]);
});

test('a full device refuses all the parts of a reply, and sends none', async () => {
  const tab = await rig.startTab();
  rig.room = 1;
  await expect(tab.enqueue([reply('part 1'), reply('part 2')])).rejects.toThrow('full');
  await pass(HOUR_MS);
  expect([shown(tab), rig.received(), rig.disk.size]).toEqual([[], [], 0]);
});

test('attempts are still counted when the device fills up afterwards', async () => {
  const tab = await rig.startTab();
  Object.assign(rig, { room: 1, link: 'dropped' });
  await tab.enqueue([reply('hello')]);
  await pass(HOUR_MS);
  expect([shown(tab), rig.attemptTimes.length]).toEqual([['hello: unreachable'], 6]);
});

test('a tab neither sends nor brings back what another has discarded', async () => {
  const item = reply('never mind');
  rig.network = false;
  const first = await rig.startTab();
  await first.enqueue([item]);
  const second = await rig.startTab();
  await pass(1000);
  await first.remove(item.clientId);

  rig.network = true;
  await pass(HOUR_MS);
  expect([shown(second), rig.received(), rig.disk.size]).toEqual([[], [], 0]);
});

test('an outbox that is only loaded shows its items and spends no attempt', async () => {
  await rig.openTab().enqueue([reply('hello')]);
  const tab = rig.openTab();
  await tab.load();
  await pass(HOUR_MS);
  expect([shown(tab), rig.attemptTimes]).toEqual([['hello: pending'], []]);
});
