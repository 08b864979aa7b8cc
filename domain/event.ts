import * as v from 'valibot';
import { Channel, Count, Id, Instant, orNull } from './fields';
import { ChangeType } from './message';

export const AUDIT_EVENT_TYPES = [
  'agentAdded',
  'agentRenamed',
  'agentPromoted',
  'agentDemoted',
  'agentDeactivated',
  'agentRestored',
  'agentSetOffline',
  'customerBlocked',
  'customerUnblocked',
  'customerExported',
  'customerErased',
] as const;

/** An entry in the append-only log behind reports and audits. It never holds message text. */
export const WorkspaceEvent = v.object({
  id: Id,
  type: v.picklist([
    'opened',
    ...ChangeType.options,
    'firstResponse',
    'replyFailed',
    'replyOwed',
    'rated',
    'tagged',
    'untagged',
    ...AUDIT_EVENT_TYPES,
  ]),
  at: Instant,
  /** Who did it; null for the server and for customers. */
  actorId: orNull(Id),
  /** The agent it concerns: after a change, the one who has the conversation. */
  agentId: orNull(Id),
  fromAgentId: orNull(Id),
  conversationId: orNull(Id),
  customerId: orNull(Id),
  channel: orNull(Channel),
  /** The wait that a change ended, or the time to the first response. */
  durationMs: orNull(Count),
  score: orNull(Count),
  tagId: orNull(Id),
});
export type WorkspaceEvent = v.InferOutput<typeof WorkspaceEvent>;
