import type { WriteBatch } from 'firebase-admin/firestore';
import { Customer } from '../../../domain/customer';
import type { Channel } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { adapterOf } from '../channels/adapters';
import { accountRefs, toAccount, type ChannelAccount } from '../channels/context';
import { untilUncontested } from '../shared/contention';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { findRecord, queryRecords, toStored, type Stored } from '../shared/records';
import { afterReply } from './answeredState';
import { Lease } from './lease';
import { Answerable, Outgoing } from './records';

/** A conversation's queued messages, oldest first, and the right to send them. */
export interface Claim {
  conversation: Stored<Answerable>;
  channelUserId: string;
  account: ChannelAccount<Channel> | null;
  messages: Stored<Outgoing>[];
  lease: Lease;
}

export async function queuedIn(
  workspaceId: string,
  conversationId: string,
): Promise<Stored<Outgoing>[]> {
  const messages = db.collection(paths.messages(workspaceId, conversationId));
  const queued = await queryRecords(Outgoing, messages.where('queued', '==', true));
  return queued.sort((a, b) => a.data.sentAt.getTime() - b.data.sentAt.getTime());
}

function isNewReply({ seq, kind }: Outgoing): boolean {
  return seq === null && kind !== 'note';
}

function moveConversation(
  batch: WriteBatch,
  { data: before, ref, unchanged }: Stored<Answerable>,
  replies: Outgoing[],
): void {
  const patch: Partial<Answerable> = {};
  for (const reply of replies) {
    const step = afterReply({ ...before, ...patch }, reply);
    Object.assign(patch, step);
    if (!step.firstResponseAt) continue;
    recordConversationEvent(batch, before, 'first', {
      type: 'firstResponse',
      at: reply.sentAt,
      actorId: reply.agentId,
      agentId: reply.agentId,
      durationMs: Math.max(0, reply.sentAt.getTime() - before.createdAt.getTime()),
    });
  }
  if (Object.keys(patch).length > 0) batch.update(ref, patch, unchanged);
}

/** Numbers the new replies for their customer, and shows them on the conversation. */
function admit(
  batch: WriteBatch,
  conversation: Stored<Answerable>,
  customer: Stored<Customer>,
  queued: Stored<Outgoing>[],
): Stored<Outgoing>[] {
  const fresh = queued.filter(({ data }) => isNewReply(data));
  if (fresh.length === 0) return fresh;
  let { lastSeq } = customer.data;
  for (const { data } of fresh) {
    data.customerId = customer.data.id;
    data.seq = ++lastSeq;
  }
  batch.update(customer.ref, { lastSeq }, customer.unchanged);
  moveConversation(
    batch,
    conversation,
    fresh.map(({ data }) => data),
  );
  return fresh;
}

/** Null when there is nothing to send, or when another worker is sending. */
export function claim(
  workspaceId: string,
  conversationId: string,
  now: Date,
): Promise<Claim | null> {
  return untilUncontested(async () => {
    const [messages, conversation] = await Promise.all([
      queuedIn(workspaceId, conversationId),
      findRecord(Answerable, paths.conversation(workspaceId, conversationId)),
    ]);
    if (messages.length === 0 || !conversation) return null;

    const { channel, customerId, lastChannelMessageId } = conversation.data;
    const pushes = adapterOf(channel).send !== undefined;
    const leaseRef = db.doc(paths.lease(workspaceId, conversationId));
    const [customerSnapshot, leaseSnapshot, ...accountSnapshots] = await db.getAll(
      db.doc(paths.customer(workspaceId, customerId)),
      ...(pushes ? [leaseRef, ...accountRefs(workspaceId, channel)] : []),
    );
    const customer = toStored(Customer, customerSnapshot);
    if (!customer) return null;

    const batch = db.batch();
    const fresh = admit(batch, conversation, customer, messages);
    if (!leaseSnapshot || !Lease.isFree(leaseSnapshot, now)) {
      for (const { ref, data, unchanged } of fresh) {
        batch.update(ref, { customerId, seq: data.seq, queued: pushes }, unchanged);
      }
      if (fresh.length > 0) await batch.commit();
      return null;
    }

    // Writing every message also proves that the lease's last holder has not sent it meanwhile.
    for (const { ref, data, unchanged } of messages) {
      data.sending.answers ??= lastChannelMessageId;
      batch.update(
        ref,
        { customerId: data.customerId, seq: data.seq, sending: data.sending },
        unchanged,
      );
    }
    return {
      conversation,
      messages,
      channelUserId: customer.data.channelUserId,
      account: toAccount(workspaceId, channel, accountSnapshots),
      lease: await Lease.take(batch, leaseSnapshot),
    };
  });
}
