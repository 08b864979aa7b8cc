import { randomUUID } from 'node:crypto';
import { DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { agentMessage, type AgentContent, type Message } from '../../domain/message';
import { paths } from '../../domain/paths';
import { emptyTally } from '../../domain/report';
import { conversationAfter, customerAfter } from '../../functions/src/ingest/arrival';

const now = new Date();
const today = now.toISOString().slice(0, 10);

export const ids = {
  workspace: randomUUID(),
  me: randomUUID(),
  colleague: randomUUID(),
  phrase: randomUUID(),
  knowledge: randomUUID(),
  tag: randomUUID(),
};
const workspaceId = ids.workspace;

/** A small workspace with something for every screen to show, by document path. */
export const RECORDS: Record<string, object> = {};

function addAgent(id: string, displayName: string, role: string) {
  RECORDS[paths.agent(workspaceId, id)] = {
    id,
    workspaceId,
    displayName,
    role,
    authSubject: id,
    email: `${role}@shop.example`,
    active: true,
    status: 'online',
    activeCount: 1,
    updatedAt: now,
  };
}

function addConversation(displayName: string, text: string, fields: object) {
  const [id, conversationId, customerId] = [randomUUID(), randomUUID(), randomUUID()];
  const content = { kind: 'text', text } as const;
  const customer = customerAfter(
    undefined,
    { channel: 'wechat', channelUserId: 'open-id', channelMessageId: id, displayName, content },
    { id: customerId, workspaceId, latestConversationId: conversationId },
    now,
  );
  const message = {
    ...content,
    id,
    conversationId,
    clientId: id,
    sender: 'customer',
    sentAt: now,
    deliveryState: 'delivered',
    queued: false,
  } as Message;
  const conversation = { ...conversationAfter(undefined, customer, message, id), ...fields };
  RECORDS[paths.customer(workspaceId, customerId)] = customer;
  RECORDS[paths.conversation(workspaceId, conversationId)] = conversation;
  RECORDS[paths.message(workspaceId, conversationId, id)] = message;
  return conversation;
}

function addAgentMessage(conversationId: string, content: AgentContent, fields = {}) {
  const message = agentMessage(
    { clientId: randomUUID(), conversationId, agentId: ids.me },
    content,
  );
  RECORDS[paths.message(workspaceId, conversationId, message.id)] = {
    ...message,
    sentAt: now,
    ...fields,
  };
}

function addEntry(collectionPath: string, id: string, draft: object) {
  RECORDS[`${collectionPath}/${id}`] = {
    id,
    workspaceId,
    ownerAgentId: ids.me,
    updatedAt: now,
    deletedAt: null,
    ...draft,
  };
}

RECORDS[paths.workspace(workspaceId)] = {
  id: workspaceId,
  code: 'shop',
  name: 'Test Shop',
  maxConcurrentPerAgent: 8,
  autoAssign: true,
  handoverMinutes: 10,
  timeZone: 'UTC',
  businessHours: Array(7).fill({ opens: 540, closes: 1080 }),
  tags: [{ id: ids.tag, name: 'Refund' }],
  createdAt: now,
};
addAgent(ids.me, 'Sam', 'supervisor');
addAgent(ids.colleague, 'Alice', 'agent');

export const activeConversation = addConversation('Lena', 'Where is my parcel?', {
  state: 'active',
  agentId: ids.me,
  tagIds: [ids.tag],
});
addAgentMessage(activeConversation.id, { kind: 'text', text: 'It left today.' });
addAgentMessage(activeConversation.id, { kind: 'note', text: 'A regular.' });
addAgentMessage(
  activeConversation.id,
  { kind: 'image', imageSize: { width: 4, height: 3 } },
  { deliveryState: 'failed', queued: false, failure: { reason: 'unconfirmed' } },
);
addConversation('Omar', 'Is anyone there?', {});
addConversation('Ines', 'Can I get a refund?', {
  state: 'closed',
  agentId: ids.me,
  closedAt: now,
  owedReply: true,
});

addEntry(paths.phrases(workspaceId), ids.phrase, { shortcut: 'hi', text: 'How can I help?' });
addEntry(paths.knowledge(workspaceId), ids.knowledge, {
  title: 'Returns',
  body: 'Within 14 days.',
  category: 'Orders',
});

RECORDS[paths.channel(workspaceId, 'web')] = {
  channel: 'web',
  enabled: true,
  settings: DEFAULT_WEB_SETTINGS,
  updatedAt: now,
};
RECORDS[paths.event(workspaceId, ids.colleague)] = {
  id: ids.colleague,
  type: 'agentAdded',
  at: now,
  actorId: ids.me,
  agentId: ids.colleague,
};

const tally = {
  ...emptyTally(),
  hours: { 9: 3 },
  waits: { 20: 3 },
  responses: { 40: 3 },
  ratings: { 5: 1 },
};
RECORDS[paths.reportStatus(workspaceId)] = { edition: 1, timeZone: 'UTC', catchingUp: false };
RECORDS[paths.report(workspaceId, today)] = {
  id: today,
  edition: 1,
  figures: JSON.stringify({ channels: { wechat: tally }, agents: { [ids.me]: tally } }),
};
