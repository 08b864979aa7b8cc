import { expect, test } from 'vitest';
import type { Conversation } from '../../domain/conversation';
import { rowStatus, waitTone } from './rowStatus';

const [before, transferredAt, after] = [new Date(1), new Date(2), new Date(3)];
const active = { state: 'active', failedReplies: 0, lastMessageAt: before, unreadSince: null };
const lastChange = { type: 'transferred', at: transferredAt };

test.each([
  ['active', {}],
  ['waiting', { state: 'waiting' }],
  ['notSent', { failedReplies: 1, lastChange }],
  ['transferred', { lastChange }],
  ['transferred', { lastChange, unreadSince: transferredAt, lastMessageAt: after }],
  ['active', { lastChange, lastMessageAt: after }],
  ['active', { lastChange, unreadSince: after, lastMessageAt: after }],
  ['owed', { state: 'closed', owedReply: true }],
  ['closed', { state: 'closed' }],
])('the chip says %s for %j', (status, fields) => {
  expect(rowStatus({ ...active, ...fields } as Conversation, false)).toBe(status);
});

test('a reply that failed on this device shows like one that failed at the channel', () => {
  expect(rowStatus(active as Conversation, true)).toBe('notSent');
});

test('a wait turns amber after a minute and red after five', () => {
  expect([59_999, 60_000, 299_999, 300_000].map(waitTone)).toEqual([
    'neutral',
    'warn',
    'warn',
    'bad',
  ]);
});
