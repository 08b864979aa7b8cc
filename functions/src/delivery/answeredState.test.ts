import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterDelivery, afterFailure, afterReply, afterSpending } from './answeredState';

const at = (seconds: number) => new Date(seconds * 1000);
const reply = (seconds: number, sender = 'agent') => ({
  sender,
  agentId: null,
  kind: 'text',
  text: `at ${seconds}`,
  sentAt: at(seconds),
});

const asked = {
  state: 'active',
  lastChange: null,
  lastMessageAt: at(100),
  lastCustomerMessageAt: at(100),
  awaitingReply: true,
  firstResponseAt: null,
  owedReply: false,
  failedReplies: 0,
  lastFailureAt: null,
  repliesUsed: 1,
};

test('a reply that the customer has written past is a first response, and answers nothing', () => {
  expect(afterReply(asked, reply(90))).toEqual({ firstResponseAt: at(90) });
});

test('an automatic reply shows in the preview, and answers nothing', () => {
  expect(Object.keys(afterReply(asked, reply(101, 'system')))).toEqual([
    'preview',
    'lastMessageAt',
  ]);
});

test('replies taken up in any order leave the newest in the preview', () => {
  const property = fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 200 })), (times) => {
    const end = times.reduce(
      (state, time) => ({ ...state, ...afterReply(state, reply(time)) }),
      asked,
    );
    const newest = Math.max(...times);
    expect(end.lastMessageAt).toEqual(at(Math.max(100, newest)));
    expect([end.awaitingReply, end.preview?.text]).toEqual(
      newest < 100 ? [true, undefined] : [false, `at ${newest}`],
    );
  });
  fc.assert(property, { seed: 6 });
});

test('a failure leaves the row once the agent has seen it and written again', () => {
  const failed = { ...asked, ...afterFailure(asked, reply(101), at(102)) };
  expect(afterReply(failed, reply(103))).not.toHaveProperty('failedReplies');
  expect(afterReply(failed, reply(110))).toMatchObject({ failedReplies: 0 });
});

test('a delivered reply settles what was owed, unless something else still is', () => {
  const owed = { ...asked, state: 'closed', owedReply: true, lastChange: { type: 'closed' } };
  expect(afterDelivery(owed, reply(90))).toEqual({ owedReply: false });
  expect(afterDelivery({ ...owed, failedReplies: 1 }, reply(90))).toEqual({});
  expect(afterDelivery({ ...owed, lastChange: { type: 'autoClosed' } }, reply(90))).toEqual({});
});

test('parts sent before the customer’s newest message do not count against its allowance', () => {
  expect(afterSpending(asked, 2, at(101))).toEqual({ repliesUsed: 3 });
  expect(afterSpending(asked, 2, at(99))).toEqual({});
});
