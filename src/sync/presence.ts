import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Presence } from '../../domain/agent';
import { MINUTE_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { correctClock } from './clock';
import { useConnection } from './connection';
import { readRecord } from './read';
import { firebase } from './services';
import type { Session } from './session';
import { stopAll, type Stop } from './signal';

/** Tells the server once a minute that the app is in front, and sets the clock by its stamp. */
export function keepPresence({ workspaceId, agentId }: Session): Stop {
  const path = paths.presence(workspaceId, agentId);
  let resting: ReturnType<typeof setTimeout> | undefined;
  let clockIsSet = false;

  async function announce(): Promise<void> {
    const sentAt = Date.now();
    await setDoc(doc(firebase().db, path), { seenAt: serverTimestamp() });
    if (clockIsSet) return;
    const storedAt = Date.now();
    const presence = await readRecord(Presence, path);
    clockIsSet = presence !== null && correctClock(presence.seenAt, sentAt, storedAt);
  }

  function announceIfDue(): void {
    const { foreground, online } = useConnection.getState();
    // The device's clock can be changed only while the app is not in front.
    if (!foreground) clockIsSet = false;
    if (resting || !foreground || !online) return;

    resting = setTimeout(() => {
      resting = undefined;
      announceIfDue();
    }, MINUTE_MS);
    // A missed minute is made good by the next.
    announce().catch(() => undefined);
  }

  announceIfDue();
  return stopAll(useConnection.subscribe(announceIfDue), () => clearTimeout(resting));
}
