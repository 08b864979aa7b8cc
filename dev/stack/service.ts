import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { CommandError } from '../../scripts/command';
import { fromWork } from '../../scripts/paths';

export type Stop = () => Promise<void>;

interface Service {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  isReady: (log: string) => boolean;
}

const START_LIMIT_MS = 180_000;

export function logFile(name: string): string {
  return fromWork('logs', `${name}.log`);
}

/** Starts a long-running program with its output in a log file, and waits until it is ready. */
export async function startService(service: Service): Promise<Stop> {
  const log = logFile(service.name);
  mkdirSync(path.dirname(log), { recursive: true });
  const output = openSync(log, 'w');
  const child = spawn(service.command, service.args, {
    cwd: service.cwd,
    env: { ...process.env, FORCE_COLOR: '0', NO_COLOR: '1', ...service.env },
    stdio: ['ignore', output, output],
  });
  closeSync(output);
  const exited = once(child, 'exit');

  // The child may have had the terminal's SIGINT or a SIGTERM already. On a repeated signal the
  // Firebase CLI abandons its clean shutdown and leaves Java running, so send another kind, once.
  const hangUp = (): void => {
    if (!child.killed) child.kill('SIGHUP');
  };
  process.once('exit', hangUp);
  const stop = async (): Promise<void> => {
    hangUp();
    await exited;
    process.off('exit', hangUp);
  };

  const deadline = performance.now() + START_LIMIT_MS;
  while (!service.isReady(readFileSync(log, 'utf8'))) {
    if (child.exitCode !== null || child.signalCode !== null || performance.now() > deadline) {
      await stop();
      const lastLines = readFileSync(log, 'utf8').trim().split('\n').slice(-8).join('\n');
      throw new CommandError(`${lastLines}\nCould not start ${service.name}. See ${log}`);
    }
    await delay(100);
  }
  child.once('exit', () => child.killed || console.error(`${service.name} stopped. See ${log}`));
  return stop;
}

/** Waits for things that start side by side. If one fails, the others are stopped. */
export async function startTogether(starting: Promise<Stop>[]): Promise<Stop> {
  const results = await Promise.allSettled(starting);
  const stopAll = async (): Promise<void> => {
    const started = results.filter((result) => result.status === 'fulfilled');
    await Promise.all(started.map(({ value: stop }) => stop()));
  };
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return stopAll;
  await stopAll();
  throw failure.reason;
}
