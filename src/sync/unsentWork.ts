import AsyncStorage from '@react-native-async-storage/async-storage';
import { dropCopies } from './savedCopy';
import { parseStored, type Schema } from './schema';
import { keyOf, keysUnder, removeKeys } from './storage';

export interface Unsent<Value> {
  readAll: () => Promise<Map<string, Value>>;
  read: (id: string) => Promise<Value | undefined>;
  /** Rejects only if the device is still full once the saved copy has made way. */
  save: (id: string, value: Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

let owner: string | null = null;

export function setUnsentOwner(agentId: string | null): void {
  owner = agentId;
}

/** Declares work that exists nowhere else, kept a key an item for the signed-in account. */
export function defineUnsent<Value>(
  name: string,
  version: number,
  schema: Schema<Value>,
): Unsent<Value> {
  const keyFor = (...id: string[]): string => keyOf('unsent', owner ?? '', name, version, ...id);
  const read = async (id: string): Promise<Value | undefined> =>
    parseStored(schema, await AsyncStorage.getItem(keyFor(id)));

  return {
    read,
    async readAll() {
      const prefix = keyFor();
      const items = new Map<string, Value>();
      for (const key of await keysUnder(prefix)) {
        const id = key.slice(prefix.length, -1);
        const value = await read(id);
        if (value !== undefined) items.set(id, value);
      }
      return items;
    },
    async save(id, value) {
      if (!owner) return;
      const key = keyFor(id);
      const write = (): Promise<void> => AsyncStorage.setItem(key, JSON.stringify(value));
      await write().catch(() => dropCopies().then(write));
    },
    remove: (id) => AsyncStorage.removeItem(keyFor(id)),
  };
}

export async function holdsAnothersWork(agentId: string): Promise<boolean> {
  const keys = await keysUnder(keyOf('unsent'));
  return keys.some((key) => !key.startsWith(keyOf('unsent', agentId)));
}

export async function dropUnsentWork(): Promise<void> {
  await removeKeys(await keysUnder(keyOf('unsent')));
}
