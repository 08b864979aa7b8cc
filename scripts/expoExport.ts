import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { fromRoot } from './paths';

export const EXPO_CLI = fromRoot('node_modules/.bin/expo');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export` in a folder of the project. Its output shows only if it fails. */
export async function expoExport(folder: string, args: string[]): Promise<void> {
  await promisify(execFile)(EXPO_CLI, ['export', ...args], {
    cwd: fromRoot(folder),
    env: { ...process.env, ...EXPO_ENV, CI: '1', NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
}
