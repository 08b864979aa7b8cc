import { Agent } from '../../domain/agent';
import { Conversation } from '../../domain/conversation';
import { WorkspaceEvent } from '../../domain/event';
import { MINUTE_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { db } from '../../functions/src/shared/firebase';
import { queryRecords, requireRecord } from '../../functions/src/shared/records';

async function all<Data>(schema: Parameters<typeof queryRecords<Data>>[0], path: string) {
  return (await queryRecords(schema, db.collection(path))).map(({ data }) => data);
}

export const agentsOf = ({ id }: Workspace) => all(Agent, paths.agents(id));
export const conversationsOf = ({ id }: Workspace) => all(Conversation, paths.conversations(id));
export const eventsOf = ({ id }: Workspace) => all(WorkspaceEvent, paths.events(id));

export async function rereadAgent({ workspaceId, id }: Agent) {
  return (await requireRecord(Agent, paths.agent(workspaceId, id))).data;
}

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE_MS);

/** Moves a conversation's times, where a test can't wait for them to pass. */
export async function backdate({ workspaceId, id }: Conversation, times: Record<string, Date>) {
  await db.doc(paths.conversation(workspaceId, id)).update(times);
}
