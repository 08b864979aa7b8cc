import { playground } from '../playground/server';
import { startEmulators, type EmulatorOptions } from './emulators';
import { listen } from './listen';
import { local } from './local';
import { requireFreePorts } from './prerequisites';
import { startTogether, type Stop } from './service';

/** Starts the emulators, and the playground whose stand-ins the Functions call. */
export async function startBackend(options: EmulatorOptions): Promise<Stop> {
  await requireFreePorts(['playground']);
  const serving = listen(playground(), local.port('playground'), options.listenOn);
  return startTogether([startEmulators(options), serving.then(({ stop }) => stop)]);
}
