import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../../domain/callables';
import { paths } from '../../../domain/paths';
import { Workspace } from '../../../domain/workspace';
import { resumeErasures } from '../customers/erase';
import { copyLeftoverImages } from '../delivery/copyImages';
import { deliverLeftovers } from '../delivery/deliver';
import { summarizeEvents } from '../reports/summarizeEvents';
import { closeIdle } from '../routing/closeIdle';
import { drainQueue } from '../routing/drainQueue';
import { releaseFromFormerAgents } from '../routing/releaseConversations';
import { relieveSilentAgents } from '../routing/relieveSilentAgents';
import { db } from '../shared/firebase';
import { queryRecords } from '../shared/records';
import { runAll } from '../shared/runAll';

async function route(workspace: Workspace, now: Date): Promise<void> {
  await releaseFromFormerAgents(workspace);
  // Before closing, so that a customer whom a colleague can still serve is not closed on.
  await relieveSilentAgents(workspace, now);
  await closeIdle(workspace, now);
  await drainQueue(workspace);
}

const JOBS = [route, deliverLeftovers, copyLeftoverImages, resumeErasures];

export async function sweepWorkspace(workspace: Workspace, now: Date): Promise<void> {
  await runAll(JOBS.map((job) => job(workspace, now)));
  await summarizeEvents(workspace);
  await db.doc(paths.sweepStatus(workspace.id)).set({ ranAt: now });
}

export const sweep = onSchedule(
  { schedule: 'every 1 minutes', region: FUNCTIONS_REGION, timeoutSeconds: 300, memory: '512MiB' },
  async ({ scheduleTime }) => {
    const now = new Date(Math.max(Date.now(), Date.parse(scheduleTime)));
    const workspaces = await queryRecords(Workspace, db.collection('workspaces'));
    await runAll(workspaces.map(({ data }) => sweepWorkspace(data, now)));
  },
);
