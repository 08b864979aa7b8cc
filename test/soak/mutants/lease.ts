import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

const commitBatch = (batch: WriteBatch) => batch.commit();

/** Has the interface of the real lease, but lets every worker send at the same time. */
export const Lease = {
  isFree: () => true,
  async take(batch: WriteBatch, { ref }: DocumentSnapshot) {
    await batch.commit();
    return { ref, isStillMine: () => true, keep: commitBatch, release: commitBatch };
  },
};
