import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { PushGateway } from '../../src/push/PushGateway';
import type { DeviceEvent } from './relay';

const DEVICE_KEY = 'localPushDevice';
const RETRY_MS = 1000;

/** Takes this device's pushes from the relay stand-in, as a vendor's SDK would from its service. */
export function localPushGateway(relayUrl: string): PushGateway {
  const handlers = new Set<(event: DeviceEvent) => void>();
  const unheard: DeviceEvent[] = [];
  let polling: AbortController | undefined;

  function announce(): void {
    if (handlers.size === 0) return;
    for (const event of unheard.splice(0)) handlers.forEach((handler) => handler(event));
  }

  async function poll(id: string | null): Promise<void> {
    if (polling || !id) return;
    polling = new AbortController();
    const { signal } = polling;
    while (!signal.aborted) {
      try {
        const response = await fetch(`${relayUrl}/devices/${id}/poll`, { method: 'POST', signal });
        unheard.push(...((await response.json()) as DeviceEvent[]));
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
      announce();
    }
  }

  void AsyncStorage.getItem(DEVICE_KEY).then(poll);

  return {
    async register() {
      const id = (await AsyncStorage.getItem(DEVICE_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(DEVICE_KEY, id);
      await fetch(`${relayUrl}/devices/${id}`, { method: 'PUT' });
      void poll(id);
      return id;
    },

    async unregister() {
      polling?.abort();
      polling = undefined;
      const id = await AsyncStorage.getItem(DEVICE_KEY);
      if (!id) return;
      await AsyncStorage.removeItem(DEVICE_KEY);
      // Offline the relay can't be told, and need not be: nothing asks for this id's pushes again.
      await fetch(`${relayUrl}/devices/${id}`, { method: 'DELETE' }).catch(() => undefined);
    },

    onReceive(handler) {
      handlers.add(handler);
      announce();
      return () => handlers.delete(handler);
    },
  };
}
