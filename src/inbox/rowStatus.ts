import type { Conversation } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/limits';

export type RowStatus = 'waiting' | 'notSent' | 'transferred' | 'active' | 'owed' | 'closed';

/** A transfer is news until its messages are read and the talk has gone on. */
function isFreshTransfer({ lastChange, lastMessageAt, unreadSince }: Conversation): boolean {
  if (lastChange?.type !== 'transferred' && lastChange?.type !== 'handedOver') return false;
  return lastChange.at >= (unreadSince ?? lastMessageAt);
}

/** The one thing about a conversation that its row's chip should say. */
export function rowStatus(conversation: Conversation, failedHere: boolean): RowStatus {
  if (conversation.state === 'waiting') return 'waiting';
  if (failedHere || conversation.failedReplies > 0) return 'notSent';
  if (conversation.state === 'closed') return conversation.owedReply ? 'owed' : 'closed';
  return isFreshTransfer(conversation) ? 'transferred' : 'active';
}

export function waitTone(waitedMs: number): 'neutral' | 'warn' | 'bad' {
  if (waitedMs >= 5 * MINUTE_MS) return 'bad';
  return waitedMs >= MINUTE_MS ? 'warn' : 'neutral';
}
