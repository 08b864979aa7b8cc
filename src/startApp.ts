import type { Services } from './sync';
import { startSync } from './sync/startSync';

/** Starts everything that runs outside the screens. */
export function startApp({ firebase }: Services): void {
  startSync(firebase);
}
