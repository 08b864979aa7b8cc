import { useShallow } from 'zustand/react/shallow';
import { isPending, type OutboxItem } from './item';
import { useOutbox } from './running';
import type { OutboxState } from './savedItems';

function itemsOf({ items }: OutboxState, conversationId: string): OutboxItem[] {
  return items.filter((item) => item.conversationId === conversationId);
}

export function useUnsent(conversationId: string): OutboxItem[] {
  return useOutbox(useShallow((state) => itemsOf(state, conversationId)));
}

export function useHasFailed(conversationId: string): boolean {
  return useOutbox((state) => !itemsOf(state, conversationId).every(isPending));
}

export function unsentCount(): number {
  return useOutbox.getState().items.length;
}

/** Resolves once nothing in the conversation is pending, with whether all of it was sent. */
export function repliesSettled(conversationId: string): Promise<boolean> {
  return new Promise((resolve) => {
    const stop = useOutbox.subscribe(check);
    function check(state: OutboxState): void {
      const items = itemsOf(state, conversationId);
      if (items.some(isPending)) return;
      stop();
      resolve(items.length === 0);
    }
    check(useOutbox.getState());
  });
}
