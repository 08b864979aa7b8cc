import { expect, test } from 'vitest';
import type { Conversation } from '../../domain/conversation';
import { arrivalsBetween, departuresBetween } from './changes';

const createConversation = (id: string, fields = {}) =>
  ({
    id,
    agentId: 'me',
    lastChange: { actorId: null },
    lastCustomerMessageId: 'm1',
    ...fields,
  }) as Conversation;
const getArrivals = (before: Conversation[], after: Conversation[]) =>
  arrivalsBetween(before, after).map(({ conversation, kind }) => `${conversation.id} ${kind}`);

test('only an assignment made by someone else is an arrival', () => {
  const after = [
    createConversation('routed'),
    createConversation('transferred', { lastChange: { actorId: 'ana' } }),
    createConversation('accepted', { lastChange: { actorId: 'me' } }),
  ];
  expect(getArrivals([], after)).toEqual(['routed assigned', 'transferred assigned']);
});

test('a customer’s message is an arrival even if another device has read it already', () => {
  const after = [
    createConversation('a', { lastCustomerMessageId: 'm2', unreadForAgent: 0 }),
    createConversation('b', { tagIds: ['t'] }),
  ];
  expect(getArrivals([createConversation('a'), createConversation('b')], after)).toEqual([
    'a message',
  ]);
});

test('departures are the ids of the removed rows', () => {
  expect(
    departuresBetween(
      [createConversation('a'), createConversation('b')],
      [createConversation('b'), createConversation('c')],
    ),
  ).toEqual(['a']);
});
