import { canReceive, type Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import type { Message } from '../../domain/message';
import type { Workspace } from '../../domain/workspace';

export interface LedgerReply {
  text: string;
  conversationId: string;
  agentId: string;
}

/** What customers and agents sent, recorded outside Firestore. Every text is unique. */
export interface Ledger {
  inbound: { text: string; acknowledged: boolean }[];
  /** In the order in which each agent queued them. */
  replies: LedgerReply[];
  failedOutboxTexts: string[];
}

export interface FinalState {
  workspace: Workspace;
  agents: Agent[];
  conversations: Conversation[];
  /** Sorted by `sentAt` within each conversation. */
  messages: Message[];
  /** In the order in which each customer received them. */
  receivedTexts: string[];
}

const countOccurrences = (texts: (string | null)[], text: string) =>
  texts.filter((other) => other === text).length;

function* checkInbound({ inbound }: Ledger, { messages }: FinalState) {
  const storedTexts = messages.map(({ text }) => text);
  for (const { text, acknowledged } of inbound) {
    const storedCount = countOccurrences(storedTexts, text);
    if (storedCount > 1 || (acknowledged && storedCount === 0)) {
      yield `Inbound message ${text} is stored ${storedCount} times`;
    }
  }
}

function* checkReplyDelivery(ledger: Ledger, { messages, receivedTexts }: FinalState) {
  const failedMessages = messages.filter(({ deliveryState }) => deliveryState === 'failed');
  const failedTexts = [...ledger.failedOutboxTexts, ...failedMessages.map(({ text }) => text)];
  for (const { text } of ledger.replies) {
    const receivedCount = countOccurrences(receivedTexts, text);
    if (receivedCount > 1) yield `Reply ${text} was received ${receivedCount} times`;
    if (receivedCount === 0 && !failedTexts.includes(text)) {
      yield `Reply ${text} was neither received nor shown as failed`;
    }
  }
}

function* checkReplyOrder({ replies }: Ledger, { receivedTexts }: FinalState) {
  const lastIndexBySender = new Map<string, number>();
  for (const { text, conversationId, agentId } of replies) {
    const receivedIndex = receivedTexts.indexOf(text);
    if (receivedIndex === -1) continue;
    const senderKey = `${conversationId}/${agentId}`;
    if (receivedIndex < (lastIndexBySender.get(senderKey) ?? -1)) {
      yield `Reply ${text} was received before an earlier reply`;
    }
    lastIndexBySender.set(senderKey, receivedIndex);
  }
}

function* checkActiveCounts({ workspace, agents, conversations }: FinalState) {
  const active = conversations.filter(({ state }) => state === 'active');
  for (const { id, activeCount } of agents) {
    const expected = active.filter(({ agentId }) => agentId === id).length;
    if (activeCount !== expected) {
      yield `Agent ${id} has activeCount ${activeCount}, expected ${expected}`;
    }
    if (expected > workspace.maxConcurrentPerAgent) {
      yield `Agent ${id} has ${expected} conversations, over the cap`;
    }
  }
}

function* checkConversationCounts({ conversations, messages }: FinalState) {
  for (const { id, unreadForAgent, lastReadMessageId, failedReplies } of conversations) {
    const thread = messages.filter(({ conversationId }) => conversationId === id);
    const lastResetIndex = thread.findLastIndex(
      (message) => message.id === lastReadMessageId || message.systemNote?.type === 'closed',
    );
    const unread = thread.slice(lastResetIndex + 1).filter(({ sender }) => sender === 'customer');
    if (unreadForAgent !== unread.length) {
      yield `Conversation ${id} has unreadForAgent ${unreadForAgent}, expected ${unread.length}`;
    }
    // A later reply resets failedReplies, so only an upper bound holds.
    const failedCount = thread.filter(({ deliveryState }) => deliveryState === 'failed').length;
    if (failedReplies > failedCount) {
      yield `Conversation ${id} has failedReplies ${failedReplies}, expected at most ${failedCount}`;
    }
  }
}

function* checkAssignments({ workspace, agents, conversations }: FinalState) {
  const hasFreeSlot = agents.some((agent) => canReceive(agent, workspace));
  for (const { id, state, agentId } of conversations) {
    if (state === 'waiting' && hasFreeSlot) {
      yield `Conversation ${id} is waiting although an agent has a free slot`;
    }
    if (state === 'active' && !agents.some((agent) => agent.id === agentId && agent.active)) {
      yield `Conversation ${id} is active without an active agent`;
    }
  }
}

/** Returns one line for each violated invariant. */
export function findViolations(ledger: Ledger, state: FinalState): string[] {
  return [
    ...checkInbound(ledger, state),
    ...checkReplyDelivery(ledger, state),
    ...checkReplyOrder(ledger, state),
    ...checkActiveCounts(state),
    ...checkConversationCounts(state),
    ...checkAssignments(state),
  ];
}
