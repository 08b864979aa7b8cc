import type { Conversation } from './conversation';

type Row = Pick<Conversation, 'id' | 'unreadForAgent' | 'lastMessageAt' | 'createdAt'>;

/** Settles a tie the same way on every device. */
function byId(a: Row, b: Row): number {
  return a.id < b.id ? -1 : 1;
}

/** Conversations with anything unread come first, whatever the count; then the latest message. */
export function unreadThenLatest(a: Row, b: Row): number {
  return (
    Math.sign(b.unreadForAgent) - Math.sign(a.unreadForAgent) ||
    b.lastMessageAt.getTime() - a.lastMessageAt.getTime() ||
    byId(a, b)
  );
}

export function oldestFirst(a: Row, b: Row): number {
  return a.createdAt.getTime() - b.createdAt.getTime() || byId(a, b);
}
