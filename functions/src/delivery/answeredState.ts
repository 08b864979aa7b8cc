import { previewOf } from '../../../domain/conversation';
import type { Message } from '../../../domain/message';
import type { Answerable } from './records';

/** A reply written this long after a failure was written by someone who could see it. */
const FAILURE_SEEN_MS = 5000;

type Reply = Pick<Message, 'sender' | 'agentId' | 'kind' | 'text' | 'sentAt'>;
type Patch = Partial<Answerable>;

/** An agent who closed on the customer's last word has judged that it needs no answer. */
function settleDebt({ owedReply, failedReplies, awaitingReply, lastChange }: Answerable): Patch {
  const stillOwed = failedReplies > 0 || (awaitingReply && lastChange?.type !== 'closed');
  return owedReply && !stillOwed ? { owedReply: false } : {};
}

/** Nothing moves backwards, so a reply may be taken up after newer messages. */
export function afterReply(conversation: Answerable, reply: Reply): Patch {
  const { sentAt } = reply;
  const patch: Patch =
    sentAt >= conversation.lastMessageAt
      ? { preview: previewOf(reply), lastMessageAt: sentAt }
      : {};
  if (reply.sender !== 'agent') return patch;

  const { firstResponseAt, lastCustomerMessageAt, lastFailureAt } = conversation;
  if (!firstResponseAt) patch.firstResponseAt = sentAt;
  if (sentAt >= lastCustomerMessageAt) patch.awaitingReply = false;
  if (lastFailureAt && sentAt.getTime() - lastFailureAt.getTime() >= FAILURE_SEEN_MS) {
    patch.failedReplies = 0;
  }
  return { ...patch, ...settleDebt({ ...conversation, ...patch }) };
}

export function afterDelivery(conversation: Answerable, reply: Reply): Patch {
  return reply.sender === 'agent' ? settleDebt(conversation) : {};
}

/** The notice of a close is no reply, so its failure leaves nobody owed one. */
export function afterFailure(conversation: Answerable, reply: Reply, now: Date): Patch {
  if (reply.kind === 'note') return {};
  return {
    failedReplies: conversation.failedReplies + 1,
    lastFailureAt: now,
    owedReply: conversation.owedReply || conversation.state === 'closed',
  };
}

/** A customer message that came during the attempt has granted a new allowance. */
export function afterSpending(conversation: Answerable, parts: number, startedAt: Date): Patch {
  return parts > 0 && conversation.lastCustomerMessageAt <= startedAt
    ? { repliesUsed: conversation.repliesUsed + parts }
    : {};
}
