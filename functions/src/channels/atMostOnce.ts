import { NoAnswer } from '../outbound/answer';
import type { Outbound } from './adapter';
import { ChannelFault } from './fault';

/**
 * Makes a request that the platform cannot tell from its repeat. If the answer is lost, or the
 * worker dies waiting for it, the reply fails as unconfirmed and a person decides.
 */
export async function atMostOnce<Result>(
  { progress, saveProgress }: Outbound,
  request: () => Promise<Result>,
): Promise<Result> {
  if (progress.inDoubt) throw new ChannelFault('unconfirmed');
  progress.inDoubt = true;
  await saveProgress();
  try {
    return await request();
  } catch (error) {
    throw error instanceof NoAnswer ? new ChannelFault('unconfirmed', error.failure.detail) : error;
  } finally {
    progress.inDoubt = false;
  }
}
