import type { Message } from '../../domain/message';

export const PAGE_SIZE = 40;

/** An unbroken run of a thread's messages, oldest first. */
export interface Timeline {
  messages: readonly Message[];
  hasOlder: boolean;
  /** True while the run stops short of the newest messages, as after opening an old search hit. */
  hasNewer: boolean;
}

export function fromRecent(recent: readonly Message[]): Timeline {
  return { messages: recent, hasOlder: recent.length >= PAGE_SIZE, hasNewer: false };
}

/** Joins the newest page on where the two overlap. A run with a hole in it is never shown. */
export function withRecent(timeline: Timeline, recent: readonly Message[]): Timeline {
  const ids = new Set(recent.map(({ id }) => id));
  const joint = timeline.messages.findIndex(({ id }) => ids.has(id));
  if (joint === -1 && timeline.hasNewer) return timeline;
  if (joint === -1 || recent.length < PAGE_SIZE) return fromRecent(recent);

  const messages = [...timeline.messages.slice(0, joint), ...recent];
  return { messages, hasOlder: timeline.hasOlder, hasNewer: false };
}

export function withOlder(timeline: Timeline, page: readonly Message[]): Timeline {
  return {
    ...timeline,
    messages: [...page, ...timeline.messages],
    hasOlder: page.length >= PAGE_SIZE,
  };
}

export function withNewer(timeline: Timeline, page: readonly Message[]): Timeline {
  return { ...timeline, messages: [...timeline.messages, ...page] };
}
