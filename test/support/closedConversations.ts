import { randomUUID } from 'node:crypto';
import type { Agent } from '../../domain/agent';
import { chunked } from '../../domain/chunked';
import type { Conversation } from '../../domain/conversation';
import { HOUR_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { db } from '../../functions/src/shared/firebase';

function closedAgo(agent: Agent, index: number): Conversation {
  const at = new Date(Date.now() - (index + 1) * HOUR_MS);
  return {
    id: randomUUID(),
    workspaceId: agent.workspaceId,
    customerId: randomUUID(),
    channel: 'web',
    agentId: agent.id,
    state: 'closed',
    version: 3,
    lastChange: { type: 'closed', actorId: agent.id, at },
    createdAt: at,
    lastMessageAt: at,
    closedAt: at,
    waitingSince: null,
    idleSince: at,
    customerName: `Past ${index}`,
    customerNamed: true,
    customerAvatarUrl: null,
    subject: 'Where is my order?',
    preview: { sender: 'agent', agentId: agent.id, kind: 'text', text: 'It is on its way.' },
    unreadForAgent: 0,
    unreadSince: null,
    lastReadMessageId: null,
    lastCustomerMessageId: randomUUID(),
    lastCustomerMessageAt: at,
    lastChannelMessageId: randomUUID(),
    repliesUsed: 1,
    awaitingReply: false,
    firstResponseAt: at,
    failedReplies: 0,
    owedReply: false,
    tagIds: [],
    rating: null,
  };
}

/** Stores an agent's past conversations, an hour apart and newest first, without their messages. */
export async function seedClosedConversations(
  agent: Agent,
  count: number,
  fieldsOf: (index: number) => Partial<Conversation> = () => ({}),
): Promise<Conversation[]> {
  const conversations = Array.from({ length: count }, (_, index) => ({
    ...closedAgo(agent, index),
    ...fieldsOf(index),
  }));
  for (const part of chunked(conversations, 500)) {
    const batch = db.batch();
    for (const one of part) batch.create(db.doc(paths.conversation(one.workspaceId, one.id)), one);
    await batch.commit();
  }
  return conversations;
}
