import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Every stored key is one of these: a disposable copy of the server's data, an account's own
 * unsent work, or a preference of the device.
 */
export type Kind = 'copy' | 'unsent' | 'preference';

/** Ends in a slash, so a key is also the prefix of the keys under it and of no others. */
export function keyOf(kind: Kind, ...parts: (string | number)[]): string {
  return ['magpie', kind, ...parts, ''].join('/');
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
