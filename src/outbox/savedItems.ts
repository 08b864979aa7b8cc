import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { byPosition, type NewItem, type OutboxItem } from './item';

/** One account's items, a key each. Other browser tabs may change it at any time. */
export interface OutboxStorage {
  readAll(): Promise<Map<string, OutboxItem>>;
  save(clientId: string, item: OutboxItem): Promise<void>;
  remove(clientId: string): Promise<void>;
}

export interface OutboxState {
  /** Everything unsent, oldest first. */
  items: readonly OutboxItem[];
}

type Progress = Pick<OutboxItem, 'attempts' | 'lastError'>;

export interface SavedItems {
  store: StoreApi<OutboxState>;
  /** The items that are safely in storage. */
  read(): Promise<OutboxItem[]>;
  /** Shows the items at once, and saves all of them or none. */
  add(items: readonly NewItem[]): Promise<void>;
  update(progressOf: (item: OutboxItem) => Progress | null): Promise<OutboxItem[]>;
  remove(clientId: string): Promise<void>;
}

function revisionOf({ clientId, attempts, lastError }: OutboxItem): string {
  return `${clientId} ${attempts} ${lastError}`;
}

/** Keeps the store in step with storage. Each step reads first, so it undoes no other tab's work. */
export function createSavedItems(storage: OutboxStorage): SavedItems {
  const store = createStore<OutboxState>(() => ({ items: [] }));
  // Keyed by the revision in storage, so an item that has not changed keeps its identity.
  let saved = new Map<string, OutboxItem>();
  let saving: OutboxItem[] = [];
  let lastStep: Promise<unknown> = Promise.resolve();

  const inOrder = (): OutboxItem[] => [...saved.values()].sort(byPosition);

  async function reload(): Promise<void> {
    const stored = [...(await storage.readAll()).values()];
    saved = new Map(stored.map((item) => [revisionOf(item), saved.get(revisionOf(item)) ?? item]));
  }

  function step(work?: () => Promise<void>, added: OutboxItem[] = []): Promise<OutboxItem[]> {
    const done = lastStep
      .then(reload)
      .then(work)
      .then(inOrder)
      .finally(() => {
        saving = saving.filter((item) => !added.includes(item));
        const items = [...inOrder(), ...saving];
        if (!shallow(store.getState().items, items)) store.setState({ items });
      });
    lastStep = done.catch(() => undefined);
    return done;
  }

  async function write(item: OutboxItem): Promise<string> {
    await storage.save(item.clientId, item);
    return revisionOf(item);
  }

  async function erase(clientId: string): Promise<void> {
    await storage.remove(clientId);
    saved = new Map([...saved].filter(([, item]) => item.clientId !== clientId));
  }

  async function append(items: OutboxItem[]): Promise<void> {
    try {
      for (const item of items) {
        const placed = { ...item, position: (inOrder().at(-1)?.position ?? 0) + 1 };
        saved.set(await write(placed), placed);
      }
    } catch (error) {
      for (const { clientId } of items) await erase(clientId);
      throw error;
    }
  }

  return {
    store,
    read: () => step(),
    async add(items) {
      const added = items.map((item): OutboxItem => ({
        ...item,
        position: 0,
        attempts: 0,
        lastError: null,
      }));
      const done = step(() => append(added), added);
      saving = [...saving, ...added];
      store.setState((state) => ({ items: [...state.items, ...added] }));
      await done;
    },
    update: (progressOf) =>
      step(async () => {
        for (const [revision, item] of [...saved]) {
          const progress = progressOf(item);
          if (!progress) continue;
          const next = { ...item, ...progress };
          saved.delete(revision);
          // On a full device the count goes on in memory, and the reply stays as it was saved.
          saved.set(await write(next).catch(() => revision), next);
        }
      }),
    async remove(clientId) {
      await step(() => erase(clientId));
    },
  };
}
