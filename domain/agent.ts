import * as v from 'valibot';
import { Count, Id, Instant, orNull } from './fields';
import type { Workspace } from './workspace';

export const Role = v.picklist(['agent', 'supervisor']);
export type Role = v.InferOutput<typeof Role>;

export const AGENT_STATUSES = ['online', 'busy', 'offline'] as const;
export type AgentStatus = (typeof AGENT_STATUSES)[number];

export const Agent = v.object({
  id: Id,
  workspaceId: Id,
  authSubject: v.string(),
  email: v.string(),
  displayName: v.string(),
  role: Role,
  active: v.boolean(),
  status: v.picklist(AGENT_STATUSES),
  activeCount: Count,
  pushClientId: orNull(v.string()),
  lastAssignedAt: orNull(Instant),
  /** Set while the agent is busy because the server handed on a customer they had not read. */
  autoBusyAt: orNull(Instant),
  updatedAt: Instant,
});
export type Agent = v.InferOutput<typeof Agent>;

/** When the app was last in front. The document's id is the agent's. */
export const Presence = v.object({ seenAt: Instant });

export const Claims = v.object({ workspaceId: Id, agentId: Id, role: Role });
export type Claims = v.InferOutput<typeof Claims>;

type Cap = Pick<Workspace, 'maxConcurrentPerAgent'>;

export function hasRoom(agent: Agent, workspace: Cap): boolean {
  return agent.activeCount < workspace.maxConcurrentPerAgent;
}

/** Whether routing or a colleague may give this agent a conversation. */
export function canReceive(agent: Agent, workspace: Cap): boolean {
  return agent.active && agent.status === 'online' && hasRoom(agent, workspace);
}
