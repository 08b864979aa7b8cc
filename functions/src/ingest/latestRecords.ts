import { LRUCache } from 'lru-cache';
import { Conversation } from '../../../domain/conversation';
import { Customer } from '../../../domain/customer';
import { paths } from '../../../domain/paths';
import { db } from '../shared/firebase';
import { findRecord, toStored, type Stored } from '../shared/records';

// Only a guess, which saves a round trip when it is right: the customer's record decides.
const likelyConversation = new LRUCache<string, string>({ max: 10_000 });

export function rememberConversation({ customerId, id }: Conversation): void {
  likelyConversation.set(customerId, id);
}

/** A customer and their latest conversation, each null where there is none. */
export async function latestRecords(
  workspaceId: string,
  customerId: string,
): Promise<{ known: Stored<Customer> | null; latest: Stored<Conversation> | null }> {
  const guess = likelyConversation.get(customerId);
  const [customer, guessed] = await db.getAll(
    db.doc(paths.customer(workspaceId, customerId)),
    ...(guess ? [db.doc(paths.conversation(workspaceId, guess))] : []),
  );
  const known = toStored(Customer, customer);
  if (!known) return { known, latest: null };

  const id = known.data.latestConversationId;
  if (id === guess) return { known, latest: toStored(Conversation, guessed) };
  return { known, latest: await findRecord(Conversation, paths.conversation(workspaceId, id)) };
}
