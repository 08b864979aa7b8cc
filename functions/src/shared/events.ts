import { FieldValue } from 'firebase-admin/firestore';
import type { Conversation } from '../../../domain/conversation';
import type { WorkspaceEvent } from '../../../domain/event';
import { paths } from '../../../domain/paths';
import { db } from './firebase';
import { derivedId } from './ids';
import type { Writer } from './records';

type EventFacts = Pick<WorkspaceEvent, 'type' | 'at'> & Partial<Omit<WorkspaceEvent, 'id'>>;

/** `key` tells this occurrence from others of its type, so a repeat is not counted twice. */
export function recordEvent(
  writer: Writer,
  workspaceId: string,
  key: string,
  facts: EventFacts,
): void {
  const id = derivedId('event', facts.type, key);
  // Adding 0 marks a new event as not yet in the reports, and leaves a repeat's mark as it was.
  const event = { id, ...facts, countedIn: FieldValue.increment(0) };
  writer.set(db.doc(paths.event(workspaceId, id)), event, { merge: true });
}

export function recordConversationEvent(
  writer: Writer,
  conversation: Conversation,
  key: string | number,
  facts: EventFacts,
): void {
  const { id, workspaceId, channel, agentId } = conversation;
  recordEvent(writer, workspaceId, `${id}/${key}`, {
    conversationId: id,
    channel,
    agentId,
    ...facts,
  });
}
