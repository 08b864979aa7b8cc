import { CommandError } from '../../scripts/command';
import { EXPO_CLI, EXPO_ENV } from '../../scripts/expoExport';
import { fromRoot } from '../../scripts/paths';
import { local } from './local';
import { logFile, startService, type Stop } from './service';

const NAME = 'dev-app';

/** Metro bundles at the first request, so asking now spares the first visitor the wait. */
async function bundles(): Promise<boolean> {
  const page = await (await fetch(local.appUrl)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!script) return false;
  const bundle = await fetch(new URL(script, local.appUrl));
  await bundle.arrayBuffer();
  return bundle.ok;
}

/** Serves the dev entry to browsers and dev clients, on the local network too if asked. */
export async function startMetro(lan: boolean): Promise<Stop> {
  const port = String(local.port('app'));
  const stop = await startService({
    name: NAME,
    command: EXPO_CLI,
    args: ['start', '--web', '--dev-client', '--port', port, lan ? '--lan' : '--localhost'],
    cwd: fromRoot('dev'),
    env: {
      ...EXPO_ENV,
      BROWSER: 'none',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Expo would write a tsconfig.json here, which would hide the project's own from the tools.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    isReady: (log) => log.includes('Waiting on'),
  });
  if (await bundles()) return stop;
  await stop();
  throw new CommandError(`The app does not build. See ${logFile(NAME)}`);
}
