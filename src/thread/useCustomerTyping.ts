import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { Conversation } from '../../domain/conversation';
import { Instant } from '../../domain/fields';
import { paths } from '../../domain/paths';
import { typingLeftMs } from '../../domain/typing';
import { serverNow, useLiveRecord } from '../sync';

const Signal = v.object({ at: Instant });

export function useCustomerTyping(conversation: Conversation): boolean {
  const { workspaceId, id, channel, state, lastCustomerMessageAt } = conversation;
  const signals = channel === 'web' && state !== 'closed';
  const path = signals ? paths.typing(workspaceId, id, 'customer') : null;
  const at = useLiveRecord(Signal, path).data?.at ?? null;
  const [lapsed, setLapsed] = useState<Date | null>(null);
  const leftMs = at === lapsed ? 0 : typingLeftMs(at, lastCustomerMessageAt, serverNow());

  useEffect(() => {
    if (leftMs === 0) return;
    const timer = setTimeout(() => setLapsed(at), leftMs);
    return () => clearTimeout(timer);
  }, [at, leftMs]);

  return leftMs > 0;
}
