import { randomUUID } from 'node:crypto';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { Agent } from '../domain/agent';
import { Conversation } from '../domain/conversation';
import { agentMessage, Message } from '../domain/message';
import { paths } from '../domain/paths';
import type { Workspace } from '../domain/workspace';
import { acceptConversation } from '../functions/src/conversations/callables';
import type { Inbound } from '../functions/src/ingest/inbound';
import { receiveMessage } from '../functions/src/ingest/receiveMessage';
import { db } from '../functions/src/shared/firebase';
import { queryRecords, requireRecord } from '../functions/src/shared/records';

type Thread = Pick<Conversation, 'id' | 'workspaceId'>;

/** Runs a callable's handler in this process, with the claims that the agent's token would hold. */
export async function callAs<Output>(
  agent: Agent | null,
  handler: CallableFunction<unknown, Promise<Output>>,
  data: unknown = {},
): Promise<Output> {
  const auth = agent && {
    uid: agent.authSubject,
    token: { workspaceId: agent.workspaceId, agentId: agent.id, role: agent.role },
  };
  return handler.run({ data, auth: auth ?? undefined } as unknown as CallableRequest);
}

export async function reread({ workspaceId, id }: Thread): Promise<Conversation> {
  return (await requireRecord(Conversation, paths.conversation(workspaceId, id))).data;
}

export async function messagesOf({ workspaceId, id }: Thread): Promise<Message[]> {
  const thread = db.collection(paths.messages(workspaceId, id)).orderBy('sentAt');
  return (await queryRecords(Message, thread)).map(({ data }) => data);
}

/**
 * Hands ingest a message from the customer of this name, on the web unless `inbound` says
 * otherwise. Gives their conversation as it then stands.
 */
export async function customerWrites(
  workspace: Workspace,
  name: string,
  text: string,
  inbound: Partial<Inbound> = {},
): Promise<Conversation> {
  const reception = await receiveMessage(workspace, {
    channel: 'web',
    channelUserId: name,
    channelMessageId: randomUUID(),
    displayName: name,
    content: { kind: 'text', text },
    ...inbound,
  });
  if (reception.outcome === 'blocked') throw new Error(`${name} is blocked`);
  return reread({ workspaceId: workspace.id, id: reception.conversationId });
}

export async function agentAccepts(agent: Agent, thread: Thread): Promise<Conversation> {
  const { id: conversationId, version } = await reread(thread);
  await callAs(agent, acceptConversation, { conversationId, version });
  return reread(thread);
}

/** Stores a reply or a private note as the app would. Delivering it is the trigger's job. */
export async function agentWrites(
  agent: Agent,
  { workspaceId, id: conversationId }: Thread,
  text: string,
  kind: 'text' | 'note' = 'text',
): Promise<Message> {
  const clientId = randomUUID();
  const path = paths.message(workspaceId, conversationId, clientId);
  const message = agentMessage({ clientId, conversationId, agentId: agent.id }, { kind, text });
  await db.doc(path).create({ ...message, sentAt: new Date() });
  return (await requireRecord(Message, path)).data;
}
