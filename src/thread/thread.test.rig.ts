import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { Message, type NewMessage } from '../../domain/message';

export const AGENT_ID = randomUUID();
export const CONVERSATION_ID = randomUUID();

export function message(text: string, fields: Partial<NewMessage> = {}): Message {
  const id = randomUUID();
  return v.parse(Message, {
    id,
    clientId: id,
    conversationId: CONVERSATION_ID,
    sender: 'customer',
    kind: 'text',
    text,
    sentAt: new Date('2026-11-03T14:00'),
    deliveryState: 'delivered',
    queued: false,
    ...fields,
  });
}
