import { paths } from '../../../domain/paths';
import * as team from '../../../domain/team';
import * as workspaceSettings from '../../../domain/workspaceSettings';
import { drainQueue } from '../routing/drainQueue';
import { supervisorCallable } from '../shared/callable';
import { db } from '../shared/firebase';
import { addAgent } from './addAgent';
import { changeAgent } from './changeAgent';

export const inviteAgent = supervisorCallable(
  team.inviteAgent,
  async (invitation, { agent, workspace }) => {
    const invited = await addAgent(workspace.id, invitation, agent.id);
    return { agentId: invited.id };
  },
);

export const updateAgent = supervisorCallable(team.updateAgent, async (update, caller) => {
  await changeAgent(update, caller);
  return null;
});

export const updateWorkspace = supervisorCallable(
  workspaceSettings.updateWorkspace,
  async (changes, { workspace }) => {
    await db.doc(paths.workspace(workspace.id)).set(changes, { merge: true });
    const mayFreeSlots = changes.autoAssign ?? changes.maxConcurrentPerAgent;
    if (mayFreeSlots) await drainQueue({ ...workspace, ...changes });
    return null;
  },
);
