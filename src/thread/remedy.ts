import { isReopenable, type Conversation } from '../../domain/conversation';
import type { OutboxItem } from '../outbox/item';

type Standing = Pick<Conversation, 'state' | 'agentId' | 'closedAt'>;

/** How a failed item could still be sent, as the conversation stands now. */
export function remedyFor(
  { payload, lastError }: Pick<OutboxItem, 'payload' | 'lastError'>,
  conversation: Standing | undefined,
  me: { agentId: string; isSupervisor: boolean },
  now: Date,
): 'retry' | 'reopen' | undefined {
  if (!conversation || lastError === 'photoRefused') return undefined;
  if (conversation.state === 'closed')
    return isReopenable(conversation, now) ? 'reopen' : undefined;
  const mayNote = me.isSupervisor && payload.kind === 'note';
  return conversation.agentId === me.agentId || mayNote ? 'retry' : undefined;
}
