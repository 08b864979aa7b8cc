import { randomUUID } from 'node:crypto';
import { Conversation, mayManage } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import * as declared from '../../../domain/tags';
import { agentCallable } from '../shared/callable';
import { untilUncontested } from '../shared/contention';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { requireRecord } from '../shared/records';

export const tagConversation = agentCallable(
  declared.tagConversation,
  ({ conversationId, tagId, tagged }, { agent, workspace }) =>
    untilUncontested(async () => {
      const path = paths.conversation(workspace.id, conversationId);
      const { data: conversation, ref, unchanged } = await requireRecord(Conversation, path);
      if (!mayManage(conversation, agent)) throw new Refusal('notYours');
      if (tagged && !workspace.tags.some((tag) => tag.id === tagId)) throw new Refusal('notFound');
      if (conversation.tagIds.includes(tagId) === tagged) return null;

      const others = conversation.tagIds.filter((id) => id !== tagId);
      const batch = db.batch();
      batch.update(ref, { tagIds: tagged ? [...others, tagId] : others }, unchanged);
      recordConversationEvent(batch, conversation, randomUUID(), {
        type: tagged ? 'tagged' : 'untagged',
        at: new Date(),
        actorId: agent.id,
        tagId,
      });
      await batch.commit();
      return null;
    }),
);
