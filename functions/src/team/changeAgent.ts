import { randomUUID } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import { Agent } from '../../../domain/agent';
import type { WorkspaceEvent } from '../../../domain/event';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { supervises, type AgentUpdate } from '../../../domain/team';
import { releaseConversations } from '../routing/releaseConversations';
import type { Caller } from '../shared/caller';
import { untilUncontested } from '../shared/contention';
import { recordEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { queryRecords, requireRecord } from '../shared/records';

function eventsBetween(before: Agent, after: Agent): WorkspaceEvent['type'][] {
  const types: WorkspaceEvent['type'][] = [];
  if (before.displayName !== after.displayName) types.push('agentRenamed');
  if (before.role !== after.role) {
    types.push(after.role === 'supervisor' ? 'agentPromoted' : 'agentDemoted');
  }
  if (before.active !== after.active) {
    types.push(after.active ? 'agentRestored' : 'agentDeactivated');
  } else if (before.status !== after.status) {
    types.push('agentSetOffline');
  }
  return types;
}

/** Makes the batch fail unless another supervisor is still in place when it commits. */
async function requireAnotherSupervisor(batch: WriteBatch, leaving: Agent): Promise<void> {
  const supervisors = db
    .collection(paths.agents(leaving.workspaceId))
    .where('active', '==', true)
    .where('role', '==', 'supervisor')
    .limit(2);
  const other = (await queryRecords(Agent, supervisors)).find(({ data }) => data.id !== leaving.id);
  if (!other) throw new Refusal('lastSupervisor');
  batch.update(other.ref, { role: 'supervisor' }, other.unchanged);
}

export async function changeAgent(update: AgentUpdate, caller: Caller): Promise<void> {
  const { agentId, displayName, role, active, status, handOver } = update;
  const { workspace, agent: actor } = caller;

  await untilUncontested(async () => {
    const stored = await requireRecord(Agent, paths.agent(workspace.id, agentId));
    const before = stored.data;
    const at = new Date();
    const changes = {
      displayName: displayName ?? before.displayName,
      role: role ?? before.role,
      active: active ?? before.active,
      status: active === false ? 'offline' : (status ?? before.status),
      pushClientId: active === false ? null : before.pushClientId,
      updatedAt: at,
    } satisfies Partial<Agent>;
    const after = { ...before, ...changes };

    const batch = db.batch().update(stored.ref, changes, stored.unchanged);
    if (supervises(before) && !supervises(after)) await requireAnotherSupervisor(batch, before);
    for (const type of eventsBetween(before, after)) {
      recordEvent(batch, workspace.id, randomUUID(), { type, at, actorId: actor.id, agentId });
    }
    await batch.commit();
  });

  if (active === false || (status === 'offline' && handOver)) {
    await releaseConversations(workspace, agentId, actor);
  }
}
