import * as v from 'valibot';
import { Count, Id, Instant } from '../../domain/fields';
import { ImageSize } from '../../domain/message';

const MAX_ATTEMPTS = 6;

/** The device had no network, or it had one and the service did not answer. */
const Fault = v.picklist(['offline', 'unreachable']);

/** Answers that another attempt would not change. */
const Rejection = v.picklist(['closed', 'moved', 'photoRefused']);
export type Rejection = v.InferOutput<typeof Rejection>;

export type SendError = v.InferOutput<typeof Fault> | Rejection;

export const OutboxItem = v.object({
  clientId: Id,
  conversationId: Id,
  payload: v.variant('kind', [
    v.object({ kind: v.picklist(['text', 'note']), text: v.string() }),
    v.object({ kind: v.literal('image'), imageSize: ImageSize }),
  ]),
  /** One more than the highest in the outbox when it was saved. A clock could jump back. */
  position: Count,
  /** For display only. */
  queuedAt: Instant,
  attempts: Count,
  lastError: v.nullable(v.union([Fault, Rejection])),
});
export type OutboxItem = v.InferOutput<typeof OutboxItem>;

export type NewItem = Pick<OutboxItem, 'clientId' | 'conversationId' | 'payload' | 'queuedAt'>;

/** Why the item has stopped trying, or null while it is pending. */
export function failureOf({ attempts, lastError }: OutboxItem): SendError | null {
  return attempts >= MAX_ATTEMPTS || v.is(Rejection, lastError) ? lastError : null;
}

export function isPending(item: OutboxItem): boolean {
  return failureOf(item) === null;
}

export function backoffMs(attempts: number): number {
  return 2 ** attempts * 1000;
}

export function attemptTimeoutMs({ payload }: OutboxItem): number {
  return payload.kind === 'image' ? 90_000 : 15_000;
}

/** Two tabs can take the same position, and must then agree on an order. */
export function byPosition(a: OutboxItem, b: OutboxItem): number {
  return a.position - b.position || (a.clientId < b.clientId ? -1 : 1);
}

/**
 * Which of a conversation's items to try now. One that failed for want of a network has
 * promised to go by itself, so it keeps its place ahead of those still pending.
 */
export function nextToSend(lane: readonly OutboxItem[]): OutboxItem | undefined {
  return lane.some(isPending)
    ? lane.find((item) => isPending(item) || item.lastError === 'offline')
    : undefined;
}
