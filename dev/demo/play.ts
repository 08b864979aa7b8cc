import { createHash } from 'node:crypto';
import type { Agent } from '../../domain/agent';
import { Conversation } from '../../domain/conversation';
import type { Channel } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { commitChanges } from '../../functions/src/conversations/applyChanges';
import { transferConversation } from '../../functions/src/conversations/callables';
import { claim } from '../../functions/src/delivery/claim';
import { recordAttempt } from '../../functions/src/delivery/recordAttempt';
import { rateConversation } from '../../functions/src/ratings/rateConversation';
import { indexMessage } from '../../functions/src/search/searchIndex';
import { requireRecord, type Stored } from '../../functions/src/shared/records';
import { tagConversation } from '../../functions/src/tags';
import { agentAccepts, agentWrites, callAs, customerWrites, messagesOf, reread } from '../acting';
import { shiftClock } from '../shiftClock';
import type { Story } from './story';

export interface Scene extends Story {
  customer: string;
  channel: Channel;
  agoMs: number;
  /** The time between two lines. */
  paceMs: number;
  agent?: Agent;
  /** Who takes a transfer. */
  colleague: Agent;
  ending?: 'closed' | 'autoClosed';
}

function stored({ workspaceId, id }: Conversation): Promise<Stored<Conversation>> {
  return requireRecord(Conversation, paths.conversation(workspaceId, id));
}

/** Delivery's own bookkeeping without the send, as no platform takes a reply dated last week. */
async function markDelivered({ workspaceId, id }: Conversation): Promise<void> {
  const startedAt = new Date();
  const held = await claim(workspaceId, id, startedAt);
  if (!held) return;
  for (const message of held.messages) {
    await recordAttempt(held, message, {
      verdict: { outcome: 'delivered' },
      startedAt,
      partsSent: 1,
    });
  }
}

async function reply(agent: Agent, conversation: Conversation, text: string): Promise<void> {
  const { ref, data } = await stored(conversation);
  const lastReadMessageId = data.lastCustomerMessageId;
  await ref.update({ unreadForAgent: 0, unreadSince: null, lastReadMessageId });
  await agentWrites(agent, conversation, text);
  await markDelivered(conversation);
}

/** Plays a conversation through the server's own code, with the clock set back to its time. */
export async function play(workspace: Workspace, scene: Scene): Promise<void> {
  const { customer, channel, colleague, ending, rating } = scene;
  const channelUserId = createHash('sha256').update(customer).digest('hex').slice(0, 24);
  let { agent, agoMs } = scene;
  let conversation: Conversation | undefined;

  for (const [who, text] of scene.lines) {
    shiftClock(-agoMs);
    if (who === 'customer') {
      conversation = await customerWrites(workspace, customer, text, { channel, channelUserId });
    }
    agoMs -= scene.paceMs;
    if (!agent || !conversation) continue;

    if (conversation.state === 'waiting') {
      shiftClock(-agoMs - scene.paceMs / 2);
      conversation = await agentAccepts(agent, conversation);
    }
    if (who === 'agent') await reply(agent, conversation, text);
    if (who === 'note') await agentWrites(agent, conversation, text, 'note');
    if (who === 'transfer') {
      const { id: conversationId, version } = await reread(conversation);
      const transfer = { conversationId, version, toAgentId: colleague.id, note: text };
      await callAs(agent, transferConversation, transfer);
      agent = colleague;
    }
  }
  if (!conversation) return;

  const tagId = workspace.tags.find(({ name }) => name === scene.tag)?.id;
  if (agent && tagId) {
    await callAs(agent, tagConversation, { conversationId: conversation.id, tagId, tagged: true });
  }
  if (ending) {
    const [actor, pauseMs] = ending === 'closed' ? [agent, 0] : [null, LIMITS.idleCloseMs];
    shiftClock(pauseMs - agoMs);
    await commitChanges(
      [{ type: ending, conversation: await stored(conversation), actor }],
      new Date(),
    );
    await markDelivered(conversation);
    if (rating) await rateConversation(workspace.id, conversation.customerId, rating);
  }
  const messages = await messagesOf(conversation);
  await Promise.all(messages.map((message) => indexMessage(workspace.id, message)));
  shiftClock(0);
}
