import type { ChannelFailure, FailureReason } from '../../../domain/channelFailures';

/** Trouble with a channel. Only `unreachable` is worth another attempt unasked. */
export class ChannelFault extends Error {
  readonly failure: ChannelFailure;

  constructor(
    reason: FailureReason,
    detail: string | null = null,
    /** How long the other side asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(detail ? `${reason} (${detail})` : reason);
    this.failure = { reason, detail };
  }

  get passing(): boolean {
    return this.failure.reason === 'unreachable';
  }
}

/** Runs a call to a channel and gives its fault, or null if it had none. */
export async function faultOf(call: () => unknown): Promise<ChannelFault | null> {
  try {
    await call();
    return null;
  } catch (error) {
    if (error instanceof ChannelFault) return error;
    throw error;
  }
}
