import fc from 'fast-check';
import { expect, test } from 'vitest';
import { message } from './thread.test.rig';
import {
  fromRecent,
  lastSeenOf,
  notYetListed,
  PAGE_SIZE,
  withNewer,
  withOlder,
  withRecent,
  type Timeline,
} from './timeline';

const thread = Array.from({ length: 1000 }, (_, index) => message(String(index)));
const pageBefore = (end: number) => thread.slice(Math.max(0, end - PAGE_SIZE), end);
const numbers = ({ messages }: Timeline) => messages.map(({ text }) => Number(text));

test('messages that leave the newest page stay on screen', () => {
  const timeline = withRecent(fromRecent(pageBefore(100)), pageBefore(103));
  expect(timeline.messages).toEqual(thread.slice(100 - PAGE_SIZE, 103));
});

test('an old search hit stays put while new messages arrive', () => {
  const hit = { messages: thread.slice(10, 20), hasOlder: true, hasNewer: true };
  expect(withRecent(hit, pageBefore(500))).toBe(hit);
});

test('an erased thread leaves nothing behind', () => {
  expect(withRecent(fromRecent(pageBefore(100)), []).messages).toEqual([]);
});

test('any mix of arrivals, pages and jumps gives a run with no hole and no repeat', () => {
  const step = fc.oneof(fc.constantFrom('older', 'newer', 'jump'), fc.integer({ min: 1, max: 60 }));
  const property = fc.property(fc.array(step, { maxLength: 15 }), (steps) => {
    let length = 1;
    let timeline = fromRecent(pageBefore(length));
    for (const next of steps) {
      const first = numbers(timeline)[0]!;
      const end = first + timeline.messages.length;
      if (typeof next === 'number') length += next;
      else if (next === 'older') timeline = withOlder(timeline, pageBefore(first));
      else if (next === 'jump') timeline = { ...fromRecent(pageBefore(1)), hasNewer: true };
      else timeline = withNewer(timeline, thread.slice(end, Math.min(length, end + PAGE_SIZE)));
      timeline = withRecent(timeline, pageBefore(length));

      const run = numbers(timeline);
      expect(run).toEqual(run.map((_, index) => run[0]! + index));
      expect(timeline.hasOlder || run[0] === 0).toBe(true);
      expect(timeline.hasNewer).toBe(run.at(-1) !== length - 1);
    }
  });
  fc.assert(property, { seed: 7 });
});

test('a confirmed reply stands in until the listener brings it or has passed it', () => {
  const late = message('late', { sentAt: new Date('2026-11-04') });
  const passed = message('passed', { sentAt: new Date('2026-11-01') });
  expect(notYetListed([passed, thread[99]!, late], pageBefore(100))).toEqual([late]);
});

test('a customer message counts as seen once it is shown, or buried under replies', () => {
  const reply = message('reply', { sender: 'agent' });
  const latest = (day: string) => ({
    lastCustomerMessageId: 'latest',
    lastCustomerMessageAt: new Date(day),
  });
  expect(lastSeenOf(fromRecent([thread[0]!, reply]), latest('2026-11-05'))).toBe(thread[0]!.id);
  expect(lastSeenOf(fromRecent([reply]), latest('2026-11-01'))).toBe('latest');
});
