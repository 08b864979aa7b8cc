import type { WriteBatch } from 'firebase-admin/firestore';
import { untilUncontested } from '../shared/contention';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { toStored, type Stored } from '../shared/records';
import { afterDelivery, afterFailure, afterSpending } from './answeredState';
import type { Claim } from './claim';
import { Answerable, type Outgoing } from './records';
import type { Verdict } from './verdict';

interface Attempt {
  verdict: Verdict;
  startedAt: Date;
  partsSent: number;
}

function recordFailure(
  batch: WriteBatch,
  conversation: Answerable,
  message: Outgoing,
): Partial<Answerable> {
  const at = new Date();
  const patch = afterFailure(conversation, message, at);
  if (patch.failedReplies && !message.sending.retriedAt) {
    const facts = { type: 'replyFailed', at, agentId: message.agentId } as const;
    recordConversationEvent(batch, conversation, message.id, facts);
  }
  if (patch.owedReply && !conversation.owedReply) {
    recordConversationEvent(batch, conversation, conversation.version, { type: 'replyOwed', at });
  }
  return patch;
}

function recordVerdict(
  batch: WriteBatch,
  conversation: Answerable,
  { data: message, ref }: Stored<Outgoing>,
  verdict: Verdict,
): Partial<Answerable> {
  const { sending } = message;
  switch (verdict.outcome) {
    case 'delivered':
      batch.update(ref, { sending, queued: false, deliveryState: 'delivered' });
      return afterDelivery(conversation, message);
    case 'failed':
      batch.update(ref, {
        sending,
        queued: false,
        deliveryState: 'failed',
        failure: verdict.failure,
      });
      return recordFailure(batch, conversation, message);
    default:
      batch.update(ref, { sending });
      return {};
  }
}

/** Stores what became of an attempt. False when the lease or the conversation is gone. */
export function recordAttempt(
  claim: Claim,
  message: Stored<Outgoing>,
  { verdict, startedAt, partsSent }: Attempt,
): Promise<boolean> {
  const { lease } = claim;
  return untilUncontested(async (retries) => {
    // The batch's preconditions guard these two, so they are read only after a lost race.
    const [conversationSnapshot, leaseSnapshot, messageSnapshot] = await db.getAll(
      claim.conversation.ref,
      ...(retries > 0 ? [lease.ref, message.ref] : []),
    );
    if (leaseSnapshot && !lease.isStillMine(leaseSnapshot)) return false;
    const batch = db.batch();
    const conversation = toStored(Answerable, conversationSnapshot);
    if (!conversation || messageSnapshot?.exists === false) {
      await lease.release(batch);
      return false;
    }

    const patch = {
      ...recordVerdict(batch, conversation.data, message, verdict),
      ...afterSpending(conversation.data, partsSent, startedAt),
    };
    if (Object.keys(patch).length > 0)
      batch.update(conversation.ref, patch, conversation.unchanged);

    if (verdict.outcome === 'later') await lease.keep(batch, verdict.pauseMs);
    else if (verdict.outcome === 'again' || message !== claim.messages.at(-1))
      await lease.keep(batch);
    else await lease.release(batch);
    return true;
  });
}
