import * as v from 'valibot';
import { Conversation } from '../../../domain/conversation';
import { Customer } from '../../../domain/customer';
import { Id } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { boundedText } from '../../../domain/text';
import { untilUncontested } from '../shared/contention';
import { recordConversationEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { findRecord, type Stored } from '../shared/records';

export const Rating = v.object({
  score: v.picklist([1, 2, 3, 4, 5], 'must be a whole number from 1 to 5'),
  comment: v.nullish(boundedText(LIMITS.ratingComment, 0)),
  /** Left out, it is the customer's latest conversation. */
  conversationId: v.nullish(Id),
});
type Rating = v.InferOutput<typeof Rating>;

async function findRated(
  workspaceId: string,
  customerId: string,
  { conversationId }: Rating,
): Promise<Stored<Conversation> | null> {
  const customer = (await findRecord(Customer, paths.customer(workspaceId, customerId)))?.data;
  if (!customer || customer.blocked) return null;
  const path = paths.conversation(workspaceId, conversationId ?? customer.latestConversationId);
  const conversation = await findRecord(Conversation, path);
  return conversation?.data.customerId === customerId ? conversation : null;
}

/** A closed conversation is rated once, by its own customer. The same rating again succeeds. */
export async function rateConversation(
  workspaceId: string,
  customerId: string,
  rating: Rating,
  now = new Date(),
): Promise<void> {
  const { score } = rating;
  const comment = rating.comment || null;
  await untilUncontested(async () => {
    const stored = await findRated(workspaceId, customerId, rating);
    if (!stored) throw new HttpRefusal(404, 'unknown_conversation', 'No such conversation');
    const { data: conversation, ref, unchanged } = stored;
    if (conversation.rating) {
      if (conversation.rating.score === score && conversation.rating.comment === comment) return;
      throw new HttpRefusal(409, 'already_rated', 'This conversation has been rated');
    }
    if (conversation.state !== 'closed') {
      throw new HttpRefusal(409, 'not_closed', 'A conversation is rated after it closes');
    }
    const batch = db.batch().update(ref, { rating: { score, comment, at: now } }, unchanged);
    recordConversationEvent(batch, conversation, 'rating', { type: 'rated', at: now, score });
    await batch.commit();
  });
}
