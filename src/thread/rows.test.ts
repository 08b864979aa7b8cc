import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Message } from '../../domain/message';
import type { OutboxItem } from '../outbox/item';
import { buildRows, type Rating } from './rows';
import { AGENT_ID, CONVERSATION_ID, message } from './thread.test.rig';

const at = (time: string) => ({ sentAt: new Date(`2026-11-${time}`) });
const mine = { sender: 'agent', agentId: AGENT_ID } as const;

function item(text: string, fields: Partial<OutboxItem> = {}): OutboxItem {
  return {
    clientId: randomUUID(),
    conversationId: CONVERSATION_ID,
    payload: { kind: 'text', text },
    position: 1,
    queuedAt: at('03T14:00').sentAt,
    attempts: 0,
    lastError: null,
    ...fields,
  };
}

function rowsOf(
  messages: Message[],
  { unsent = [] as OutboxItem[], hasOlder = false, rating = null as Rating | null } = {},
) {
  const additions = { landed: [], unsent, rating, agentId: AGENT_ID };
  return buildRows({ messages, hasOlder, hasNewer: false }, additions);
}

const outline = (...thread: Parameters<typeof rowsOf>) =>
  rowsOf(...thread)
    .map((row) => (row.type === 'bubble' ? row.message.text : `[${row.type}]`))
    .join(' ');

test('a block ends after five minutes, at midnight, and when the sender changes', () => {
  expect(
    outline([
      message('a', at('03T23:40')),
      message('b', at('03T23:45')),
      message('c', at('03T23:59')),
      message('d', at('04T00:01')),
      message('e', { ...at('04T00:02'), ...mine }),
    ]),
  ).toBe('[day] a b [status] c [status] [day] d [status] e [status]');
});

test('no reply borrows the state of its neighbour, and no note joins a reply', () => {
  expect(
    outline([
      message('a', mine),
      message('b', { ...mine, deliveryState: 'failed' }),
      message('c', { ...mine, deliveryState: 'failed' }),
      message('d', { ...mine, deliveryState: 'sent' }),
      message('e', { ...mine, deliveryState: 'sent', kind: 'note' }),
    ]),
  ).toBe('[day] a [status] b [undelivered] c [undelivered] d [status] e [status]');
});

test('unsent replies come last, under the newest heading, each failure with its own row', () => {
  const unsent = [item('b', { attempts: 6, lastError: 'unreachable' }), item('c'), item('d')];
  expect(outline([message('a', at('04T09:00'))], { unsent })).toBe(
    '[day] a [status] b [unsent] c d [status]',
  );
});

test('an item that is already stored shows once, as stored', () => {
  const stored = message('a', mine);
  const failed = item('a', { clientId: stored.id, attempts: 6, lastError: 'unreachable' });
  expect(outline([stored], { unsent: [failed] })).toBe('[day] a [status]');
});

test('the first day gets no heading while it may have older messages', () => {
  expect(outline([message('a')], { hasOlder: true })).toBe('a [status]');
});

test('a new message changes no row that stays', () => {
  const thread = [message('a', mine), message('b')];
  const before = new Map(rowsOf(thread).map((row) => [row.key, row]));
  const kept = rowsOf([...thread, message('c')]).filter(({ key }) => before.has(key));
  expect(kept).toHaveLength(4);
  for (const row of kept) expect(row).toEqual(before.get(row.key));
});

test('a rating stays under its close when the customer comes back', () => {
  const change = (type: 'closed' | 'returned', time: string) =>
    message('', { sender: 'system', kind: 'note', systemNote: { type }, ...at(time) });
  const rating = { score: 4, comment: null, at: at('03T14:10').sentAt };
  expect(outline([change('closed', '03T14:05'), change('returned', '03T15:00')], { rating })).toBe(
    '[day] [change] [rating] [change]',
  );
});
