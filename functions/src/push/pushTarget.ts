import { Conversation } from '../../../domain/conversation';
import type { ChangeType, Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { holderOf } from '../../../domain/transitions';
import { findRecord } from '../shared/records';

const UNASKED: ChangeType[] = ['assigned', 'transferred', 'handedOver'];

/** The agent to notify of a new message or system note, if any. */
export async function pushTarget(workspaceId: string, message: Message): Promise<string | null> {
  if (message.systemNote) return UNASKED.includes(message.systemNote.type) ? message.agentId : null;
  if (message.sender !== 'customer') return null;

  const path = paths.conversation(workspaceId, message.conversationId);
  const conversation = (await findRecord(Conversation, path))?.data;
  // An assignment made after this message brings its own push.
  if (!conversation?.lastChange || conversation.lastChange.at > message.sentAt) return null;
  return holderOf(conversation);
}
