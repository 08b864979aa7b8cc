import * as logger from 'firebase-functions/logger';
import { Agent, canReceive } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { commitChanges } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { findRecord } from '../shared/records';
import { drainQueue } from './drainQueue';

async function giveBack(workspace: Workspace, id: string, agentId: string): Promise<boolean> {
  const [conversation, to] = await Promise.all([
    findRecord(Conversation, paths.conversation(workspace.id, id)),
    findRecord(Agent, paths.agent(workspace.id, agentId)),
  ]);
  if (conversation?.data.state !== 'waiting') return true;
  if (!to || !canReceive(to.data, workspace)) return false;
  await commitChanges([{ type: 'assigned', conversation, to }], new Date());
  return true;
}

/** Never fails: the message is stored by now, and the sweep assigns whatever is still waiting. */
export async function routeArrival(
  workspace: Workspace,
  conversation: Conversation,
  lastAgentId: string | null,
): Promise<void> {
  if (conversation.state !== 'waiting') return;
  try {
    const placed =
      lastAgentId !== null &&
      (await untilUncontested(() => giveBack(workspace, conversation.id, lastAgentId)));
    if (!placed) await drainQueue(workspace, conversation.createdAt);
  } catch (error) {
    logger.error('Assignment failed', error);
  }
}
