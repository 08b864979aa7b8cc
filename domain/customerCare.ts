import * as v from 'valibot';
import { callable } from './callables';
import { Id, type Channel } from './fields';
import { LIMITS } from './limits';
import type { ChangeType, Message } from './message';
import { DisplayName } from './team';
import { boundedText } from './text';

export const CustomerNote = boundedText(LIMITS.customerNote, 0);

/** For a supervisor, or the agent of the customer's latest conversation. */
export const updateCustomer = callable(
  'updateCustomer',
  v.object({
    customerId: Id,
    displayName: v.optional(DisplayName),
    note: v.optional(CustomerNote),
  }),
)<null>();

export const blockCustomer = callable(
  'blockCustomer',
  v.object({ customerId: Id, blocked: v.boolean() }),
)<null>();

/** How long an export or an erasure may take. */
export const CUSTOMER_DATA_SECONDS = 300;

export const eraseCustomer = callable('eraseCustomer', v.object({ customerId: Id }))<null>();

export interface ExportedMessage extends Pick<
  Message,
  'id' | 'sender' | 'kind' | 'text' | 'imageUrl'
> {
  sentAt: string;
  agent: string | null;
  change: ChangeType | null;
}

export interface ExportedConversation {
  id: string;
  startedAt: string;
  closedAt: string | null;
  tags: string[];
  rating: { score: number; comment: string | null } | null;
  messages: ExportedMessage[];
}

/** Everything held about one customer. Times are in ISO 8601. */
export interface CustomerExport {
  exportedAt: string;
  workspace: string;
  customer: {
    name: string;
    channel: Channel;
    channelUserId: string;
    avatarUrl: string | null;
    firstSeenAt: string;
    note: string | null;
    blocked: boolean;
  };
  conversations: ExportedConversation[];
}

export const exportCustomer = callable(
  'exportCustomer',
  v.object({ customerId: Id }),
)<CustomerExport>();
