import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ChangeType } from './message';
import { canChange, nextMoment, transition } from './transitions';

const start = new Date(1000);
const at = new Date(2000);
const waiting = {
  state: 'waiting',
  agentId: null,
  version: 1,
  lastChange: null,
  lastMessageAt: start,
  closedAt: null,
  waitingSince: start,
  unreadForAgent: 2,
  awaitingReply: true,
  failedReplies: 0,
  owedReply: false,
};
const active = { ...waiting, state: 'active', agentId: 'ana', waitingSince: null };
const UNHELD = ['released', 'closed', 'autoClosed', 'returned'];

function change(conversation, type) {
  const toAgentId = UNHELD.includes(type) ? null : 'kai';
  return { ...conversation, ...transition(conversation, { type, actorId: null, toAgentId, at }) };
}

test('any run of changes counts versions and keeps state, agent and times in step', () => {
  const property = fc.property(fc.array(fc.constantFrom(...ChangeType.options)), (types) => {
    let conversation = waiting;
    for (const type of types) {
      if (!canChange(conversation, type)) {
        expect(() => change(conversation, type)).toThrow();
        continue;
      }
      const next = change(conversation, type);
      expect(next.version).toBe(conversation.version + 1);
      expect(next.closedAt !== null).toBe(next.state === 'closed');
      expect(next.waitingSince !== null).toBe(next.state === 'waiting');
      expect(next.agentId).toBe(
        { waiting: null, active: 'kai', closed: conversation.agentId }[next.state],
      );
      conversation = next;
    }
  });
  fc.assert(property, { seed: 11 });
});

test.each([
  ['the timer closes on an unanswered customer', {}, 'autoClosed', true],
  ['the timer closes on an answered customer', { awaitingReply: false }, 'autoClosed', false],
  ['an agent closes after the last word of the customer', {}, 'closed', false],
  ['an agent closes on a reply that failed', { failedReplies: 1 }, 'closed', true],
])('whether a reply is owed when %s', (_name, fields, type, owed) => {
  expect(change({ ...active, ...fields }, type).owedReply).toBe(owed);
});

test('a new agent starts with fresh idle and unread clocks', () => {
  expect(change(active, 'transferred')).toMatchObject({ idleSince: at, unreadSince: at });
  expect(change({ ...active, unreadForAgent: 0 }, 'transferred').unreadSince).toBeNull();
});

test('a server whose clock is behind still writes after the last entry', () => {
  expect(nextMoment(waiting, new Date(5))).toEqual(new Date(1001));
  expect(nextMoment(waiting, at)).toEqual(at);
});
