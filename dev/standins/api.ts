import * as v from 'valibot';
import { CHANNEL_SECRETS, CHANNEL_SETTINGS } from '../../domain/channels';
import { Count, Instant } from '../../domain/fields';

export const Platform = v.picklist(['wechat', 'qq', 'app']);
export type Platform = v.InferOutput<typeof Platform>;

const Credentials = v.object({
  wechat: v.object({ ...CHANNEL_SETTINGS.wechat.entries, ...CHANNEL_SECRETS.wechat.entries }),
  qq: v.object({ ...CHANNEL_SETTINGS.qq.entries, ...CHANNEL_SECRETS.qq.entries }),
  app: CHANNEL_SECRETS.app,
});
export type Credentials = v.InferOutput<typeof Credentials>;

const LoopbackUrl = v.pipe(v.string(), v.regex(/^http:\/\/127\.0\.0\.1:\d+(\/|$)/));

/** What a business would enter in the platforms' consoles, and who has written to it before. */
export const Registration = v.object({
  credentials: Credentials,
  ingestUrl: LoopbackUrl,
  playgroundUrl: LoopbackUrl,
  earlier: v.array(
    v.object({
      platform: Platform,
      userId: v.string(),
      id: v.string(),
      at: Instant,
      replies: Count,
    }),
  ),
});
export type Registration = v.InferOutput<typeof Registration>;

export const Writing = v.object({
  text: v.optional(v.string(), ''),
  imageBase64: v.optional(v.string()),
  displayName: v.optional(v.string()),
  /** Dates the message back on the platform's side, to try the end of a reply window. */
  minutesAgo: v.optional(v.number(), 0),
});

/** How the platform treats replies to one customer, for `times` replies or until further notice. */
export const Behaviour = v.object({
  /** `stall` holds a request until the next change. `drop` takes it, then hangs up unanswered. */
  mode: v.picklist(['normal', 'refuse', 'busy', 'stall', 'drop']),
  times: v.optional(Count),
});
export type Behaviour = v.InferOutput<typeof Behaviour>;

/** Changes to a business's standing with WeChat and QQ. */
export const Standing = v.object({
  expireTokens: v.optional(v.boolean()),
  ipAllowed: v.optional(v.boolean()),
  /** Whether QQ lets the bot send without answering a message. */
  proactive: v.optional(v.boolean()),
});

export interface ChatEntry {
  id: string;
  from: 'customer' | 'business';
  kind: 'text' | 'image' | 'closed';
  text: string | null;
  /** A path on the playground. */
  imageUrl: string | null;
  at: string;
}

export interface Chat {
  messages: ChatEntry[];
  /** How often the business has tried to send, refused attempts included. */
  attempts: number;
}
