import * as v from 'valibot';
import { Id, Instant, orNull } from './fields';

/** What outlives an erased customer: ids only, by which each device drops its saved copy. */
export const Erasure = v.object({
  id: Id,
  customerId: Id,
  conversationIds: v.array(Id),
  at: Instant,
  finishedAt: orNull(Instant),
  /** When the sweep next takes this up; null once there is nothing left to do. */
  dueAt: orNull(Instant),
});
export type Erasure = v.InferOutput<typeof Erasure>;
