import type { Conversation } from '../../domain/conversation';
import { commonText } from '../i18n';
import { openConversation } from '../navigation';
import { currentSession } from '../sync';
import { confirm, toast } from '../ui';
import { accept, close, reopen } from './actions';
import { text } from './i18n';

/** Stays in the queue, where the agent may want to take several. */
export async function acceptFromRow(conversation: Conversation): Promise<void> {
  if (!(await accept(conversation))) return;
  toast(text('action.accepted', { name: conversation.customerName }), {
    action: { label: text('action.open'), onPress: () => openConversation(conversation.id) },
  });
}

export async function closeFromRow(conversation: Conversation): Promise<void> {
  const { customerName: name, unreadForAgent, agentId, version } = conversation;
  const meant =
    unreadForAgent === 0 ||
    (await confirm({
      title: text('action.closeUnread'),
      message: text('action.closeUnreadHint', { name }),
      confirmLabel: commonText('close'),
    }));
  if (!meant || !(await close(conversation))) return;

  // Reopening gives it to whoever asks, so it undoes only the closing of one's own.
  const undo = {
    label: commonText('undo'),
    onPress: (): void => void reopen({ ...conversation, version: version + 1 }),
  };
  const action = agentId === currentSession().agentId ? undo : undefined;
  toast(text('action.closed', { name }), { action });
}
