import { Agent } from '../../../domain/agent';
import type { Conversation } from '../../../domain/conversation';
import type { Customer } from '../../../domain/customer';
import type {
  CustomerExport,
  ExportedConversation,
  ExportedMessage,
} from '../../../domain/customerCare';
import { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { db } from '../shared/firebase';
import { queryRecords } from '../shared/records';
import { conversationsOf } from './conversationsOf';

type AgentNames = Map<string | null, string>;

function exportedMessage(message: Message, names: AgentNames): ExportedMessage {
  return {
    id: message.id,
    sentAt: message.sentAt.toISOString(),
    sender: message.sender,
    agent: names.get(message.agentId) ?? null,
    kind: message.kind,
    change: message.systemNote?.type ?? null,
    text: message.text,
    imageUrl: message.imageUrl,
  };
}

async function exportedConversation(
  workspace: Workspace,
  { id, createdAt, closedAt, tagIds, rating }: Conversation,
  names: AgentNames,
): Promise<ExportedConversation> {
  const thread = db.collection(paths.messages(workspace.id, id)).orderBy('sentAt');
  const messages = await queryRecords(Message, thread);
  return {
    id,
    startedAt: createdAt.toISOString(),
    closedAt: closedAt?.toISOString() ?? null,
    tags: workspace.tags.filter((tag) => tagIds.includes(tag.id)).map(({ name }) => name),
    rating: rating && { score: rating.score, comment: rating.comment },
    messages: messages.map(({ data }) => exportedMessage(data, names)),
  };
}

export async function collectExport(
  workspace: Workspace,
  customer: Customer,
): Promise<CustomerExport> {
  const [agents, conversations] = await Promise.all([
    queryRecords(Agent, db.collection(paths.agents(workspace.id))),
    conversationsOf(customer),
  ]);
  const names: AgentNames = new Map(agents.map(({ data }) => [data.id, data.displayName]));

  return {
    exportedAt: new Date().toISOString(),
    workspace: workspace.name,
    customer: {
      name: customer.displayName,
      channel: customer.channel,
      channelUserId: customer.channelUserId,
      avatarUrl: customer.avatarUrl,
      firstSeenAt: customer.firstSeenAt.toISOString(),
      note: customer.note,
      blocked: customer.blocked,
    },
    conversations: await Promise.all(
      conversations.map(({ data }) => exportedConversation(workspace, data, names)),
    ),
  };
}
