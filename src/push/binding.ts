import {
  bindPush,
  currentSession,
  onSessionChange,
  stopAll,
  unbindPush,
  useConnection,
} from '../sync';
import type { PushGateway } from './PushGateway';

const RETRY_MS = 30_000;

/**
 * An agent has one binding. A phone takes it when the app starts, and again if it falls empty,
 * but never from another phone that took it since.
 */
export function keepBound(gateway: PushGateway): () => Promise<unknown> {
  let pushClientId: string | undefined;
  let claimed = false;
  let busy = false;
  let stopped = false;

  async function bindIfDue(): Promise<void> {
    const { online, answered } = useConnection.getState();
    const due = !claimed || currentSession().agent.pushClientId === null;
    if (!due || busy || !online || !answered) return;

    busy = true;
    try {
      pushClientId = await gateway.register();
      await (stopped ? gateway.unregister() : bindPush(pushClientId));
      claimed = true;
      busy = false;
    } catch {
      setTimeout(() => {
        busy = false;
        if (!stopped) void bindIfDue();
      }, RETRY_MS);
    }
  }

  void bindIfDue();
  const stopWatching = stopAll(useConnection.subscribe(bindIfDue), onSessionChange(bindIfDue));

  return () => {
    stopped = true;
    stopWatching();
    const { online } = useConnection.getState();
    return Promise.allSettled([
      gateway.unregister(),
      online && pushClientId ? unbindPush(pushClientId) : Promise.resolve(),
    ]);
  };
}
