import * as v from 'valibot';
import { Count, Id, Instant, orNull } from './fields';

/** Minutes from midnight in the workspace's time zone. `closes` before `opens` runs overnight. */
const OpenPeriod = v.object({ opens: Count, closes: Count });

export const Tag = v.object({ id: Id, name: v.string() });
export type Tag = v.InferOutput<typeof Tag>;

export const Workspace = v.object({
  id: Id,
  code: v.string(),
  name: v.string(),
  maxConcurrentPerAgent: Count,
  autoAssign: v.boolean(),
  handoverMinutes: Count,
  timeZone: v.string(),
  /** Seven days from Monday, null for a closed day. Null as a whole means always open. */
  businessHours: orNull(v.array(v.nullable(OpenPeriod))),
  awayMessage: orNull(v.string()),
  tags: v.array(Tag),
  createdAt: Instant,
});
export type Workspace = v.InferOutput<typeof Workspace>;

export const SweepStatus = v.object({ ranAt: Instant });

export function normalizeWorkspaceCode(code: string): string {
  return code.normalize('NFKC').trim().toLowerCase();
}
