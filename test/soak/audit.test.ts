import { beforeEach, expect, test } from 'vitest';
import { findViolations, type FinalState, type Ledger } from './audit';

let ledger: Ledger;
let state: FinalState;

beforeEach(() => {
  ledger = {
    inbound: [{ text: 'question', acknowledged: true }],
    replies: ['first', 'second'].map((text) => ({ text, conversationId: 'c1', agentId: 'a1' })),
    failedOutboxTexts: [],
  };
  state = {
    workspace: { maxConcurrentPerAgent: 2 },
    agents: [{ id: 'a1', active: true, status: 'online', activeCount: 1 }],
    conversations: [
      { id: 'c1', state: 'active', agentId: 'a1', unreadForAgent: 1, failedReplies: 0 },
    ],
    messages: [{ id: 'm1', conversationId: 'c1', sender: 'customer', text: 'question' }],
    receivedTexts: ['first', 'second'],
  } as FinalState;
});

test('a consistent state has no violations', () => {
  expect(findViolations(ledger, state)).toEqual([]);
});

test('reports an acknowledged inbound message that is not stored', () => {
  ledger.inbound.push({ text: 'lost', acknowledged: true });
  expect(findViolations(ledger, state)).toEqual(['Inbound message lost is stored 0 times']);
});

test('reports a reply that is received twice', () => {
  state.receivedTexts.push('second');
  expect(findViolations(ledger, state)).toEqual(['Reply second was received 2 times']);
});

test('reports a reply that is lost silently', () => {
  state.receivedTexts.pop();
  expect(findViolations(ledger, state)).toEqual([
    'Reply second was neither received nor shown as failed',
  ]);
});

test('accepts a reply that the outbox shows as failed', () => {
  state.receivedTexts.pop();
  ledger.failedOutboxTexts.push('second');
  expect(findViolations(ledger, state)).toEqual([]);
});

test('reports replies that are received out of order', () => {
  state.receivedTexts.reverse();
  expect(findViolations(ledger, state)).toEqual([
    'Reply second was received before an earlier reply',
  ]);
});

test('reports a wrong activeCount', () => {
  state.agents[0].activeCount = 2;
  expect(findViolations(ledger, state)).toEqual(['Agent a1 has activeCount 2, expected 1']);
});

test('reports a wrong unread count', () => {
  state.conversations[0].lastReadMessageId = 'm1';
  expect(findViolations(ledger, state)).toEqual([
    'Conversation c1 has unreadForAgent 1, expected 0',
  ]);
});

test('reports a conversation that waits while an agent has a free slot', () => {
  state.conversations[0].state = 'waiting';
  state.agents[0].activeCount = 0;
  expect(findViolations(ledger, state)).toEqual([
    'Conversation c1 is waiting although an agent has a free slot',
  ]);
});
