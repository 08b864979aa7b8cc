import { previewOf, type Conversation } from '../../../domain/conversation';
import { generatedName, type Customer } from '../../../domain/customer';
import { LIMITS, MINUTE_MS } from '../../../domain/limits';
import type { Message } from '../../../domain/message';
import { excerpt } from '../../../domain/text';
import type { Inbound } from './inbound';

type Name = Pick<Customer, 'displayName' | 'nameSource'>;

function nameAfter(known: Customer | undefined, inbound: Inbound, customerId: string): Name {
  const given = excerpt(inbound.displayName ?? '', LIMITS.displayName);
  if (given && known?.nameSource !== 'agent') return { displayName: given, nameSource: 'channel' };
  return {
    displayName: known?.displayName ?? generatedName(inbound.channel, customerId),
    nameSource: known?.nameSource ?? 'generated',
  };
}

function burstAfter(burst: Customer['burst'] | undefined, now: Date): Customer['burst'] {
  return burst && now.getTime() - burst.startedAt.getTime() < MINUTE_MS
    ? { ...burst, count: burst.count + 1 }
    : { startedAt: now, count: 1 };
}

/** The customer's record with one more message counted. */
export function customerAfter(
  known: Customer | undefined,
  inbound: Inbound,
  ids: Pick<Customer, 'id' | 'workspaceId' | 'latestConversationId'>,
  now: Date,
): Customer {
  return {
    channel: inbound.channel,
    channelUserId: inbound.channelUserId,
    firstSeenAt: now,
    note: null,
    blocked: false,
    awayNoticeFor: null,
    ...known,
    ...ids,
    ...nameAfter(known, inbound, ids.id),
    avatarUrl: inbound.avatarUrl ?? known?.avatarUrl ?? null,
    // Numbers start from the clock, so a widget's cursor from before an erasure lies behind them.
    lastSeq: (known?.lastSeq ?? now.getTime()) + 1,
    burst: inbound.mostPerMinute ? burstAfter(known?.burst, now) : null,
  };
}

/** The conversation with the customer's message in it; a waiting one where there was none. */
export function conversationAfter(
  before: Conversation | undefined,
  customer: Customer,
  message: Message,
  channelMessageId: string,
): Conversation {
  const at = message.sentAt;
  const preview = previewOf(message);
  return {
    id: message.conversationId,
    workspaceId: customer.workspaceId,
    customerId: customer.id,
    channel: customer.channel,
    agentId: null,
    state: 'waiting',
    version: 1,
    lastChange: null,
    createdAt: at,
    closedAt: null,
    waitingSince: at,
    lastReadMessageId: null,
    firstResponseAt: null,
    failedReplies: 0,
    owedReply: false,
    tagIds: [],
    rating: null,
    ...before,
    customerName: customer.displayName,
    customerNamed: customer.nameSource !== 'generated',
    customerAvatarUrl: customer.avatarUrl,
    subject: before?.subject || preview.text,
    preview,
    lastMessageAt: at,
    idleSince: at,
    unreadForAgent: (before?.unreadForAgent ?? 0) + 1,
    unreadSince: before?.unreadSince ?? at,
    lastCustomerMessageId: message.id,
    lastCustomerMessageAt: at,
    lastChannelMessageId: channelMessageId,
    repliesUsed: 0,
    awaitingReply: true,
  };
}
