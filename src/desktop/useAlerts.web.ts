import { useEffect } from 'react';
import { onArrival } from '../inbox/arrivals';
import { useUnreadTotal } from '../inbox/store';
import { usePreferences } from '../me/preferences';
import { openConversation } from '../navigation';
import { chime } from './chime.web';
import { text } from './i18n';

const TITLE = 'Magpie';

/** Says no more than a push does, since the computer may be locked. */
function notify(conversationId: string): void {
  const notification = new Notification(text('newMessage'), { tag: conversationId, silent: true });

  notification.addEventListener('click', () => {
    window.focus();
    openConversation(conversationId);
    notification.close();
  });
}

/** Keeps the unread count in the tab's title, and rings and notifies as customers write. */
export function useAlerts(): void {
  const unread = useUnreadTotal();

  useEffect(() => {
    document.title = unread > 0 ? `(${unread}) ${TITLE}` : TITLE;
    return () => {
      document.title = TITLE;
    };
  }, [unread]);

  useEffect(
    () =>
      onArrival(({ conversation }) => {
        try {
          if (usePreferences.getState().sound) chime();
          const hidden = document.visibilityState === 'hidden';
          if (hidden && Notification.permission === 'granted') notify(conversation.id);
        } catch (error) {
          // Browsers on phones refuse a page's notifications, which must not stop the inbox.
          console.warn('The browser refused an alert', error);
        }
      }),
    [],
  );
}
