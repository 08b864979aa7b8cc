import { AGENT_STATUSES, canReceive, type Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/limits';
import type { Workspace } from '../../domain/workspace';

// The sweep runs each minute; a slow or a skipped run is no cause for alarm.
const SWEEP_OVERDUE_MS = 5 * MINUTE_MS;

export function isSweepOverdue(lastRunOrCreation: Date, now: Date): boolean {
  return now.getTime() - lastRunOrCreation.getTime() > SWEEP_OVERDUE_MS;
}

/** Null while nobody waits. A returning customer's wait runs from their return. */
export function longestWaitMs(
  waiting: Pick<Conversation, 'waitingSince'>[],
  now: Date,
): number | null {
  const starts = waiting.flatMap(({ waitingSince }) => waitingSince?.getTime() ?? []);
  return starts.length > 0 ? Math.max(0, now.getTime() - Math.min(...starts)) : null;
}

/** How many more conversations routing could hand out now. */
export function freeSlots(agents: Agent[], cap: Pick<Workspace, 'maxConcurrentPerAgent'>): number {
  return agents
    .filter((agent) => canReceive(agent, cap))
    .reduce((sum, { activeCount }) => sum + cap.maxConcurrentPerAgent - activeCount, 0);
}

/** Online, busy, then offline. Load is left out, so that rows don't move under a finger. */
export function byStatus(agents: Agent[]): Agent[] {
  return AGENT_STATUSES.flatMap((status) =>
    agents.filter((agent) => agent.active && agent.status === status),
  );
}
