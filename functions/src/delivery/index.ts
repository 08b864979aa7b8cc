import * as declared from '../../../domain/channels';
import { mayManage } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { agentCallable } from '../shared/callable';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { requireRecord } from '../shared/records';
import { deliverConversation } from './deliver';
import { Answerable, Outgoing } from './records';

/** The parts that went out stay sent. The agent's asking settles any doubt about the next. */
function startOver({ sending, failure }: Outgoing): Outgoing['sending'] {
  // An unanswered request may have arrived, and only under the same ids can the platform tell.
  const answers = failure?.reason === 'unreachable' ? sending.answers : null;
  return { ...sending, attempts: 0, inDoubt: false, answers, retriedAt: new Date() };
}

export const retryReply = agentCallable(
  declared.retryReply,
  async ({ conversationId, messageId }, { agent, workspace }) => {
    await untilUncontested(async () => {
      const [conversation, message] = await Promise.all([
        requireRecord(Answerable, paths.conversation(workspace.id, conversationId)),
        requireRecord(Outgoing, paths.message(workspace.id, conversationId, messageId)),
      ]);
      if (!mayManage(conversation.data, agent)) throw new Refusal('notYours');
      if (message.data.deliveryState !== 'failed' || message.data.kind === 'note') return;

      const sending = startOver(message.data);
      const failedReplies = Math.max(0, conversation.data.failedReplies - 1);
      await db
        .batch()
        .update(
          message.ref,
          { deliveryState: 'sent', queued: true, failure: null, sending },
          message.unchanged,
        )
        .update(conversation.ref, { failedReplies }, conversation.unchanged)
        .commit();
    });
    await deliverConversation(workspace.id, conversationId);
    return null;
  },
  { timeoutSeconds: 300 },
);
