import { closeDetail, openConversation } from '../navigation';
import { useDetails } from '../navigation/details';

/** Moves on from a finished thread, unless the agent already has while the call was running. */
export function leaveThread(conversationId: string, nextId?: string): void {
  if (useDetails.getState().details.at(-1)?.id !== conversationId) return;
  if (nextId) openConversation(nextId);
  else closeDetail();
}
