import { randomUUID } from 'node:crypto';
import type * as v from 'valibot';
import type { Agent } from '../../domain/agent';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { auth, db } from '../../functions/src/shared/firebase';
import { addAgent } from '../../functions/src/team/addAgent';
import { createWorkspace, type NewWorkspace } from '../../functions/src/team/createWorkspace';

export const PASSWORD = 'a-test-password';

export interface Team {
  workspace: Workspace;
  supervisor: Agent;
  alice: Agent;
  bob: Agent;
}

/** Changes an agent's record behind the product's back, and returns the new record. */
export async function updateAgent(agent: Agent, fields: Partial<Agent>): Promise<Agent> {
  await db.doc(paths.agent(agent.workspaceId, agent.id)).set(fields, { merge: true });
  return { ...agent, ...fields };
}

export async function newAgent(workspace: Workspace, name: string, fields: Partial<Agent> = {}) {
  const email = `${
    name
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '')
      .slice(0, 40) || randomUUID()
  }@${workspace.code}.example`;
  const agent = await addAgent(workspace.id, { email, displayName: name, role: 'agent' });
  await auth.updateUser(agent.authSubject, { password: PASSWORD });
  return updateAgent(agent, fields);
}

/** A workspace of its own for one test. Everyone starts offline, so customers wait. */
export async function newTeam(
  settings: Partial<v.InferInput<typeof NewWorkspace>> = {},
): Promise<Team> {
  const code = `shop-${randomUUID().slice(0, 8)}`;
  const { workspace, supervisor } = await createWorkspace({
    code,
    name: 'Test Shop',
    supervisor: { email: `sam@${code}.example`, displayName: 'Sam' },
    ...settings,
  });
  const [alice, bob] = await Promise.all([
    newAgent(workspace, 'Alice'),
    newAgent(workspace, 'Bob'),
    auth.updateUser(supervisor.authSubject, { password: PASSWORD }),
  ]);
  return { workspace, supervisor, alice, bob };
}
