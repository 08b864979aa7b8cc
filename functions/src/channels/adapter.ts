import type { Router } from 'express';
import * as v from 'valibot';
import type { Conversation } from '../../../domain/conversation';
import { Count, orNull, type Channel } from '../../../domain/fields';
import type { ChannelAccount } from './context';

export interface OutboundImage {
  bytes: Buffer;
  contentType: string;
  width: number;
  height: number;
}

/** All that can leave for a customer. It has no place for a note. */
export type OutboundContent =
  { kind: 'text'; text: string } | { kind: 'image'; image: OutboundImage } | { kind: 'closed' };

/** How far earlier attempts at one message came. */
export const SendProgress = v.object({
  partsSent: v.optional(Count, 0),
  /** True from just before a request that is unsafe to repeat until its answer is known. */
  inDoubt: v.optional(v.boolean(), false),
  /** The customer message that this answers, and its number among the answers. */
  replySlot: orNull(v.object({ channelMessageId: v.string(), number: Count })),
});
export type SendProgress = v.InferOutput<typeof SendProgress>;

export interface Outbound {
  messageId: string;
  conversationId: Conversation['id'];
  channelUserId: string;
  automatic: boolean;
  sentAt: Date;
  content: OutboundContent;
  progress: SendProgress;
  /** Stores progress, and throws if another worker has taken the conversation over. */
  saveProgress: (change: Partial<SendProgress>) => Promise<void>;
}

/** A channel verifies, parses and sends. Each method reports trouble as a `ChannelFault`. */
export interface ChannelAdapter<C extends Channel> {
  /** Mounted at `/:workspaceCode/<channel>`, so it needs `mergeParams`. */
  routes: Router;
  /** Left out where customers fetch their replies, which stay `sent` until they do. */
  send?: (account: ChannelAccount<C>, outbound: Outbound) => Promise<void>;
  testConnection: (account: ChannelAccount<C>) => Promise<void> | void;
  /** For a platform that hands over a reference in place of an image's bytes. */
  fetchImage?: (account: ChannelAccount<C>, source: string) => Promise<Buffer>;
}
