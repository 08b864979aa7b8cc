import type { ChannelFailure } from '../../../domain/channelFailures';
import { MINUTE_MS } from '../../../domain/limits';
import type { ChannelFault } from '../channels/fault';

const QUICK_PAUSES_MS = [200, 600, 1500];
const LONGEST_QUICK_MS = 5000;
const FIRST_SLOW_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 2 * MINUTE_MS;
const PATIENCE_MS = 15 * MINUTE_MS;

export type Verdict =
  | { outcome: 'delivered' }
  | { outcome: 'failed'; failure: ChannelFailure }
  /** The worker tries `again` itself, and leaves `later` to the sweep. */
  | { outcome: 'again' | 'later'; pauseMs: number };

interface History {
  /** This one included. */
  attempts: number;
  tookMs: number;
  queuedMs: number;
}

/** What follows from one attempt at a message. */
export function judge(
  fault: ChannelFault | null,
  { attempts, tookMs, queuedMs }: History,
): Verdict {
  if (!fault) return { outcome: 'delivered' };
  const { passing, failure, retryAfterMs } = fault;
  if (!passing) return { outcome: 'failed', failure };

  const quickMs = Math.max(QUICK_PAUSES_MS[attempts - 1] ?? Infinity, retryAfterMs);
  if (Math.max(quickMs, tookMs) <= LONGEST_QUICK_MS) return { outcome: 'again', pauseMs: quickMs };

  const slowMs = FIRST_SLOW_PAUSE_MS * 2 ** Math.max(0, attempts - 1 - QUICK_PAUSES_MS.length);
  const pauseMs = Math.max(Math.min(slowMs, LONGEST_PAUSE_MS), retryAfterMs);
  return queuedMs + retryAfterMs < PATIENCE_MS
    ? { outcome: 'later', pauseMs }
    : { outcome: 'failed', failure };
}
