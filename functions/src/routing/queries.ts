import type { Query } from 'firebase-admin/firestore';
import type { Agent } from '../../../domain/agent';
import type { Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { nextInTurn } from '../../../domain/routing';
import type { Workspace } from '../../../domain/workspace';
import { db } from '../shared/firebase';
import type { Stored } from '../shared/records';

export function conversationsIn(workspace: Workspace, state: Conversation['state']): Query {
  return db.collection(paths.conversations(workspace.id)).where('state', '==', state);
}

/** Online agents under the cap, the next in turn first. */
export function agentsWithRoom(workspace: Workspace): Query {
  return db
    .collection(paths.agents(workspace.id))
    .where('active', '==', true)
    .where('status', '==', 'online')
    .where('activeCount', '<', workspace.maxConcurrentPerAgent)
    .orderBy('activeCount')
    .orderBy('lastAssignedAt');
}

/** Pairs conversations with agents, in order, for as long as anyone has room. */
export function shareOut(
  conversations: Stored<Conversation>[],
  agents: Stored<Agent>[],
  workspace: Workspace,
): { conversation: Stored<Conversation>; to: Stored<Agent> }[] {
  const records = agents.map(({ data }) => data);
  const turns = nextInTurn(records, workspace, conversations.length);
  return conversations.flatMap((conversation, index) => {
    const to = agents.find(({ data }) => data.id === turns[index]);
    return to ? { conversation, to } : [];
  });
}
