import { FieldPath, type DocumentReference, type Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { db } from '../shared/firebase';
import { queryRecords, type Stored, type Writer } from '../shared/records';
import { messageTokens } from './matching';

/**
 * One document a message, with its tokens as the keys of a map. Firestore joins equality filters
 * on those keys itself, so a search reads only messages that hold every token.
 */
const IndexedMessage = v.object({
  ...v.pick(Message, ['conversationId', 'sender', 'agentId', 'kind', 'sentAt']).entries,
  messageId: v.string(),
  text: v.string(),
});
export type IndexedMessage = v.InferOutput<typeof IndexedMessage>;

// Under Firestore's limits on a document's fields and index entries.
const MOST_TOKENS = 18_000;
// A few tokens narrow a search enough, and each one more is another index to join.
const MOST_FILTERS = 8;
const ERASE_BATCH = 200;
const LAST_MILLISECOND = 9_999_999_999_999;

/** A join comes back in id order, so ids count down with time. */
function indexRef(workspaceId: string, { sentAt, messageId }: IndexedMessage): DocumentReference {
  const id = `${LAST_MILLISECOND - sentAt.getTime()}-${messageId}`;
  return db.collection(paths.searchIndex(workspaceId)).doc(id);
}

export function writeToIndex(writer: Writer, workspaceId: string, indexed: IndexedMessage): void {
  const found = messageTokens(indexed.text).slice(0, MOST_TOKENS);
  const tokens = Object.fromEntries(found.map((token) => [token, true]));
  writer.set(indexRef(workspaceId, indexed), { ...indexed, tokens }, {});
}

/** Makes what a person wrote searchable. Automatic replies would only bury it. */
export async function indexMessage(workspaceId: string, message: Message): Promise<void> {
  const { id: messageId, conversationId, sender, agentId, kind, sentAt, text } = message;
  if (!text || (sender === 'system' && kind === 'text')) return;
  const indexed = { messageId, conversationId, sender, agentId, kind, sentAt, text };
  const batch = db.batch();
  writeToIndex(batch, workspaceId, indexed);
  await batch.commit();
  // An erasure deletes messages before index entries, so checking after the write needs no lock.
  const source = await db.doc(paths.message(workspaceId, conversationId, messageId)).get();
  if (!source.exists) await indexRef(workspaceId, indexed).delete();
}

/** The newest messages that hold the tokens, whoever may read them. */
export function findCandidates(
  workspaceId: string,
  tokens: string[],
  page: { size: number; after: string | null },
): Promise<Stored<IndexedMessage>[]> {
  const longestFirst = [...new Set(tokens)].sort((a, b) => b.length - a.length);
  const query = longestFirst
    .slice(0, MOST_FILTERS)
    .reduce<Query>(
      (narrowed, token) => narrowed.where(new FieldPath('tokens', token), '==', true),
      db.collection(paths.searchIndex(workspaceId)),
    )
    .select(...Object.keys(IndexedMessage.entries))
    .orderBy(FieldPath.documentId())
    .limit(page.size);
  return queryRecords(IndexedMessage, page.after ? query.startAfter(page.after) : query);
}

/** To be called once the conversation's messages are gone, so that no trigger adds more. */
export async function eraseSearchHits(workspaceId: string, conversationId: string): Promise<void> {
  const hits = db
    .collection(paths.searchIndex(workspaceId))
    .where('conversationId', '==', conversationId)
    .select()
    .limit(ERASE_BATCH);
  for (let left = true; left;) {
    const { docs } = await hits.get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    left = docs.length === ERASE_BATCH;
  }
}
