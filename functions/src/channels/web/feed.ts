import type { Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { Customer } from '../../../../domain/customer';
import { Message } from '../../../../domain/message';
import { paths } from '../../../../domain/paths';
import { FEED_PAGE_SIZE, type ChatFeed, type ChatMessage } from '../../../../domain/webChat';
import { db } from '../../shared/firebase';
import { queryRecords, type Stored } from '../../shared/records';
import { settings } from '../../shared/settings';
import type { Visitor } from './admission';
import { statusOf, statusTag } from './status';
import { watchVisitor, type VisitorView } from './watchVisitor';

export const FeedQuery = v.object({
  after: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'must be a cursor'), v.toNumber())),
  /** The status tag that the caller has. With it, a change of status is news too. */
  tag: v.optional(v.string()),
  wait: v.optional(v.picklist(['0', '1'])),
});
type FeedQuery = v.InferOutput<typeof FeedQuery>;

/** Only the messages that a customer may see have a number, so no note can match. */
async function messagesAfter(customer: Customer, after: number): Promise<Stored<Message>[]> {
  const { id, workspaceId, latestConversationId, lastSeq } = customer;
  if (after >= lastSeq) return [];
  const page = (messages: Query): Promise<Stored<Message>[]> =>
    queryRecords(
      Message,
      messages.orderBy('seq').startAfter(after).endAt(lastSeq).limit(FEED_PAGE_SIZE),
    );
  const latest = await page(db.collection(paths.messages(workspaceId, latestConversationId)));
  if (latest.at(-1)?.data.seq === after + latest.length) return latest;
  // The numbers that are missing lie in earlier conversations.
  return page(db.collectionGroup('messages').where('customerId', '==', id));
}

function toChatMessage(message: Message): ChatMessage {
  const { clientId: id, sender, text, imageUrl, imageSize } = message;
  const sentAt = message.sentAt.toISOString();
  return message.kind === 'image'
    ? { id, sender, kind: 'image', text: null, sentAt, imageUrl, imageSize }
    : { id, sender, kind: 'text', text, sentAt };
}

async function markDelivered(replies: Stored<Message>[]): Promise<void> {
  if (replies.length === 0) return;
  const batch = db.batch();
  for (const { ref } of replies) batch.update(ref, { deliveryState: 'delivered' });
  await batch.commit();
}

export async function readFeed(visitor: Visitor, query: FeedQuery): Promise<ChatFeed> {
  let held = false;
  const isNews = (view: VisitorView): boolean => {
    const news =
      query.wait === '0' ||
      query.after !== (view.customer?.lastSeq ?? 0) ||
      (query.tag !== undefined && query.tag !== statusTag(view));
    held ||= !news;
    return news;
  };
  const view = await watchVisitor(visitor, isNews, settings.widgetHoldSeconds() * 1000);

  const lastSeq = view.customer?.lastSeq ?? 0;
  // A cursor beyond the end is from before an erasure.
  const after = query.after === undefined || query.after > lastSeq ? 0 : query.after;
  const [found, status] = await Promise.all([
    view.customer ? messagesAfter(view.customer, after) : [],
    statusOf(visitor.workspace, view),
  ]);
  const messages = found.map(({ data }) => toChatMessage(data));
  const fresh = found.filter(
    ({ data }) => data.sender !== 'customer' && data.deliveryState === 'sent',
  );

  // A function is not told when its caller leaves, so the page behind a held request may be gone.
  // The widget gets the replies with its old cursor, and asking again proves that it is there.
  if (held && query.tag !== undefined && fresh.length > 0) {
    return { messages, cursor: after, status };
  }
  await markDelivered(fresh);
  return { messages, cursor: found.at(-1)?.data.seq ?? lastSeq, status };
}
