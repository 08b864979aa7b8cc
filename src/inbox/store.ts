import { create } from 'zustand';
import type { Conversation } from '../../domain/conversation';

export const SEGMENTS = ['mine', 'waiting', 'all'] as const;
export type Segment = (typeof SEGMENTS)[number];

export const LISTS = [...SEGMENTS, 'owed'] as const;
export type ListName = (typeof LISTS)[number];

/** Each list is in the order in which it is shown, and is missing until something is known. */
export type Inbox = Partial<Record<ListName, Conversation[]>> & { error?: Error };

export const useInbox = create<Inbox>(() => ({}));

export function unreadTotal({ mine = [] }: Inbox): number {
  return mine.reduce((sum, { unreadForAgent }) => sum + unreadForAgent, 0);
}

export function useUnreadTotal(): number {
  return useInbox(unreadTotal);
}

export function findListed(inbox: Inbox, conversationId: string): Conversation | undefined {
  for (const name of LISTS) {
    const found = inbox[name]?.find(({ id }) => id === conversationId);
    if (found) return found;
  }
  return undefined;
}
