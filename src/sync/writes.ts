import { doc, runTransaction, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import type { DocumentReference } from 'firebase/firestore';
import type { Agent, AgentStatus } from '../../domain/agent';
import { paths } from '../../domain/paths';
import { useConnection } from './connection';
import { firebase } from './services';
import { currentSession } from './session';
import { Unreachable } from './unreachable';

function myRecord(): DocumentReference {
  const { workspaceId, agentId } = currentSession();
  return doc(firebase().db, paths.agent(workspaceId, agentId));
}

/** Refused offline, where the SDK would show the change as made and send it at some later time. */
async function updateMe(changes: Partial<Pick<Agent, 'status' | 'pushClientId'>>): Promise<void> {
  if (!useConnection.getState().online) throw new Unreachable();
  await updateDoc(myRecord(), { ...changes, updatedAt: serverTimestamp() });
}

export function setStatus(status: AgentStatus): Promise<void> {
  return updateMe({ status });
}

export function bindPush(pushClientId: string): Promise<void> {
  return updateMe({ pushClientId });
}

/** Leaves alone a binding that another device has made since. */
export function unbindPush(pushClientId: string): Promise<void> {
  const me = myRecord();
  return runTransaction(firebase().db, async (transaction) => {
    if ((await transaction.get(me)).get('pushClientId') !== pushClientId) return;
    transaction.update(me, { pushClientId: null, updatedAt: serverTimestamp() });
  });
}

/** The rules refuse it when the customer has written again, and the thread rightly stays unread. */
export function markRead(conversationId: string, lastReadMessageId: string): void {
  const path = paths.conversation(currentSession().workspaceId, conversationId);
  const read = { unreadForAgent: 0, unreadSince: null, lastReadMessageId };
  updateDoc(doc(firebase().db, path), read).catch(() => undefined);
}

/** Dropped offline, since a late signal would be a false one. */
export function markTyping(conversationId: string): void {
  if (!useConnection.getState().online) return;
  const path = paths.typing(currentSession().workspaceId, conversationId, 'agent');
  setDoc(doc(firebase().db, path), { at: serverTimestamp() }).catch(() => undefined);
}
