import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '../../../domain/message';
import type { Workspace } from '../../../domain/workspace';
import { faultOf } from '../channels/fault';
import { noteFailure } from '../channels/health';
import type { Stored } from '../shared/records';
import { claim, queuedIn, type Claim } from './claim';
import { eachApart, messagesOf } from './leftovers';
import { recordAttempt } from './recordAttempt';
import type { Outgoing } from './records';
import { send } from './send';
import { judge } from './verdict';

/** True once the message is delivered or has failed, so that the next one may go. */
async function settle(held: Claim, message: Stored<Outgoing>, now: Date): Promise<boolean> {
  const { sending, sentAt } = message.data;
  const startedAt = new Date();
  const partsBefore = sending.partsSent;
  const fault = await faultOf(() => send(held, message));
  sending.attempts += 1;

  const verdict = judge(fault, {
    attempts: sending.attempts,
    tookMs: Date.now() - startedAt.getTime(),
    queuedMs: now.getTime() - (sending.retriedAt ?? sentAt).getTime(),
  });
  const partsSent = sending.partsSent - partsBefore;
  if (!(await recordAttempt(held, message, { verdict, startedAt, partsSent }))) return false;
  if (verdict.outcome === 'again') {
    await sleep(verdict.pauseMs);
    return settle(held, message, now);
  }
  if (fault && held.account?.enabled) await noteFailure(held.account, fault.failure);
  return verdict.outcome !== 'later';
}

/** Sends a conversation's queued messages in order, once, however often it is called. */
export async function deliverConversation(
  workspaceId: string,
  conversationId: string,
  now = new Date(),
): Promise<void> {
  // A worker that found the lease taken has left its reply to this one, hence the second look.
  do {
    const held = await claim(workspaceId, conversationId, now);
    if (!held) return;
    for (const message of held.messages) {
      if (!(await settle(held, message, now))) return;
    }
  } while ((await queuedIn(workspaceId, conversationId)).length > 0);
}

export async function deliverMessage(workspaceId: string, message: Message): Promise<void> {
  if (message.queued) await deliverConversation(workspaceId, message.conversationId);
}

/** Picks up what a crash, a lost trigger or a passing fault left queued. */
export async function deliverLeftovers({ id }: Workspace, now: Date): Promise<void> {
  const { docs } = await messagesOf(id).where('queued', '==', true).select('conversationId').get();
  const conversationIds = new Set(docs.map((message) => String(message.get('conversationId'))));
  await eachApart([...conversationIds], (each) => deliverConversation(id, each, now));
}
