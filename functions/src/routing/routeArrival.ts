import { setTimeout as sleep } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import { Agent, canReceive } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { commitChanges } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { findRecord } from '../shared/records';
import { drainQueue } from './drainQueue';

// Contention must not delay the acknowledgement beyond WeChat's 5-second timeout.
const ASSIGNMENT_TIMEOUT_MS = 3000;

async function assignToLastAgent(
  workspace: Workspace,
  id: string,
  agentId: string,
): Promise<boolean> {
  const [conversation, to] = await Promise.all([
    findRecord(Conversation, paths.conversation(workspace.id, id)),
    findRecord(Agent, paths.agent(workspace.id, agentId)),
  ]);
  if (conversation?.data.state !== 'waiting') return true;
  if (!to || !canReceive(to.data, workspace)) return false;
  await commitChanges([{ type: 'assigned', conversation, to }], new Date());
  return true;
}

async function assignConversation(
  workspace: Workspace,
  { id, createdAt }: Conversation,
  lastAgentId: string | null,
): Promise<void> {
  const isAssigned =
    lastAgentId !== null &&
    (await untilUncontested(() => assignToLastAgent(workspace, id, lastAgentId)));
  if (!isAssigned) await drainQueue(workspace, createdAt);
}

/** Never rejects: the message is already stored, and the sweep assigns what is still waiting. */
export async function routeArrival(
  workspace: Workspace,
  conversation: Conversation,
  lastAgentId: string | null,
): Promise<void> {
  if (conversation.state !== 'waiting') return;
  const assignment = assignConversation(workspace, conversation, lastAgentId).catch((error) =>
    logger.error(`Assignment failed for conversation ${conversation.id}`, error),
  );
  await Promise.race([assignment, sleep(ASSIGNMENT_TIMEOUT_MS, undefined, { ref: false })]);
}
