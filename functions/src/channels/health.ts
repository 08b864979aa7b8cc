import * as logger from 'firebase-functions/logger';
import type { ChannelFailure } from '../../../domain/channelFailures';
import type { Channel } from '../../../domain/fields';
import { MINUTE_MS } from '../../../domain/limits';
import type { ChannelAccount } from './context';

// Every request reads a channel's record, so it is written at most once a minute for the same news.
function isRecent(at: Date | null): boolean {
  return at !== null && Date.now() - at.getTime() < MINUTE_MS;
}

export async function noteMessage({ health }: ChannelAccount<Channel>): Promise<void> {
  if (isRecent(health.data.lastMessageAt)) return;
  // Of a burst only the first write wins, and the message is stored whatever becomes of it.
  await health.ref.update({ lastMessageAt: new Date() }, health.unchanged).catch(() => undefined);
}

export async function noteFailure(
  { workspaceId, channel, health }: ChannelAccount<Channel>,
  failure: ChannelFailure,
): Promise<void> {
  logger.warn('Channel fault', { workspaceId, channel, ...failure });
  const last = health.data.lastError;
  const same = last?.reason === failure.reason && last.detail === failure.detail;
  if (same && isRecent(last.at)) return;
  await health.ref.update({ lastError: { ...failure, at: new Date() } });
}
