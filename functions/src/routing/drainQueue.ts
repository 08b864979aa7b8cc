import { Agent } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import type { Workspace } from '../../../domain/workspace';
import { commitChanges, type Change } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { queryRecords } from '../shared/records';
import { agentsWithRoom, conversationsIn, shareOut } from './queries';

const ROUND_SIZE = 5;

/**
 * Assigns waiting conversations, oldest first, until the queue is empty or the team is full.
 * With `createdBy` it stops at that point in the queue, so that in a rush no customer's request
 * is kept busy with those who came later.
 */
export async function drainQueue(workspace: Workspace, createdBy?: Date): Promise<void> {
  if (!workspace.autoAssign) return;
  const oldestFirst = conversationsIn(workspace, 'waiting').orderBy('createdAt');
  const queue = (createdBy ? oldestFirst.endAt(createdBy) : oldestFirst).limit(ROUND_SIZE);

  const assignRound = async (): Promise<number> => {
    const agents = await queryRecords(Agent, agentsWithRoom(workspace).limit(ROUND_SIZE));
    if (agents.length === 0) return 0;
    const pairs = shareOut(await queryRecords(Conversation, queue), agents, workspace);
    const changes = pairs.map((pair): Change => ({ type: 'assigned', ...pair }));
    await commitChanges(changes, new Date());
    return changes.length;
  };
  while ((await untilUncontested(assignRound)) === ROUND_SIZE);
}
