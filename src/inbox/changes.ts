import type { Conversation } from '../../domain/conversation';

export interface Arrival {
  conversation: Conversation;
  kind: 'message' | 'assigned';
}

/** What is news to the agent between two states of Mine. What they did themselves is not. */
export function arrivalsBetween(before: Conversation[], after: Conversation[]): Arrival[] {
  const known = new Map(before.map((conversation) => [conversation.id, conversation]));

  return after.flatMap((conversation): Arrival[] => {
    const { id, agentId, lastChange, lastCustomerMessageId } = conversation;
    const earlier = known.get(id);
    if (!earlier)
      return lastChange?.actorId === agentId ? [] : [{ conversation, kind: 'assigned' }];
    const wrote = earlier.lastCustomerMessageId !== lastCustomerMessageId;
    return wrote ? [{ conversation, kind: 'message' }] : [];
  });
}

export function departuresBetween(before: Conversation[], after: Conversation[]): string[] {
  const staying = new Set(after.map(({ id }) => id));
  return before.filter(({ id }) => !staying.has(id)).map(({ id }) => id);
}
