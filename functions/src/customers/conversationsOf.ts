import { Conversation } from '../../../domain/conversation';
import type { Customer } from '../../../domain/customer';
import { paths } from '../../../domain/paths';
import { db } from '../shared/firebase';
import { queryRecords, type Stored } from '../shared/records';

/** Oldest first. */
export async function conversationsOf(customer: Customer): Promise<Stored<Conversation>[]> {
  const all = db.collection(paths.conversations(customer.workspaceId));
  const theirs = await queryRecords(Conversation, all.where('customerId', '==', customer.id));
  return theirs.sort((a, b) => a.data.createdAt.getTime() - b.data.createdAt.getTime());
}
