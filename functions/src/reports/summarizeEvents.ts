import type { QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { WorkspaceEvent } from '../../../domain/event';
import { paths } from '../../../domain/paths';
import { DaySummary, ReportStatus, type Breakdown } from '../../../domain/report';
import type { Workspace } from '../../../domain/workspace';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { findRecord } from '../shared/records';
import { countEvent, dayOf } from './countEvent';

const EVENTS_A_ROUND = 400;
const MOST_ROUNDS = 25;

type Edition = Pick<ReportStatus, 'edition' | 'timeZone'>;

/** One unreadable event must not hold up all that follow it. */
function readEvent(snapshot: QueryDocumentSnapshot): WorkspaceEvent[] {
  const event = v.safeParse(WorkspaceEvent, snapshot.data());
  if (!event.success) logger.error('Event left out of the reports', { path: snapshot.ref.path });
  return event.success ? [event.output] : [];
}

export async function addToSummaries(
  batch: WriteBatch,
  workspaceId: string,
  { edition, timeZone }: Edition,
  events: WorkspaceEvent[],
): Promise<void> {
  const dated = events.map((event) => ({ event, day: dayOf(event, timeZone) }));
  const addToDay = async (id: string): Promise<void> => {
    const path = paths.report(workspaceId, id);
    const stored = (await findRecord(DaySummary, path))?.data;
    const figures: Breakdown =
      stored?.edition === edition ? stored.figures : { channels: {}, agents: {} };
    for (const { event, day } of dated) if (day === id) countEvent(figures, event, timeZone);
    batch.set(db.doc(path), { id, edition, figures: JSON.stringify(figures) });
  };
  await Promise.all([...new Set(dated.map(({ day }) => day))].map(addToDay));
}

/** Answers whether more events are waiting. */
async function summarizeRound({ id: workspaceId, timeZone }: Workspace): Promise<boolean> {
  const statusPath = paths.reportStatus(workspaceId);
  const before = await findRecord(ReportStatus, statusPath);
  const sameZone = before?.data.timeZone === timeZone;
  const edition = (before?.data.edition ?? 0) + (sameZone ? 0 : 1);

  const uncounted = await db
    .collection(paths.events(workspaceId))
    .where('countedIn', '<', edition)
    .orderBy('countedIn')
    .orderBy('at', 'desc')
    .limit(EVENTS_A_ROUND)
    .get();
  if (uncounted.empty && sameZone && !before.data.catchingUp) return false;

  const status: ReportStatus = { edition, timeZone, catchingUp: uncounted.size === EVENTS_A_ROUND };
  const batch = db.batch();
  // Every round changes the status, so of two sweeps that read the same events one fails.
  const stamped = { ...status, countedAt: uncounted.readTime };
  if (before) batch.update(before.ref, stamped, before.unchanged);
  else batch.create(db.doc(statusPath), stamped);
  for (const { ref } of uncounted.docs) batch.update(ref, { countedIn: edition });
  await addToSummaries(batch, workspaceId, status, uncounted.docs.flatMap(readEvent));
  await batch.commit();
  return status.catchingUp;
}

/**
 * Brings the days' summaries up to date. An event is marked in the batch that counts it, so it
 * counts once however late or often it is written. A new time zone starts a new edition, in which
 * every event is counted afresh, newest first.
 */
export async function summarizeEvents(workspace: Workspace): Promise<void> {
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    if (!(await untilUncontested(() => summarizeRound(workspace)))) return;
  }
}
