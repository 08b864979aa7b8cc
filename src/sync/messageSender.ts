import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import * as v from 'valibot';
import { agentMessage, type AgentContent, type ImageSize } from '../../domain/message';
import { paths } from '../../domain/paths';
import type { Sender } from '../outbox/engine';
import type { OutboxItem, Rejection } from '../outbox/item';

export type Upload = ImageSize | 'denied' | 'photoRefused';

interface Account {
  db: Firestore;
  workspaceId: string;
  agentId: string;
  uploadPhoto: (item: OutboxItem, signal: AbortSignal) => Promise<Upload>;
}

const Denied = v.object({ code: v.literal('permission-denied') });

/** Thrown to leave a transaction without the commit that even a read would make. */
class NothingToWrite extends Error {
  readonly outcome: 'stored' | 'denied' | 'photoRefused';

  constructor(outcome: NothingToWrite['outcome']) {
    super(outcome);
    this.outcome = outcome;
  }
}

/** Uses a transaction because the SDK would keep a plain write, and send it whenever it could. */
export function createSender({ db, workspaceId, agentId, uploadPhoto }: Account): Sender {
  const placeOf = ({ conversationId, clientId }: OutboxItem): DocumentReference =>
    doc(db, paths.message(workspaceId, conversationId, clientId));

  async function contentOf(item: OutboxItem, signal: AbortSignal): Promise<AgentContent> {
    if (item.payload.kind !== 'image') return item.payload;
    const upload = await uploadPhoto(item, signal);
    if (typeof upload === 'string') throw new NothingToWrite(upload);
    return { kind: 'image', imageSize: upload };
  }

  function createIfAbsent(item: OutboxItem, signal: AbortSignal): Promise<void> {
    return runTransaction(
      db,
      async (transaction) => {
        if ((await transaction.get(placeOf(item))).exists()) throw new NothingToWrite('stored');
        const message = agentMessage({ ...item, agentId }, await contentOf(item, signal));
        if (signal.aborted) throw new Error('The attempt was given up');
        transaction.set(placeOf(item), { ...message, sentAt: serverTimestamp() });
      },
      { maxAttempts: 1 },
    );
  }

  /** The rules give no reason, so it is read off the conversation. */
  async function whyDenied({ conversationId }: OutboxItem): Promise<Rejection | undefined> {
    try {
      const found = await getDocFromServer(
        doc(db, paths.conversation(workspaceId, conversationId)),
      );
      if (found.get('state') === 'closed') return 'closed';
      return found.get('agentId') === agentId ? undefined : 'moved';
    } catch (error) {
      if (v.is(Denied, error)) return 'moved';
      throw error;
    }
  }

  return async (item, signal) => {
    const outcome = await createIfAbsent(item, signal).then(
      () => 'stored' as const,
      (error: unknown) => {
        if (error instanceof NothingToWrite) return error.outcome;
        if (v.is(Denied, error)) return 'denied';
        throw error;
      },
    );
    if (outcome !== 'denied') return outcome;

    // Losing a race with another tab, or with a stalled attempt, is denied too.
    if ((await getDocFromServer(placeOf(item))).exists()) return 'stored';
    const rejection = await whyDenied(item);
    if (!rejection) throw new Error('The conversation changed during the attempt');
    return rejection;
  };
}
