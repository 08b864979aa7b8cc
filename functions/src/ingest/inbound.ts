import type { Channel } from '../../../domain/fields';

export type InboundContent =
  | { kind: 'text'; text: string }
  /** Bytes that came with the request. They are checked and stored before their message. */
  | { kind: 'image'; bytes: Buffer }
  /** A platform's reference to an image, which is copied after the acknowledgement. */
  | { kind: 'image'; source: string };

/** A customer's message as every channel hands it to `receiveMessage`. */
export interface Inbound {
  channel: Channel;
  channelUserId: string;
  /** The channel's own id. The same one again from the same customer stores nothing. */
  channelMessageId: string;
  /** Tells apart several messages that came under one `channelMessageId`. */
  part?: number;
  /** Stored as the message's `clientId`, where the sender made a UUID of its own. */
  clientId?: string;
  displayName?: string | null;
  avatarUrl?: string | null;
  content: InboundContent;
  /** More messages than this in a minute from one customer are refused. */
  mostPerMinute?: number;
}

export type Reception =
  | { outcome: 'stored' | 'repeat'; conversationId: string; messageId: string }
  | { outcome: 'blocked' };
