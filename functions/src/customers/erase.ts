import { FieldValue } from 'firebase-admin/firestore';
import { Customer } from '../../../domain/customer';
import { Erasure } from '../../../domain/erasure';
import { MINUTE_MS } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { closeByServer } from '../conversations/closeByServer';
import { eraseSearchHits } from '../search/searchIndex';
import type { Caller } from '../shared/caller';
import { untilUncontested } from '../shared/contention';
import { recordEvent } from '../shared/events';
import { db } from '../shared/firebase';
import { derivedId } from '../shared/ids';
import { findRecord, requireRecord } from '../shared/records';
import { conversationsOf } from './conversationsOf';

const ERASURES_A_SWEEP = 5;
// Longer than a function can run, so an image copy or a delivery that was under way has ended.
const SECOND_PASS_AFTER_MS = 10 * MINUTE_MS;

/** A customer who comes back has the same id but a new first-seen time, and so a new erasure. */
function erasureIdOf({ id, firstSeenAt }: Customer): string {
  return derivedId('erasure', id, firstSeenAt.getTime());
}

export async function isBeingErased(customer: Customer): Promise<boolean> {
  const path = paths.erasure(customer.workspaceId, erasureIdOf(customer));
  return (await findRecord(Erasure, path)) !== null;
}

/** Records what is to go, and blocks the customer so that the list stays whole. Gives its id. */
export function beginErasure({ workspace, agent }: Caller, customerId: string): Promise<string> {
  return untilUncontested(async () => {
    const customer = await requireRecord(Customer, paths.customer(workspace.id, customerId));
    const id = erasureIdOf(customer.data);
    if (await isBeingErased(customer.data)) return id;

    const at = new Date();
    const batch = db.batch().update(customer.ref, { blocked: true }, customer.unchanged);
    batch.create(db.doc(paths.erasure(workspace.id, id)), {
      id,
      customerId,
      conversationIds: (await conversationsOf(customer.data)).map(({ data }) => data.id),
      at: FieldValue.serverTimestamp(),
      finishedAt: null,
      dueAt: new Date(at.getTime() + MINUTE_MS),
    });
    const facts = { at, actorId: agent.id, customerId };
    recordEvent(batch, workspace.id, id, { type: 'customerErased', ...facts });
    await batch.commit();
    return id;
  });
}

/** Messages go before their search hits, or a late trigger could index one again. */
async function eraseConversation(workspaceId: string, conversationId: string): Promise<void> {
  await closeByServer(workspaceId, conversationId, null);
  await db.recursiveDelete(db.collection(paths.messages(workspaceId, conversationId)));
  await eraseSearchHits(workspaceId, conversationId);
  await db.recursiveDelete(db.doc(paths.conversation(workspaceId, conversationId)));
}

/** Every step can be repeated, so an erasure that was cut short is simply run again. */
export async function runErasure(workspaceId: string, erasureId: string, now: Date): Promise<void> {
  const path = paths.erasure(workspaceId, erasureId);
  const { conversationIds, customerId } = (await requireRecord(Erasure, path)).data;
  for (const id of conversationIds) {
    await untilUncontested(() => eraseConversation(workspaceId, id));
  }

  await untilUncontested(async () => {
    const { data, ref, unchanged } = await requireRecord(Erasure, path);
    if (!data.finishedAt) {
      const dueAt = new Date(now.getTime() + SECOND_PASS_AFTER_MS);
      // `at` moves, so a device that saved a thread while it was being erased drops it again.
      const finished = { at: FieldValue.serverTimestamp(), finishedAt: now, dueAt };
      const customer = db.doc(paths.customer(workspaceId, customerId));
      await db.batch().delete(customer).update(ref, finished, unchanged).commit();
    } else if (data.dueAt && data.dueAt <= now) {
      await ref.update({ dueAt: null });
    }
  });
}

export async function resumeErasures(workspace: Workspace, now: Date): Promise<void> {
  const due = db.collection(paths.erasures(workspace.id)).where('dueAt', '<=', now);
  for (const { id } of (await due.limit(ERASURES_A_SWEEP).get()).docs) {
    await runErasure(workspace.id, id, now);
  }
}
