import type { StoreApi } from 'zustand/vanilla';
import {
  attemptTimeoutMs,
  backoffMs,
  isPending,
  nextToSend,
  type NewItem,
  type OutboxItem,
  type Rejection,
  type SendError,
} from './item';
import { createSavedItems, type OutboxState, type OutboxStorage } from './savedItems';

/** One attempt, safe to repeat. It throws on a passing fault, and writes nothing once aborted. */
export type Sender = (item: OutboxItem, signal: AbortSignal) => Promise<'stored' | Rejection>;

export interface OutboxPorts {
  storage: OutboxStorage;
  send: Sender;
  hasNetwork(): boolean;
  /** Runs `task` after `ms`, and returns a way to cancel it. */
  schedule(ms: number, task: () => void): () => void;
  /** Called just before a stored item leaves the outbox. */
  onStored?(item: OutboxItem): void;
}

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Resolves once the items are saved. If it rejects, none of them is kept. */
  enqueue(items: readonly NewItem[]): Promise<void>;
  retry(clientId: string): Promise<void>;
  /** Drops an item that the agent discards, or that has turned out to be stored. */
  remove(clientId: string): Promise<void>;
  /** Reads what an earlier run or another tab has saved. */
  load(): Promise<void>;
  /** Starts sending, and cuts any backoff short. Nothing is sent before the first call. */
  resume(): Promise<void>;
  stop(): void;
}

const FRESH = { attempts: 0, lastError: null };
const STORAGE_PAUSE_MS = 5000;

/** Sends each conversation's items one at a time, oldest first; conversations don't wait for each other. */
export function createOutbox(ports: OutboxPorts): Outbox {
  const saved = createSavedItems(ports.storage);
  const draining = new Set<string>();
  const sleepers = new Set<() => void>();
  const inFlight = new Map<string, AbortController>();
  let phase: 'paused' | 'running' | 'stopped' = 'paused';

  function sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const cancel = ports.schedule(ms, wake);
      sleepers.add(wake);
      function wake(): void {
        cancel();
        sleepers.delete(wake);
        resolve();
      }
    });
  }

  async function attempt(item: OutboxItem): Promise<'stored' | SendError> {
    const hadNetwork = ports.hasNetwork();
    const controller = new AbortController();
    const cancelTimeout = ports.schedule(attemptTimeoutMs(item), () => controller.abort());
    inFlight.set(item.clientId, controller);
    try {
      return await new Promise((resolve, reject) => {
        controller.signal.addEventListener('abort', reject);
        ports.send(item, controller.signal).then(resolve, reject);
      });
    } catch {
      return hadNetwork && ports.hasNetwork() ? 'unreachable' : 'offline';
    } finally {
      cancelTimeout();
      inFlight.delete(item.clientId);
    }
  }

  async function sendNext(conversationId: string): Promise<void> {
    const inLane = (item: OutboxItem): boolean => item.conversationId === conversationId;
    const items = await saved.update((item) => (inLane(item) && isRevived(item) ? FRESH : null));
    const head = nextToSend(items.filter(inLane));
    if (!head || !isRunning()) return;

    const outcome = await attempt(head);
    if (!isRunning()) return;
    if (outcome === 'stored') {
      ports.onStored?.(head);
      return saved.remove(head.clientId);
    }

    if (!saved.store.getState().items.some((item) => item.clientId === head.clientId)) return;

    // A fault counts for the items behind as well, so that they fail with it and don't overtake it.
    const isFault = outcome === 'offline' || outcome === 'unreachable';
    const isWaiting = (item: OutboxItem): boolean => inLane(item) && isPending(item);
    const after = await saved.update((item) =>
      (isFault ? isWaiting(item) : item.clientId === head.clientId)
        ? { attempts: item.attempts + 1, lastError: outcome }
        : null,
    );
    const next = after.find(isWaiting);
    if (isFault && next && !isRevived(next) && isRunning()) await sleep(backoffMs(next.attempts));
  }

  async function drain(conversationId: string): Promise<void> {
    const hasWork = (item: OutboxItem): boolean =>
      item.conversationId === conversationId && (isPending(item) || isRevived(item));
    draining.add(conversationId);
    while (isRunning() && saved.store.getState().items.some(hasWork)) {
      await sendNext(conversationId).catch(() => sleep(STORAGE_PAUSE_MS));
    }
    draining.delete(conversationId);
  }

  function drainAll(): void {
    for (const { conversationId } of saved.store.getState().items) {
      if (!draining.has(conversationId)) void drain(conversationId);
    }
  }

  /** Attempts made with no network don't count once it is back. */
  function isRevived(item: OutboxItem): boolean {
    return item.lastError === 'offline' && ports.hasNetwork();
  }

  function isRunning(): boolean {
    return phase === 'running';
  }

  function wakeAll(): void {
    for (const wake of [...sleepers]) wake();
  }

  saved.store.subscribe(drainAll);
  const load = (): Promise<void> => saved.read().then(drainAll);

  return {
    store: saved.store,
    enqueue: (items) => saved.add(items),
    async retry(clientId) {
      await saved.update((item) => (item.clientId === clientId ? FRESH : null));
      wakeAll();
    },
    async remove(clientId) {
      await saved.remove(clientId);
      inFlight.get(clientId)?.abort();
      wakeAll();
    },
    load,
    resume() {
      if (phase === 'paused') phase = 'running';
      wakeAll();
      return load();
    },
    stop() {
      phase = 'stopped';
      wakeAll();
      for (const controller of inFlight.values()) controller.abort();
    },
  };
}
