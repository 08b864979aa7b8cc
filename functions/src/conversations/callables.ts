import { Agent, hasRoom } from '../../../domain/agent';
import * as declared from '../../../domain/callables';
import { Conversation, isReopenable, mayManage } from '../../../domain/conversation';
import { Customer } from '../../../domain/customer';
import { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { agentCallable } from '../shared/callable';
import type { Caller } from '../shared/caller';
import { findRecord, requireRecord, type Stored } from '../shared/records';
import { changeOnRequest } from './changeOnRequest';

/** Agents may take work whatever their status, but only those online can be given any. */
async function receiver({ agent, workspace }: Caller, agentId: string): Promise<Stored<Agent>> {
  const target = await findRecord(Agent, paths.agent(workspace.id, agentId));
  const isCaller = agentId === agent.id;
  if (!target?.data.active) throw new Refusal(isCaller ? 'notActive' : 'targetUnavailable');
  if (!isCaller && target.data.status !== 'online') throw new Refusal('targetUnavailable');
  if (!hasRoom(target.data, workspace)) throw new Refusal('atCapacity');
  return target;
}

async function customerWroteAfter(conversation: Conversation, messageId: string): Promise<boolean> {
  const { workspaceId, id, lastCustomerMessageId, lastCustomerMessageAt } = conversation;
  if (messageId === lastCustomerMessageId) return false;
  const seen = await findRecord(Message, paths.message(workspaceId, id, messageId));
  return !seen || seen.data.sentAt < lastCustomerMessageAt;
}

export const acceptConversation = agentCallable(declared.acceptConversation, (input, caller) =>
  changeOnRequest(caller, { ...input, type: 'accepted', toAgentId: caller.agent.id }, async () => ({
    to: await receiver(caller, caller.agent.id),
  })),
);

export const transferConversation = agentCallable(
  declared.transferConversation,
  (input, caller) => {
    const type = input.toAgentId === caller.agent.id ? 'tookOver' : 'transferred';
    return changeOnRequest(caller, { ...input, type }, async (conversation) => {
      const { workspaceId, agentId } = conversation;
      if (!mayManage(conversation, caller.agent)) throw new Refusal('notYours');
      if (agentId === input.toAgentId) throw new Refusal('sameAgent');
      const [to, from] = await Promise.all([
        receiver(caller, input.toAgentId),
        agentId === null ? null : findRecord(Agent, paths.agent(workspaceId, agentId)),
      ]);
      return { to, from: from?.data, note: input.note };
    });
  },
);

export const closeConversation = agentCallable(declared.closeConversation, (input, caller) =>
  changeOnRequest(caller, { ...input, type: 'closed', toAgentId: null }, async (conversation) => {
    if (!mayManage(conversation, caller.agent)) throw new Refusal('notYours');
    const { lastSeenMessageId } = input;
    if (lastSeenMessageId && (await customerWroteAfter(conversation, lastSeenMessageId))) {
      throw new Refusal('customerWroteAgain');
    }
    return {};
  }),
);

export const reopenConversation = agentCallable(declared.reopenConversation, (input, caller) => {
  const toAgentId = caller.agent.id;
  return changeOnRequest(
    caller,
    { ...input, type: 'reopened', toAgentId },
    async (conversation) => {
      const { id, workspaceId, customerId } = conversation;
      if (!isReopenable(conversation, new Date())) throw new Refusal('reopenExpired');
      const customer = await requireRecord(Customer, paths.customer(workspaceId, customerId));
      if (customer.data.latestConversationId !== id) throw new Refusal('newerConversation');
      if (customer.data.blocked) throw new Refusal('customerBlocked');
      return { to: await receiver(caller, toAgentId) };
    },
  );
});

export const dismissOwedReply = agentCallable(
  declared.dismissOwedReply,
  async ({ conversationId }, { agent, workspace }) => {
    const path = paths.conversation(workspace.id, conversationId);
    const conversation = await requireRecord(Conversation, path);
    if (!mayManage(conversation.data, agent)) throw new Refusal('notYours');
    await conversation.ref.update({ owedReply: false, failedReplies: 0 });
    return null;
  },
);
