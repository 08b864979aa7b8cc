import * as v from 'valibot';
import { Count, Id, Instant, orNull } from './fields';
import { LIMITS } from './limits';
import { boundedText } from './text';

export const Sender = v.picklist(['customer', 'agent', 'system']);
export const MessageKind = v.picklist(['text', 'image', 'note']);

/** Every way in which a conversation's state or agent changes. */
export const ChangeType = v.picklist([
  'assigned',
  'accepted',
  'transferred',
  'tookOver',
  'handedOver',
  'released',
  'closed',
  'autoClosed',
  'reopened',
  'returned',
]);
export type ChangeType = v.InferOutput<typeof ChangeType>;

/** Stored as facts, with the agents' names of the time, so each reader gets their own language. */
const SystemNote = v.object({
  type: ChangeType,
  by: orNull(v.string()),
  from: orNull(v.string()),
  to: orNull(v.string()),
});

export const ImageSize = v.object({ width: Count, height: Count });
export type ImageSize = v.InferOutput<typeof ImageSize>;

/**
 * A note from an agent is private, and one from the system records a change.
 * Text from the system is an automatic reply.
 */
export const Message = v.object({
  id: Id,
  conversationId: Id,
  clientId: Id,
  sender: Sender,
  /** The author, or on a system note the agent who has the conversation after the change. */
  agentId: orNull(Id),
  kind: MessageKind,
  text: orNull(v.string()),
  /** Null on an image that is still being copied from its platform. */
  imageUrl: orNull(v.string()),
  imageSize: orNull(ImageSize),
  sentAt: Instant,
  deliveryState: v.picklist(['pending', 'sent', 'failed', 'delivered']),
  /** True until delivery has finished with this reply. */
  queued: v.boolean(),
  failure: orNull(v.object({ reason: v.string(), detail: orNull(v.string()) })),
  systemNote: orNull(SystemNote),
  /** Set by the server, with `seq`, on the messages that the customer may see and no others. */
  customerId: orNull(Id),
  seq: orNull(Count),
  /** The platform's reference to an inbound image, until its bytes are copied. */
  imageSource: orNull(v.string()),
});
export type Message = v.InferOutput<typeof Message>;

/** A message as it is written: the fields that read as null may be left out. */
export type NewMessage = v.InferInput<typeof Message>;

export const ReplyText = boundedText(LIMITS.replyText);

export type AgentContent =
  { kind: 'text' | 'note'; text: string } | { kind: 'image'; imageSize: ImageSize };

/** Relative to the Functions address. It names the image and grants nothing. */
export function imageUrlOf(conversationId: string, messageId: string): string {
  return `images/${conversationId}/${messageId}`;
}

/** What the rules let an agent write, less `sentAt`, which must be the server's time. */
export function agentMessage(
  ids: { clientId: string; conversationId: string; agentId: string },
  content: AgentContent,
): Omit<NewMessage, 'sentAt'> {
  const { clientId, conversationId, agentId } = ids;
  const isImage = content.kind === 'image';
  return {
    id: clientId,
    clientId,
    conversationId,
    agentId,
    sender: 'agent',
    kind: content.kind,
    text: isImage ? null : content.text,
    imageUrl: isImage ? imageUrlOf(conversationId, clientId) : null,
    imageSize: isImage ? content.imageSize : null,
    deliveryState: 'sent',
    queued: content.kind !== 'note',
  };
}
