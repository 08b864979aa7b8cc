type Under<Ids extends string[]> = (workspaceId: string, ...ids: Ids) => string;

const workspace: Under<[]> = (workspaceId) => `workspaces/${workspaceId}`;

function collection(name: string): Under<[]> {
  return (workspaceId) => `${workspace(workspaceId)}/${name}`;
}

function record(name: string): Under<[id: string]> {
  return (workspaceId, id) => `${workspace(workspaceId)}/${name}/${id}`;
}

const conversation = record('conversations');

function inConversation(name: string): Under<[conversationId: string, id: string]> {
  return (workspaceId, conversationId, id) =>
    `${conversation(workspaceId, conversationId)}/${name}/${id}`;
}

const messages: Under<[conversationId: string]> = (workspaceId, conversationId) =>
  `${conversation(workspaceId, conversationId)}/messages`;

/** Where each record lives. Every path takes the workspace's id first. */
export const paths = {
  workspace,
  agents: collection('agents'),
  agent: record('agents'),
  presences: collection('presence'),
  presence: record('presence'),
  customers: collection('customers'),
  customer: record('customers'),
  conversations: collection('conversations'),
  conversation,
  messages,
  message: inConversation('messages'),
  transfer: inConversation('transfers'),
  /** The id is the side that is typing: `agent` or `customer`. */
  typing: inConversation('typing'),
  phrases: collection('phrases'),
  knowledge: collection('knowledge'),
  channels: collection('channels'),
  channel: record('channels'),
  events: collection('events'),
  event: record('events'),
  reports: collection('reports'),
  report: record('reports'),
  reportStatus: collection('status/reports'),
  erasures: collection('erasures'),
  erasure: record('erasures'),
  sweepStatus: collection('status/sweep'),

  // No client can read these.
  image: inConversation('images'),
  receipt: record('receipts'),
  secret: record('secrets'),
  token: record('tokens'),
  lease: record('leases'),
  rateCounter: record('rateCounters'),
  shelf: record('shelves'),
  searchIndex: collection('searchIndex'),
};
