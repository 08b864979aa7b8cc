import pTimeout from 'p-timeout';
import { reconnect } from './connection';
import { onServerAnswer } from './listen';
import type { Stop } from './signal';

const REFRESH_TIMEOUT_MS = 5000;

/** For pull to refresh: reconnects, and resolves when the server answers or stays silent. */
export async function refresh(): Promise<void> {
  let stop: Stop | undefined;
  const answered = new Promise((resolve) => (stop = onServerAnswer(resolve)));
  reconnect();
  await pTimeout(answered, { milliseconds: REFRESH_TIMEOUT_MS, message: false });
  stop?.();
}
