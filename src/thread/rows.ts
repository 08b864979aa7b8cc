import * as v from 'valibot';
import type { Conversation } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/limits';
import { agentMessage, Message } from '../../domain/message';
import { isPending, type OutboxItem } from '../outbox/item';
import type { Timeline } from './timeline';

const BLOCK_GAP_MS = 5 * MINUTE_MS;

export type Rating = NonNullable<Conversation['rating']>;

/**
 * What closes a block is a row of its own. A bubble's height thus depends on no neighbour, so
 * older pages move nothing, and a new message redraws nothing above it.
 */
export type Row = { key: string } & (
  | { type: 'bubble'; message: Message; joined: boolean }
  | { type: 'day' | 'change' | 'status' | 'undelivered'; message: Message }
  | { type: 'unsent'; item: OutboxItem }
  | { type: 'rating'; rating: Rating }
);

const drawn = new WeakMap<OutboxItem, Message>();

/** An outbox item as the message that it will become. */
export function messageFor(item: OutboxItem, agentId: string): Message {
  const message =
    drawn.get(item) ??
    v.parse(Message, {
      ...agentMessage({ ...item, agentId }, item.payload),
      sentAt: item.queuedAt,
      deliveryState: isPending(item) ? 'pending' : 'failed',
    });
  drawn.set(item, message);
  return message;
}

function sameDay(a: Message, b: Message): boolean {
  return a.sentAt.toDateString() === b.sentAt.toDateString();
}

function sameBlock(earlier?: Message, later?: Message): boolean {
  if (!earlier || !later || earlier.deliveryState === 'failed') return false;
  return (
    earlier.sender === later.sender &&
    earlier.agentId === later.agentId &&
    (earlier.kind === 'note') === (later.kind === 'note') &&
    earlier.deliveryState === later.deliveryState &&
    later.sentAt.getTime() - earlier.sentAt.getTime() <= BLOCK_GAP_MS &&
    sameDay(earlier, later)
  );
}

function closingRow(message: Message, item?: OutboxItem): Row {
  const key = `after ${message.id}`;
  if (message.deliveryState !== 'failed') return { key, type: 'status', message };
  return item ? { key, type: 'unsent', item } : { key, type: 'undelivered', message };
}

function rowsOf(messages: Message[], items: Map<string, OutboxItem>, hasOlder: boolean): Row[] {
  const rows: Row[] = [];
  let latest = hasOlder ? messages[0] : undefined;
  messages.forEach((message, index) => {
    const key = message.id;
    // A reply queued last night sits under this morning's messages, and brings no heading back.
    if (!latest || message.sentAt > latest.sentAt) {
      const opensDay = !latest || !sameDay(latest, message);
      if (opensDay) rows.push({ key: `day ${key}`, type: 'day', message });
      latest = message;
    }
    if (message.systemNote) {
      rows.push({ key, type: 'change', message });
      return;
    }
    rows.push({ key, type: 'bubble', message, joined: sameBlock(messages[index - 1], message) });
    if (!sameBlock(message, messages[index + 1])) rows.push(closingRow(message, items.get(key)));
  });
  return rows;
}

/** A rating stands under the close that it is about. */
function withRating(rows: Row[], rating: Rating): Row[] {
  const index = rows.findLastIndex(
    (row) => row.type === 'change' && row.message.sentAt <= rating.at,
  );
  if (index >= 0) rows.splice(index + 1, 0, { key: 'rating', type: 'rating', rating });
  return rows;
}

interface Additions {
  landed: readonly Message[];
  /** They follow the stored messages whatever their times, as they will once they are stored. */
  unsent: readonly OutboxItem[];
  rating: Rating | null;
  agentId: string;
}

export function buildRows(
  { messages, hasOlder, hasNewer }: Timeline,
  { landed, unsent, rating, agentId }: Additions,
): Row[] {
  const stored = [...messages, ...(hasNewer ? [] : landed)];
  const items = new Map(hasNewer ? [] : unsent.map((item) => [item.clientId, item]));
  for (const { id } of stored) items.delete(id);
  const waiting = [...items.values()].map((item) => messageFor(item, agentId));

  const rows = rowsOf([...stored, ...waiting], items, hasOlder);
  const isLoaded = rating && (!hasNewer || messages.some(({ sentAt }) => sentAt > rating.at));
  return isLoaded ? withRating(rows, rating) : rows;
}
