import { onAuthStateChanged, type User } from 'firebase/auth';
import * as v from 'valibot';
import { Claims } from '../../domain/agent';
import { noteConnection } from './connection';
import { checkPassword } from './credentials';
import { clearFeatureData, startJobs, stopJobs } from './jobs';
import { enter, followProfile, readProfile, savedProfile, type Profile } from './profile';
import { acceptCopies, dropCopies, flushCopies } from './savedCopy';
import { firebase } from './services';
import { currentSession, useSessionStore, type SessionEnd } from './session';
import type { Stop } from './signal';
import { dropUnsentWork, holdsAnothersWork, setUnsentOwner } from './unsentWork';

let stopFollowing: Stop | undefined;

function begin(profile: Profile): void {
  acceptCopies(true);
  setUnsentOwner(profile.agent.id);
  stopFollowing = followProfile(profile, () => void end('deactivated'));
  startJobs();
  useSessionStore.setState({ phase: 'signedIn', endedBy: undefined });
}

async function clearUnsentWork(): Promise<void> {
  await Promise.allSettled([dropUnsentWork(), clearFeatureData('unsent')]);
}

async function clearCopies(): Promise<void> {
  await Promise.all([dropCopies(), clearFeatureData('copy')]);
}

async function end(endedBy: SessionEnd): Promise<void> {
  if (!stopFollowing) return;
  stopFollowing();
  stopFollowing = undefined;
  await stopJobs();

  acceptCopies(false);
  setUnsentOwner(null);
  await clearCopies();
  // An agent whose password changed elsewhere signs in again, and finds their unsent work.
  if (endedBy !== 'expired') {
    await clearUnsentWork();
    await firebase().auth.signOut();
  }
  useSessionStore.setState({ phase: 'signedOut', agents: [], endedBy });
}

/** The saved profile is disposable: without it, the token still says whose records to read. */
async function resumeFromToken(user: User | null): Promise<void> {
  try {
    const token = await user?.getIdTokenResult();
    begin(await readProfile(v.parse(Claims, token?.claims)));
  } catch {
    await clearCopies();
    useSessionStore.setState({ phase: 'signedOut' });
  }
}

/** Opens the saved session at once: Auth makes a request before it says who is signed in. */
export async function resumeSession(): Promise<void> {
  const saved = await savedProfile.read();
  if (saved) begin(saved);

  const { auth } = firebase();
  await auth.authStateReady();
  if (!saved) await resumeFromToken(auth.currentUser);
  onAuthStateChanged(auth, (user) => {
    if (stopFollowing && user?.uid !== currentSession().agent.authSubject) void end('expired');
  });
}

export async function signIn(code: string, email: string, password: string): Promise<void> {
  await checkPassword(email, password);
  try {
    const profile = await readProfile(await enter(code));
    if (await holdsAnothersWork(profile.agent.id)) await clearUnsentWork();
    noteConnection({ answered: true });
    begin(profile);
    await flushCopies();
  } catch (error) {
    await firebase().auth.signOut();
    throw error;
  }
}

/** Clears everything that the account has stored on this device. */
export function signOut(): Promise<void> {
  return end('signedOut');
}
