import { FieldValue } from 'firebase-admin/firestore';
import type { Agent } from '../../../domain/agent';
import type { Conversation, Transfer } from '../../../domain/conversation';
import type { ChangeType, NewMessage } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { holderOf, nextMoment, transition } from '../../../domain/transitions';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { derivedId } from '../shared/ids';
import type { Stored, Writer } from '../shared/records';

export interface Change {
  type: ChangeType;
  conversation: Stored<Conversation>;
  /** Left out when the server or the customer made the change. */
  actor?: Agent | null;
  /** The agent who loses the conversation, where the note names them. */
  from?: Agent;
  to?: Stored<Agent>;
  note?: string | null;
}

const TRANSFERS: ChangeType[] = ['transferred', 'tookOver', 'handedOver'];

/**
 * The only code that changes a conversation's state or agent. The writes fail together if a
 * conversation or a receiving agent has changed since it was read, which is what holds the cap.
 */
export function applyChanges(writer: Writer, changes: Change[], now: Date): Conversation[] {
  const receivers = changes.flatMap(({ to }) => to ?? []);
  for (const receiver of new Set(receivers)) {
    const gained = receivers.filter((other) => other === receiver).length;
    const load = { activeCount: FieldValue.increment(gained), lastAssignedAt: now };
    writer.update(receiver.ref, load, receiver.unchanged);
  }
  return changes.map((change) => applyChange(writer, change, now));
}

function applyChange(writer: Writer, change: Change, now: Date): Conversation {
  const { type, conversation, actor, to } = change;
  const before = conversation.data;
  const at = nextMoment(before, now);
  const actorId = actor?.id ?? null;
  const patch = transition(before, { type, at, actorId, toAgentId: to?.data.id ?? null });
  const after = { ...before, ...patch };
  writer.update(conversation.ref, patch, conversation.unchanged);

  const fromAgentId = holderOf(before);
  if (fromAgentId) {
    const holder = db.doc(paths.agent(before.workspaceId, fromAgentId));
    writer.update(holder, { activeCount: FieldValue.increment(-1) });
  }

  recordInThread(writer, change, after, at);
  const durationMs = before.waitingSince && at.getTime() - before.waitingSince.getTime();
  const facts = { type, at, actorId, fromAgentId, durationMs };
  recordConversationEvent(writer, after, after.version, facts);
  if (after.owedReply && !before.owedReply) {
    recordConversationEvent(writer, after, after.version, { type: 'replyOwed', at });
  }
  return after;
}

function recordInThread(writer: Writer, change: Change, after: Conversation, at: Date): void {
  const { type, actor, from, to } = change;
  const { id: conversationId, workspaceId } = after;
  const id = derivedId('change', conversationId, after.version);
  const note = change.note || null;

  const message: NewMessage = {
    id,
    clientId: id,
    conversationId,
    sender: 'system',
    agentId: holderOf(after),
    kind: 'note',
    text: note,
    systemNote: {
      type,
      by: actor?.displayName ?? null,
      from: from?.displayName ?? null,
      to: to?.data.displayName ?? null,
    },
    sentAt: at,
    deliveryState: 'sent',
    // The business's own app is told of a close, in line with the replies before it.
    queued: after.state === 'closed' && after.channel === 'app',
  };
  writer.create(db.doc(paths.message(workspaceId, conversationId, id)), message);

  if (to && TRANSFERS.includes(type)) {
    const fromAgentId = holderOf(change.conversation.data);
    const transfer: Transfer = { id, conversationId, fromAgentId, toAgentId: to.data.id, note, at };
    writer.create(db.doc(paths.transfer(workspaceId, conversationId, id)), transfer);
  }
}

export async function commitChanges(changes: Change[], now: Date): Promise<void> {
  if (changes.length === 0) return;
  const batch = db.batch();
  applyChanges(batch, changes, now);
  await batch.commit();
}
