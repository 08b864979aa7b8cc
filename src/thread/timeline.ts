import type { Conversation } from '../../domain/conversation';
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

export function withChanged(timeline: Timeline, changed: Message): Timeline {
  const messages = timeline.messages.map((message) =>
    message.id === changed.id ? changed : message,
  );
  return { ...timeline, messages };
}

/** Of the replies known to be stored, those that the newest page neither holds nor has passed. */
export function notYetListed(landed: readonly Message[], recent: readonly Message[]): Message[] {
  const passed = recent.length >= PAGE_SIZE ? recent[0]?.sentAt : undefined;
  return landed.filter(
    ({ id, sentAt }) => !recent.some((listed) => listed.id === id) && !(passed && sentAt < passed),
  );
}

/** The last customer message on screen, which reading and closing both name to the server. */
export function lastSeenOf(
  { messages }: Timeline,
  conversation: Pick<Conversation, 'lastCustomerMessageId' | 'lastCustomerMessageAt'>,
): string | undefined {
  const shown = messages.findLast(({ sender }) => sender === 'customer');
  // Buried under a whole page of replies, it has been seen.
  const buried = messages[0] && conversation.lastCustomerMessageAt < messages[0].sentAt;
  return buried ? conversation.lastCustomerMessageId : shown?.id;
}
