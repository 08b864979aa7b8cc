import { randomUUID } from 'node:crypto';
import type { Agent } from '../../domain/agent';
import { chunked } from '../../domain/chunked';
import type { Conversation } from '../../domain/conversation';
import type { NewMessage } from '../../domain/message';
import { paths } from '../../domain/paths';
import * as callables from '../../functions/src/conversations/callables';
import { db } from '../../functions/src/shared/firebase';
import { messagesOf, reread } from './customer';
import { callAs } from './functions';

const BATCH_SIZE = 500;
const MESSAGE_INTERVAL_MS = 90_000;

export async function getReplies(conversation: Conversation) {
  return (await messagesOf(conversation)).filter(({ sender }) => sender === 'agent');
}

export async function getReplyTexts(conversation: Conversation) {
  return (await getReplies(conversation)).map(({ text }) => text);
}

export async function closeConversation(agent: Agent, conversation: Conversation) {
  const { id: conversationId, version } = await reread(conversation);
  await callAs(agent, callables.closeConversation, { conversationId, version });
}

export async function takeOverConversation(supervisor: Agent, conversation: Conversation) {
  const { id: conversationId, version } = await reread(conversation);
  const input = { conversationId, version, toAgentId: supervisor.id };
  await callAs(supervisor, callables.transferConversation, input);
}

/** Stores `count` messages of mixed height, "#0" first, before the existing ones. Returns ids. */
export async function seedMessageHistory(conversation: Conversation, count: number) {
  const { workspaceId, id: conversationId, agentId, createdAt } = conversation;
  const messages = Array.from({ length: count }, (_, index): NewMessage => {
    const id = randomUUID();
    return {
      id,
      clientId: id,
      conversationId,
      ...(index % 5 < 3 ? { sender: 'customer' } : { sender: 'agent', agentId }),
      kind: 'text',
      text: `#${index}${' the parcel 包裹还没到'.repeat((index * 7) % 9)}`,
      sentAt: new Date(createdAt.getTime() - (count - index) * MESSAGE_INTERVAL_MS),
      deliveryState: 'delivered',
      queued: false,
    };
  });

  for (const chunk of chunked(messages, BATCH_SIZE)) {
    const batch = db.batch();
    for (const message of chunk) {
      batch.set(db.doc(paths.message(workspaceId, conversationId, message.id)), message);
    }
    await batch.commit();
  }
  return messages.map(({ id }) => id);
}
