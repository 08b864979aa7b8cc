import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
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

/** The customer's document, and their latest conversation's if this instance has cached its id. */
export function getCustomerRefs(workspaceId: string, customerId: string): DocumentReference[] {
  const conversationId = likelyConversation.get(customerId);
  const refs = [db.doc(paths.customer(workspaceId, customerId))];
  if (conversationId) refs.push(db.doc(paths.conversation(workspaceId, conversationId)));
  return refs;
}

/** `prefetched` holds snapshots of `getCustomerRefs`. Another customer's are ignored. */
export async function readCustomerRecords(
  workspaceId: string,
  customerId: string,
  prefetched: DocumentSnapshot[],
): Promise<{ known: Stored<Customer> | null; latest: Stored<Conversation> | null }> {
  const [customerSnapshot, conversationSnapshot] =
    prefetched[0]?.id === customerId
      ? prefetched
      : await db.getAll(...getCustomerRefs(workspaceId, customerId));
  const known = toStored(Customer, customerSnapshot);
  if (!known) return { known, latest: null };

  const id = known.data.latestConversationId;
  const latest =
    id === conversationSnapshot?.id
      ? toStored(Conversation, conversationSnapshot)
      : await findRecord(Conversation, paths.conversation(workspaceId, id));
  return { known, latest };
}
