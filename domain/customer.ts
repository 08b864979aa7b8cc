import * as v from 'valibot';
import { Channel, Count, Id, Instant, orNull } from './fields';

export const Customer = v.object({
  id: Id,
  workspaceId: Id,
  channel: Channel,
  channelUserId: v.string(),
  displayName: v.string(),
  /** A name that an agent typed is never replaced by the channel's. */
  nameSource: v.picklist(['generated', 'channel', 'agent']),
  avatarUrl: orNull(v.string()),
  firstSeenAt: Instant,
  latestConversationId: Id,
  /** The last number given to a message that this customer may see. */
  lastSeq: Count,
  note: orNull(v.string()),
  blocked: v.boolean(),
  /** The start of the closed period for which the away message was sent. */
  awayNoticeFor: orNull(Instant),
  /** The messages of the current minute, on channels that limit them. */
  burst: orNull(v.object({ startedAt: Instant, count: Count })),
});
export type Customer = v.InferOutput<typeof Customer>;

const NAMELESS: Record<Channel, string> = {
  wechat: 'WeChat',
  qq: 'QQ',
  app: 'App user',
  web: 'Visitor',
};

export function generatedName(channel: Channel, customerId: string): string {
  return `${NAMELESS[channel]} ${customerId.slice(0, 4).toUpperCase()}`;
}
