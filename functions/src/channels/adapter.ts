import type { Router } from 'express';
import * as v from 'valibot';
import { Count, type Channel } from '../../../domain/fields';
import type { StoredImage } from '../images/store';
import type { ChannelAccount } from './context';

/** All that can leave for a customer. It has no place for a note. */
export type OutboundContent =
  { kind: 'text'; text: string } | { kind: 'image'; image: StoredImage } | { kind: 'closed' };

/** How far the attempts at one message have come. An adapter changes it as it goes. */
export const SendProgress = v.object({
  /** Platform messages that have gone out, each of which counts against the reply budget. */
  partsSent: v.optional(Count, 0),
  /** True while a request may have reached the customer with no answer to say so. */
  inDoubt: v.optional(v.boolean(), false),
});

export interface Outbound {
  messageId: string;
  conversationId: string;
  channelUserId: string;
  automatic: boolean;
  sentAt: Date;
  content: OutboundContent;
  /** The customer message that this answers, and a number no other answer has. Both are stored. */
  answers: { channelMessageId: string | null; seq: number | null };
  progress: v.InferOutput<typeof SendProgress>;
  /** Stores `progress`, and throws if another worker has taken the conversation over. */
  saveProgress: () => Promise<void>;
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
