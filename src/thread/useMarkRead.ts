import { useEffect } from 'react';
import type { Conversation } from '../../domain/conversation';
import { holderOf } from '../../domain/transitions';
import { usePaneVisible } from '../navigation';
import { markRead, useConnection, useSession } from '../sync';

/** Clears unread while the assignee has the customer's last message in front of them. */
export function useMarkRead(conversation: Conversation, latestIsShown: boolean): void {
  const { id, lastCustomerMessageId, unreadForAgent } = conversation;
  const isMine = useSession(({ agentId }) => agentId === holderOf(conversation));
  const foreground = useConnection((connection) => connection.foreground);
  const due = usePaneVisible() && foreground && isMine && latestIsShown && unreadForAgent > 0;

  useEffect(() => {
    if (due) markRead(id, lastCustomerMessageId);
  }, [due, id, lastCustomerMessageId]);
}
