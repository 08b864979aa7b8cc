import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseStored, type Schema } from './schema';
import { keyOf } from './storage';

interface Preference<Value> {
  read: () => Promise<Value | undefined>;
  save: (value: Value) => Promise<void>;
}

/** Belongs to the device and outlives a sign-out. Failing to store one never stops the app. */
export function definePreference<Value>(
  name: string,
  version: number,
  schema: Schema<Value>,
): Preference<Value> {
  const key = keyOf('preference', name, version);
  return {
    read: async () => parseStored(schema, await AsyncStorage.getItem(key).catch(() => null)),
    save: (value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined),
  };
}
