import { useEffect, useState } from 'react';
import type { Message } from '../../domain/message';
import { stopAll } from '../sync';
import { followMessage, readBeside, type Direction } from './pages';
import {
  fromRecent,
  withChanged,
  withNewer,
  withOlder,
  withRecent,
  type Timeline,
} from './timeline';

export type Paging = Partial<Record<Direction, 'loading' | 'failed'>>;

interface Pager {
  timeline: Timeline;
  paging: Paging;
  loadMore: (direction: Direction) => void;
}

function edgeOf({ messages, hasOlder, hasNewer }: Timeline, side: Direction): Message | undefined {
  if (side === 'older') return hasOlder ? messages[0] : undefined;
  return hasNewer ? messages.at(-1) : undefined;
}

/** The pages that one visit has loaded. They go when the screen does. */
export function useTimeline(
  conversationId: string,
  recent: readonly Message[],
  start = fromRecent([]),
): Pager {
  const [timeline, setTimeline] = useState(() => withRecent(start, recent));
  const [paging, setPaging] = useState<Paging>({});
  const [joined, setJoined] = useState(recent);
  if (joined !== recent) {
    setJoined(recent);
    setTimeline(withRecent(timeline, recent));
  }

  // Older pages are read once, but a failed reply in one can still be retried and delivered.
  const unsettled = timeline.messages
    .filter(({ queued, deliveryState }) => queued || deliveryState === 'failed')
    .flatMap((message) => (recent.includes(message) ? [] : message.id))
    .join();
  useEffect(() => {
    const replace = (message: Message): void =>
      setTimeline((current) => withChanged(current, message));
    const ids = unsettled.split(',').filter(Boolean);
    return stopAll(...ids.map((id) => followMessage(conversationId, id, replace)));
  }, [conversationId, unsettled]);

  async function load(edge: Message, direction: Direction): Promise<void> {
    const page = await readBeside(edge, direction);
    setTimeline((current) => {
      if (edgeOf(current, direction)?.id !== edge.id) return current;
      return (direction === 'older' ? withOlder : withNewer)(current, page);
    });
    // The run may have reached the newest page, so the next render joins them again.
    if (direction === 'newer') setJoined([]);
  }

  function loadMore(direction: Direction): void {
    const edge = edgeOf(timeline, direction);
    if (!edge || paging[direction] === 'loading') return;
    const report = (state?: Paging[Direction]): void =>
      setPaging((current) => ({ ...current, [direction]: state }));
    report('loading');
    load(edge, direction).then(
      () => report(),
      () => report('failed'),
    );
  }

  return { timeline, paging, loadMore };
}
