import { Agent } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { commitChanges, type Change } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { queryRecords, requireRecord } from '../shared/records';
import { drainQueue } from './drainQueue';
import { conversationsIn } from './queries';

/** Routes all of an agent's conversations again. Take the agent offline or off the team first. */
export async function releaseConversations(
  workspace: Workspace,
  agentId: string,
  actor: Agent | null,
): Promise<void> {
  const { data: from } = await requireRecord(Agent, paths.agent(workspace.id, agentId));
  const theirs = conversationsIn(workspace, 'active').where('agentId', '==', agentId);
  await untilUncontested(async () => {
    const changes = (await queryRecords(Conversation, theirs)).map((conversation): Change => ({
      type: 'released',
      conversation,
      actor,
      from,
    }));
    await commitChanges(changes, new Date());
  });
  await drainQueue(workspace);
}

/** Finishes a deactivation that was cut short before its conversations were handed on. */
export async function releaseFromFormerAgents(workspace: Workspace): Promise<void> {
  const stillHolding = db
    .collection(paths.agents(workspace.id))
    .where('active', '==', false)
    .where('activeCount', '>', 0);
  for (const { data } of await queryRecords(Agent, stillHolding)) {
    await releaseConversations(workspace, data.id, null);
  }
}
