import type { Conversation } from '../../../domain/conversation';
import type { Customer } from '../../../domain/customer';
import { HOUR_MS } from '../../../domain/limits';
import { imageUrlOf, type ImageSize, type Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { nextMoment } from '../../../domain/transitions';
import type { Workspace } from '../../../domain/workspace';
import { applyChanges } from '../conversations/applyChanges';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import type { Stored } from '../shared/records';
import { conversationAfter } from './arrival';
import { queueAwayNotice } from './awayNotice';
import type { Inbound } from './inbound';

const RECEIPT_LIFE_MS = 30 * 24 * HOUR_MS;

interface Arrival {
  messageId: string;
  inbound: Inbound;
  imageSize: ImageSize | null;
  /** The customer and their latest conversation as they were read. */
  known: Stored<Customer> | null;
  latest: Stored<Conversation> | null;
  /** The customer as they are to be stored. */
  customer: Customer;
}

function customerMessage(arrival: Arrival, sentAt: Date): Message {
  const { messageId: id, inbound, imageSize, customer } = arrival;
  const { content } = inbound;
  const conversationId = customer.latestConversationId;
  return {
    id,
    conversationId,
    clientId: inbound.clientId ?? id,
    sender: 'customer',
    agentId: null,
    kind: content.kind,
    text: content.kind === 'text' ? content.text.toWellFormed() : null,
    imageUrl: imageSize && imageUrlOf(conversationId, id),
    imageSize,
    imageSource: 'source' in content ? content.source : null,
    sentAt,
    deliveryState: 'delivered',
    queued: false,
    failure: null,
    systemNote: null,
    customerId: customer.id,
    seq: customer.lastSeq,
  };
}

/** Commits a message with all that follows from it, or nothing if what was read has changed. */
export async function storeMessage(workspace: Workspace, arrival: Arrival): Promise<Conversation> {
  const { messageId, inbound, known, latest, customer } = arrival;
  const conversationId = customer.latestConversationId;
  const now = new Date();
  const batch = db.batch();

  const current = latest?.data.id === conversationId ? latest : null;
  const returning = current?.data.state === 'closed';
  const [before] = returning
    ? applyChanges(batch, [{ type: 'returned', conversation: current }], now)
    : [current?.data];

  const message = customerMessage(arrival, before ? nextMoment(before, now) : now);
  batch.create(db.doc(paths.message(workspace.id, conversationId, messageId)), message);

  const conversation = conversationAfter(before, customer, message, inbound.channelMessageId);
  if (current) {
    batch.update(current.ref, conversation, returning ? { exists: true } : current.unchanged);
  } else {
    batch.create(db.doc(paths.conversation(workspace.id, conversationId)), conversation);
    recordConversationEvent(batch, conversation, 0, { type: 'opened', at: now });
    // Guards the expired conversation too, or a last-second Reopen would leave two open.
    if (latest) batch.update(latest.ref, { state: 'closed' }, latest.unchanged);
  }

  // The receipt catches a repeat that comes after the customer has moved to a new conversation.
  const expiresAt = new Date(now.getTime() + RECEIPT_LIFE_MS);
  batch.create(db.doc(paths.receipt(workspace.id, messageId)), { conversationId, expiresAt });

  const awayNoticeFor = queueAwayNotice(batch, workspace, customer, message);
  const record = { ...customer, awayNoticeFor };
  if (known) batch.update(known.ref, record, known.unchanged);
  else batch.create(db.doc(paths.customer(workspace.id, customer.id)), record);

  await batch.commit();
  return conversation;
}
