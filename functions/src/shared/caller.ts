import * as v from 'valibot';
import { Agent, Claims } from '../../../domain/agent';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { Workspace } from '../../../domain/workspace';
import { db } from './firebase';
import { toStored } from './records';

export interface Caller {
  agent: Agent;
  workspace: Workspace;
}

/** A token outlives a dismissal, so its claims count only while the live record agrees. */
export async function identifyCaller(uid: string | undefined, token: unknown): Promise<Caller> {
  const claims = v.safeParse(Claims, token);
  if (!claims.success) throw new Refusal('notActive');
  const { workspaceId, agentId } = claims.output;
  const [agentSnapshot, workspaceSnapshot] = await db.getAll(
    db.doc(paths.agent(workspaceId, agentId)),
    db.doc(paths.workspace(workspaceId)),
  );
  const agent = toStored(Agent, agentSnapshot)?.data;
  const workspace = toStored(Workspace, workspaceSnapshot)?.data;
  if (!workspace || !agent?.active || agent.authSubject !== uid) throw new Refusal('notActive');
  const role = claims.output.role === 'supervisor' ? agent.role : 'agent';
  return { agent: { ...agent, role }, workspace };
}
