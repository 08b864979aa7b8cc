import type { WriteBatch } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Agent } from '../../../domain/agent';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { Invitation } from '../../../domain/team';
import { untilUncontested } from '../shared/contention';
import { recordEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { derivedId } from '../shared/ids';
import { findRecord } from '../shared/records';
import { openAccount } from './account';

/** Opens the account now, and leaves the agent's record to be committed with the batch. */
export async function enrolAgent(
  batch: WriteBatch,
  workspaceId: string,
  invitation: Invitation,
  actorId: string | null,
): Promise<Agent> {
  const { email, displayName, role } = v.parse(Invitation, invitation);
  // Derived, so that a second try finds the account that an interrupted first one made.
  const id = derivedId('agent', workspaceId, email);
  if (await findRecord(Agent, paths.agent(workspaceId, id))) throw new Refusal('emailTaken');
  await openAccount(id, email);

  const at = new Date();
  const agent: Agent = {
    id,
    workspaceId,
    authSubject: id,
    email,
    displayName,
    role,
    active: true,
    status: 'offline',
    activeCount: 0,
    pushClientId: null,
    lastAssignedAt: null,
    autoBusyAt: null,
    updatedAt: at,
  };
  batch.create(db.doc(paths.agent(workspaceId, id)), agent);
  recordEvent(batch, workspaceId, id, { type: 'agentAdded', at, actorId, agentId: id });
  return agent;
}

export function addAgent(
  workspaceId: string,
  invitation: Invitation,
  actorId: string | null = null,
): Promise<Agent> {
  return untilUncontested(async () => {
    const batch = db.batch();
    const agent = await enrolAgent(batch, workspaceId, invitation, actorId);
    await batch.commit();
    return agent;
  });
}
