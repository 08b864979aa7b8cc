import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../domain/limits';
import { createRig, LINKS, reply, type Link } from './engine.test.rig';
import { failureOf, isPending, type NewItem } from './item';

const Step = fc.record({
  tab: fc.constantFrom(0, 1),
  conversation: fc.constantFrom('a', 'b'),
  action: fc.oneof(
    fc.constant('write'),
    fc.constantFrom('network', 'restart', 'fill', 'close', 'retry', 'discard'),
    fc.constantFrom(...LINKS),
  ),
  clock: fc.date({ noInvalidDate: true }),
  thenMs: fc.constantFrom(0, 1, 2500, 20_000, 200_000),
});

type Step = typeof Step extends fc.Arbitrary<infer Value> ? Value : never;

async function play(steps: Step[], script: Link[]) {
  const rig = Object.assign(createRig(), { script: [...script] });
  const written: NewItem[] = [];
  const shownFailed = new Set<string>();
  const discarded = new Set<string>();

  async function start() {
    const tab = rig.openTab();
    tab.store.subscribe(({ items }) => {
      for (const item of items) {
        // One that says it will go by itself has no excuse for going out of turn.
        if (!isPending(item) && failureOf(item) !== 'offline') shownFailed.add(item.clientId);
      }
    });
    await tab.resume();
    return tab;
  }

  const tabs = [await start(), await start()];
  async function setNetwork(network: boolean) {
    rig.network = network;
    for (const tab of tabs) if (network) await tab.resume();
  }

  for (const { tab: index, conversation, action, clock, thenMs } of steps) {
    const tab = tabs[index]!;
    const failed = tab.store.getState().items.find((item) => !isPending(item));
    if (action === 'write') {
      const item = reply(String(written.length), conversation, clock);
      await tab.enqueue([item]).then(
        () => written.push(item),
        () => expect(rig.room).toBeLessThan(0),
      );
    } else if (action === 'restart') {
      tab.stop();
      tabs[index] = await start();
    } else if (action === 'retry') {
      if (failed) await tab.retry(failed.clientId);
    } else if (action === 'discard') {
      if (failed) await tab.remove(failed.clientId).then(() => discarded.add(failed.clientId));
    } else if (action === 'close') {
      if (!rig.closed.delete(conversation)) rig.closed.add(conversation);
    } else if (action === 'network') await setNetwork(!rig.network);
    else if (action === 'fill') rig.room = rig.room > 0 ? 0 : Infinity;
    else rig.link = action;
    await vi.advanceTimersByTimeAsync(thenMs);
  }

  Object.assign(rig, { link: 'good', room: Infinity });
  await setNetwork(true);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  const left = tabs.flatMap((tab) => tab.store.getState().items);
  return { stored: rig.stored, written, left, shownFailed, discarded };
}

const ids = (items: readonly NewItem[]) => items.map(({ clientId }) => clientId);

afterEach(() => void vi.useRealTimers());

test('whatever fails, each reply is stored once and in order, or is shown as failed', async () => {
  const steps = fc.array(Step, { maxLength: 40, size: 'max' });
  const script = fc.array(fc.constantFrom(...LINKS), { maxLength: 20 });

  const property = fc.asyncProperty(steps, script, async (...day) => {
    vi.useFakeTimers().clearAllTimers();
    const { stored, written, left, shownFailed, discarded } = await play(...day);

    expect(ids(written)).toEqual(expect.arrayContaining(ids(stored)));
    expect([...ids(stored), ...ids(left), ...discarded]).toEqual(
      expect.arrayContaining(ids(written)),
    );
    for (const item of left) expect(['unreachable', 'closed']).toContain(failureOf(item));

    for (const conversation of ['a', 'b']) {
      const untroubled = ({ conversationId, clientId }: NewItem) =>
        conversationId === conversation && !shownFailed.has(clientId) && !discarded.has(clientId);
      expect(ids(stored.filter(untroubled))).toEqual(ids(written.filter(untroubled)));
    }
  });

  await fc.assert(property, { seed: 20_418, numRuns: 200 });
}, 60_000);
