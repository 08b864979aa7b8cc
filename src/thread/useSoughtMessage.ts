import { useEffect, useState } from 'react';
import { useConnection } from '../sync';
import { toast } from '../ui';
import { text } from './i18n';
import { readAround } from './pages';
import { useRecent } from './recent';
import type { Timeline } from './timeline';

export interface Sought {
  messageId: string;
  /** The messages around it, or nothing if they could not be read. */
  around?: Timeline;
}

/** Loads the part of a thread that a link points into, however far back that is. */
export function useSoughtMessage(
  conversationId: string,
  messageId?: string,
): Sought | 'loading' | undefined {
  const [sought, setSought] = useState<Sought>();
  const { live } = useRecent(conversationId);
  // Joined to a saved page that is out of date, the run would pass for the end of the thread.
  const ready = useConnection(({ online }) => live || !online);
  const wanted = messageId === sought?.messageId ? undefined : messageId;

  useEffect(() => {
    if (!wanted || !ready) return;
    let current = true;
    void readAround(conversationId, wanted)
      .catch(() => undefined)
      .then((around) => {
        if (!current) return;
        if (!around) toast(text('messageNotFound'), { tone: 'warn' });
        setSought({ messageId: wanted, around });
      });
    return () => void (current = false);
  }, [conversationId, wanted, ready]);

  if (!messageId) return undefined;
  return wanted ? 'loading' : sought;
}
