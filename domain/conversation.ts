import * as v from 'valibot';
import type { Agent } from './agent';
import { Channel, Count, Id, Instant, orNull } from './fields';
import { LIMITS } from './limits';
import { ChangeType, MessageKind, Sender, type Message } from './message';
import { excerpt } from './text';

const Preview = v.object({
  sender: Sender,
  agentId: orNull(Id),
  kind: MessageKind,
  text: v.string(),
});
type Preview = v.InferOutput<typeof Preview>;

export const Conversation = v.object({
  id: Id,
  workspaceId: Id,
  customerId: Id,
  channel: Channel,
  /** Null while waiting. A closed conversation keeps its last agent. */
  agentId: orNull(Id),
  state: v.picklist(['waiting', 'active', 'closed']),
  /** Moves only when the state or the agent changes. */
  version: Count,
  lastChange: orNull(v.object({ type: ChangeType, actorId: orNull(Id), at: Instant })),
  createdAt: Instant,
  lastMessageAt: Instant,
  closedAt: orNull(Instant),
  waitingSince: orNull(Instant),
  /** The later of the last customer message and the last change of agent. */
  idleSince: Instant,

  customerName: v.string(),
  /** False while the name is a generated one, which must not be said to the customer. */
  customerNamed: v.boolean(),
  customerAvatarUrl: orNull(v.string()),
  /** The customer's first words; empty until they have sent text. */
  subject: v.string(),
  preview: Preview,

  unreadForAgent: Count,
  unreadSince: orNull(Instant),
  lastReadMessageId: orNull(Id),
  lastCustomerMessageId: Id,
  lastCustomerMessageAt: Instant,
  /** The channel's own id for the last customer message. */
  lastChannelMessageId: v.string(),
  /** Platform messages sent since the last customer message. */
  repliesUsed: Count,

  awaitingReply: v.boolean(),
  firstResponseAt: orNull(Instant),
  failedReplies: Count,
  /** Set when it closes on an unanswered customer, until someone answers or dismisses it. */
  owedReply: v.boolean(),

  tagIds: v.array(Id),
  rating: orNull(v.object({ score: Count, comment: orNull(v.string()), at: Instant })),
});
export type Conversation = v.InferOutput<typeof Conversation>;

export interface Transfer {
  id: string;
  conversationId: string;
  fromAgentId: string | null;
  toAgentId: string;
  note: string | null;
  at: Date;
}

export function previewOf(message: Pick<Message, 'sender' | 'agentId' | 'kind' | 'text'>): Preview {
  const { sender, agentId, kind, text } = message;
  return { sender, agentId, kind, text: excerpt(text ?? '', LIMITS.previewText) };
}

/** The same test as the security rules make, for what the server hands out itself. */
export function mayRead(
  conversation: Pick<Conversation, 'state' | 'agentId'>,
  agent: Pick<Agent, 'id' | 'role'>,
): boolean {
  return conversation.state !== 'active' || mayManage(conversation, agent);
}

export function mayManage(
  conversation: Pick<Conversation, 'agentId'>,
  agent: Pick<Agent, 'id' | 'role'>,
): boolean {
  return agent.role === 'supervisor' || conversation.agentId === agent.id;
}

export function isReopenable({ closedAt }: Pick<Conversation, 'closedAt'>, now: Date): boolean {
  return closedAt !== null && now.getTime() - closedAt.getTime() <= LIMITS.reopenMs;
}
