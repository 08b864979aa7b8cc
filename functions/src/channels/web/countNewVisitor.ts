import * as v from 'valibot';
import { Count, Instant } from '../../../../domain/fields';
import { LIMITS, MINUTE_MS } from '../../../../domain/limits';
import { paths } from '../../../../domain/paths';
import { untilUncontested } from '../../shared/contention';
import { db } from '../../shared/firebase';
import { HttpRefusal } from '../../shared/http';
import { derivedId } from '../../shared/ids';
import { findRecord } from '../../shared/records';

const RateCounter = v.object({ count: Count, expiresAt: Instant });

/** Refuses once a network has had its share of new visitors for the minute. */
export async function countNewVisitor(
  workspaceId: string,
  network: string,
  now: Date,
): Promise<void> {
  const path = paths.rateCounter(workspaceId, derivedId('newVisitors', network));
  const first = { count: 1, expiresAt: new Date(now.getTime() + MINUTE_MS) };
  await untilUncontested(async () => {
    const stored = await findRecord(RateCounter, path);
    if (!stored) return db.doc(path).create(first);
    const { data, ref, unchanged } = stored;
    if (data.expiresAt <= now) return ref.update(first, unchanged);
    if (data.count >= LIMITS.newVisitorsPerMinute) {
      throw new HttpRefusal(
        429,
        'too_many_visitors',
        'Too many new visitors. Try again in a minute',
      );
    }
    return ref.update({ count: data.count + 1 }, unchanged);
  });
}
