import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { fromRoot } from './paths';

export const EXPO_CLI = fromRoot('node_modules/.bin/expo');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const MAX_WORKERS = 4;

/** Runs `expo export` in `projectDirectory`. Its output shows only if it fails. */
export async function expoExport(projectDirectory: string, args: string[]): Promise<void> {
  // On two cores Metro defaults to one worker.
  const workerArgs = ['--max-workers', String(Math.min(availableParallelism(), MAX_WORKERS))];
  await promisify(execFile)(EXPO_CLI, ['export', ...workerArgs, ...args], {
    cwd: fromRoot(projectDirectory),
    env: { ...process.env, ...EXPO_ENV, CI: '1', NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
}
