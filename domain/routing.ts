import { canReceive, type Agent } from './agent';
import type { Workspace } from './workspace';

function byTurn(one: Agent, other: Agent): number {
  return (
    one.activeCount - other.activeCount ||
    (one.lastAssignedAt?.getTime() ?? 0) - (other.lastAssignedAt?.getTime() ?? 0)
  );
}

/**
 * The ids of the agents who take the next `count` conversations, in order: always the least
 * loaded, then the one assigned least recently. Fewer come back when the team is full.
 */
export function nextInTurn(
  agents: Agent[],
  workspace: Pick<Workspace, 'maxConcurrentPerAgent'>,
  count: number,
): string[] {
  const [first, ...others] = agents.filter((agent) => canReceive(agent, workspace)).sort(byTurn);
  if (!first || count === 0) return [];
  const latest = Math.max(...agents.map((agent) => agent.lastAssignedAt?.getTime() ?? 0));
  const loaded = {
    ...first,
    activeCount: first.activeCount + 1,
    lastAssignedAt: new Date(latest + 1),
  };
  return [first.id, ...nextInTurn([...others, loaded], workspace, count - 1)];
}
