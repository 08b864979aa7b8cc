import { useEffect, useRef } from 'react';
import type { Conversation } from '../../domain/conversation';
import type { Message } from '../../domain/message';
import { excerpt } from '../../domain/text';
import { commonText } from '../i18n';
import { usePaneVisible } from '../navigation';
import { announce } from '../ui/announce';
import { text } from './i18n';
import type { Recent } from './recent';

const SPOKEN_CHARACTERS = 500;

/** Has a screen reader say each customer message that arrives while the thread is on show. */
export function useAnnouncements({ customerName }: Conversation, recent: Recent): void {
  const visible = usePaneVisible();
  const messages = recent.live ? recent.thread?.messages : undefined;
  const known = useRef<Message[]>(undefined);

  useEffect(() => {
    const before = known.current;
    known.current = messages;
    if (!visible || !before || !messages) return;

    for (const message of messages) {
      if (message.sender !== 'customer' || before.some(({ id }) => id === message.id)) continue;
      const words = excerpt(message.text ?? commonText('photo'), SPOKEN_CHARACTERS);
      announce(text('announcement', { name: customerName, text: words }));
    }
  }, [messages, visible, customerName]);
}
