import type {
  DocumentReference,
  DocumentSnapshot,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Instant } from '../../../domain/fields';
import { MINUTE_MS } from '../../../domain/limits';
import { toStored } from '../shared/records';

const TERM_MS = MINUTE_MS;

const LeaseRecord = v.object({ until: Instant });

function heldFor(ms: number): v.InferOutput<typeof LeaseRecord> {
  return { until: new Date(Date.now() + ms) };
}

/**
 * The sole right to send one conversation's replies. Each write of its holder goes in a batch with
 * a write of the lease, so a worker that has lost it can change nothing.
 */
export class Lease {
  private lastUpdateTime?: Timestamp;

  private constructor(readonly ref: DocumentReference) {}

  /** Commits the batch, and with it takes the lease. */
  static async take(batch: WriteBatch, found: DocumentSnapshot): Promise<Lease> {
    if (found.exists)
      batch.update(found.ref, heldFor(TERM_MS), { lastUpdateTime: found.updateTime });
    else batch.create(found.ref, heldFor(TERM_MS));
    const lease = new Lease(found.ref);
    await lease.commit(batch);
    return lease;
  }

  static isFree(found: DocumentSnapshot, now: Date): boolean {
    const held = toStored(LeaseRecord, found);
    return !held || held.data.until <= now;
  }

  isStillMine({ updateTime }: DocumentSnapshot): boolean {
    return Boolean(updateTime && this.lastUpdateTime?.isEqual(updateTime));
  }

  /** Commits the batch, and keeps other workers away for a further while. */
  keep(batch: WriteBatch, ms = TERM_MS): Promise<void> {
    return this.commit(
      batch.update(this.ref, heldFor(ms), { lastUpdateTime: this.lastUpdateTime }),
    );
  }

  release(batch: WriteBatch): Promise<void> {
    return this.commit(batch.delete(this.ref, { lastUpdateTime: this.lastUpdateTime }));
  }

  private async commit(batch: WriteBatch): Promise<void> {
    this.lastUpdateTime = (await batch.commit()).at(-1)?.writeTime;
  }
}
