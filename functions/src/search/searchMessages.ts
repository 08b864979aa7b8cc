import { Conversation, mayRead } from '../../../domain/conversation';
import * as declared from '../../../domain/messageSearch';
import type { SearchHit } from '../../../domain/messageSearch';
import { paths } from '../../../domain/paths';
import { tokenize } from '../../../domain/tokens';
import { agentCallable } from '../shared/callable';
import type { Caller } from '../shared/caller';
import { db } from '../shared/firebase';
import { toStored } from '../shared/records';
import { snippetOf } from './matching';
import { findCandidates, type IndexedMessage } from './searchIndex';

const PAGE_SIZE = 20;
// Bounds the cost of a search whose matches mostly sit in colleagues' open conversations.
const MOST_ROUNDS = 5;

async function readableConversations(
  ids: string[],
  { agent, workspace }: Caller,
): Promise<Conversation[]> {
  if (ids.length === 0) return [];
  const refs = [...new Set(ids)].map((id) => db.doc(paths.conversation(workspace.id, id)));
  return (await db.getAll(...refs))
    .flatMap((snapshot) => toStored(Conversation, snapshot)?.data ?? [])
    .filter((conversation) => mayRead(conversation, agent));
}

async function hitsAmong(
  candidates: IndexedMessage[],
  query: string,
  caller: Caller,
): Promise<SearchHit[]> {
  const ids = candidates.map((candidate) => candidate.conversationId);
  const conversations = await readableConversations(ids, caller);
  return candidates.flatMap(({ text, sentAt, ...message }) => {
    const conversation = conversations.find(({ id }) => id === message.conversationId);
    const snippet = conversation && snippetOf(text, query);
    if (!conversation || !snippet) return [];
    const { customerId, customerName, customerAvatarUrl, channel } = conversation;
    const customer = { customerId, customerName, customerAvatarUrl, channel };
    return { ...message, ...customer, snippet, sentAt: sentAt.toISOString() };
  });
}

export const searchMessages = agentCallable(
  declared.searchMessages,
  async ({ query, after }, caller) => {
    const tokens = tokenize(query);
    if (tokens.length === 0) return { hits: [], next: null };

    const hits: SearchHit[] = [];
    let next = after ?? null;
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      const page = { size: PAGE_SIZE, after: next };
      const found = await findCandidates(caller.workspace.id, tokens, page);
      const candidates = found.map(({ data }) => data);
      hits.push(...(await hitsAmong(candidates, query, caller)));
      next = found[PAGE_SIZE - 1]?.ref.id ?? null;
      if (!next || hits.length >= PAGE_SIZE / 2) break;
    }
    return { hits, next };
  },
);
