import type { Conversation } from '../../domain/conversation';
import { openConversation, getOpenDetailId, useShortcut } from '../navigation';
import { toast } from '../ui';
import { accept } from './actions';
import { text } from './i18n';
import { neighbour, nextUnread } from './neighbours';
import { useInbox } from './store';

/** Next and previous, for any list of conversations. */
export function useListShortcuts(rows: Conversation[], reveal: (row: Conversation) => void): void {
  function move(step: 1 | -1): void {
    const row = neighbour(rows, getOpenDetailId(), step);
    if (!row) return;
    openConversation(row.id);
    reveal(row);
  }

  useShortcut('next', () => move(1));
  useShortcut('previous', () => move(-1));
}

export function useQueueShortcuts(): void {
  useShortcut('nextUnread', () => {
    const unread = nextUnread(useInbox.getState().mine ?? [], getOpenDetailId());
    if (unread) openConversation(unread.id);
    else toast(text('action.nothingUnread'));
  });

  useShortcut('acceptOldest', async () => {
    const oldest = useInbox.getState().waiting?.[0];
    if (!oldest) toast(text('action.nobodyWaiting'));
    else if (await accept(oldest)) openConversation(oldest.id);
  });
}
