import type { RecordedPush } from '../../dev/push/relay';
import { functionsSettings } from '../../dev/stack/local';

const relay = functionsSettings.PUSH_RELAY_URL;

/** What the relay stand-in has been sent for one workspace, oldest first. */
export async function listPushes(workspaceId: string): Promise<RecordedPush[]> {
  return (await fetch(`${relay}?workspaceId=${workspaceId}`)).json();
}

/** The `pushClientId` of every device that has registered and not unregistered. */
export async function listPushDevices(): Promise<string[]> {
  return (await fetch(`${relay}/devices`)).json();
}

/** If the app is closed, it hears of the tap when it next starts. */
export async function tapPush({ id }: RecordedPush) {
  const response = await fetch(`${relay}/${encodeURIComponent(id)}/tap`, { method: 'POST' });
  if (!response.ok) throw new Error('This push is on no device');
}
