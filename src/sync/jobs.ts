import pTimeout from 'p-timeout';
import { currentSession, type Session } from './session';
import type { Kind } from './storage';

/** A stop that returns a promise gets a moment to finish while the account is still signed in. */
type Job = (session: Session) => () => unknown;
type Cleared = Exclude<Kind, 'preference'>;

const STOP_TIMEOUT_MS = 4000;

const jobs = new Set<Job>();
const clearers: Record<Cleared, (() => unknown)[]> = { copy: [], unsent: [] };
let running: (() => unknown)[] | undefined;

/** Runs a job from each sign-in, or start on a saved session, until that session ends. */
export function whileSignedIn(job: Job): void {
  jobs.add(job);
  running?.push(job(currentSession()));
}

/** For what a feature keeps outside the app's storage. Unsent work outlives an expired sign-in. */
export function onSignOut(kind: Cleared, clear: () => unknown): void {
  clearers[kind].push(clear);
}

/** One that fails must not keep the others from running. */
function runAll(steps: (() => unknown)[]): Promise<unknown> {
  return Promise.allSettled(steps.map(async (step) => step()));
}

export function startJobs(): void {
  running = [...jobs].map((job) => job(currentSession()));
}

export async function stopJobs(): Promise<void> {
  const stops = running ?? [];
  running = undefined;
  await pTimeout(runAll(stops.reverse()), { milliseconds: STOP_TIMEOUT_MS, message: false });
}

export async function clearFeatureData(kind: Cleared): Promise<void> {
  await runAll(clearers[kind]);
}
