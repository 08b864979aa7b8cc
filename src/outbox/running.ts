import { create } from 'zustand';
import { dropQueuedPhoto } from '../photos/photoFiles';
import { uploadPhoto } from '../photos/transport';
import { createSignal, stopAll, useConnection, type Session, type Stop } from '../sync';
import { createSender } from '../sync/messageSender';
import { onUnsentChangedElsewhere } from '../sync/otherTabs';
import { firebase } from '../sync/services';
import { createOutbox, type Outbox } from './engine';
import type { OutboxItem } from './item';
import type { OutboxState } from './savedItems';
import { OUTBOX, storedItems } from './storage';

export const useOutbox = create<OutboxState>(() => ({ items: [] }));

const stored = createSignal<OutboxItem>();
export const onStored = stored.on;

let current: Outbox | undefined;

export function outbox(): Outbox {
  if (!current) throw new Error('Nobody is signed in');
  return current;
}

async function removeWithPhoto(clientId: string): Promise<void> {
  const item = await storedItems.read(clientId);
  await storedItems.remove(clientId);
  if (item?.payload.kind === 'image') await dropQueuedPhoto(clientId);
}

/** Runs the signed-in account's outbox. It spends no attempt until the service has answered once. */
export function runOutbox({ workspaceId, agentId }: Session): Stop {
  const running = createOutbox({
    storage: { ...storedItems, remove: removeWithPhoto },
    send: createSender({ db: firebase().db, workspaceId, agentId, uploadPhoto }),
    hasNetwork: () => useConnection.getState().hasNetwork,
    schedule(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    onStored: stored.emit,
  });
  current = running;
  void (useConnection.getState().answered ? running.resume() : running.load());

  return stopAll(
    running.store.subscribe((state) => useOutbox.setState(state)),
    onUnsentChangedElsewhere(OUTBOX, () => void running.load()),
    useConnection.subscribe((now, before) => {
      const signs = ['answered', 'hasNetwork', 'online', 'foreground'] as const;
      if (now.answered && signs.some((sign) => now[sign] && !before[sign])) void running.resume();
    }),
    () => {
      running.stop();
      current = undefined;
      useOutbox.setState({ items: [] });
    },
  );
}
