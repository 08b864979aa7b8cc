import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusals';

const MOST_ATTEMPTS = 40;
const LONGEST_PAUSE_MS = 400;

const RETRYABLE_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
  // The commit may have been applied. The next attempt reads first, so it applies nothing twice.
  GrpcStatus.UNKNOWN,
];

function isRetryable(error: unknown): boolean {
  return error instanceof Error && 'code' in error && RETRYABLE_CODES.includes(error.code);
}

/**
 * Runs "read, then commit a batch with preconditions" again until nobody got in between.
 * Unlike a transaction it holds no locks. Only documents that the batch writes are guarded.
 */
export async function untilUncontested<Result>(
  attempt: (retries: number) => Promise<Result>,
): Promise<Result> {
  for (let retries = 0; ; retries += 1) {
    try {
      return await attempt(retries);
    } catch (error) {
      if (!isRetryable(error)) throw error;
      if (retries === MOST_ATTEMPTS) throw Object.assign(new Refusal('busy'), { cause: error });
      await sleep(Math.random() * Math.min(LONGEST_PAUSE_MS, 20 * 2 ** retries));
    }
  }
}
