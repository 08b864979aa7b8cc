import { useInbox } from '../inbox/store';
import { onStored, outbox, useOutbox } from '../outbox';
import { serverNow, stopAll, type Session, type Stop } from '../sync';
import { holdThread, noteLanded, useRecents } from './recent';
import { messageFor } from './rows';

function fetchMineAhead(): Stop {
  const held = new Map<string, Stop>();

  function holdOnly(ids: string[]): void {
    for (const [id, release] of held) {
      if (!ids.includes(id) && held.delete(id)) release();
    }
    for (const id of ids) if (!held.has(id)) held.set(id, holdThread(id, { keep: true }));
  }

  const holdMine = (): void => holdOnly(useInbox.getState().mine?.map(({ id }) => id) ?? []);
  holdMine();
  return stopAll(useInbox.subscribe(holdMine), () => holdOnly([]));
}

/** A write can land and lose its answer, and then only the thread shows that it was stored. */
function clearStoredItems(): void {
  for (const { conversationId, clientId } of useOutbox.getState().items) {
    const listed = useRecents.getState().get(conversationId)?.thread?.messages;
    if (listed?.some(({ id }) => id === clientId)) void outbox().remove(clientId);
  }
}

/** Keeps the threads in Mine ready to read offline, and in step with the outbox. */
export function keepThreads({ agentId }: Session): Stop {
  return stopAll(
    useRecents.subscribe(clearStoredItems),
    onStored((item) =>
      noteLanded({ ...messageFor(item, agentId), sentAt: serverNow(), deliveryState: 'sent' }),
    ),
    fetchMineAhead(),
  );
}
