import { randomBytes } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import * as v from 'valibot';
import { Claims } from '../../../domain/agent';
import { Id } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusals';
import { auth } from '../shared/firebase';

const LOST_RACE: unknown[] = [
  'auth/email-already-exists',
  'auth/uid-already-exists',
  'auth/user-not-found',
];

/** Only the server can choose a uid or set claims, so nobody can make their own look like this. */
function belongsToAnAgent(account: UserRecord): boolean {
  return v.is(Id, account.uid) || v.is(Claims, account.customClaims);
}

/**
 * Makes an account that only the owner of the mailbox can open, through a set-password link.
 * Anyone can register any address with Firebase, so an earlier account is replaced, never adopted.
 */
export async function openAccount(uid: string, email: string): Promise<void> {
  const [earlier] = (await auth.getUsers([{ email }])).users;
  if (earlier?.uid === uid) return;
  if (earlier && belongsToAnAgent(earlier)) throw new Refusal('emailTaken');
  try {
    if (earlier) await auth.deleteUser(earlier.uid);
    await auth.createUser({ uid, email, password: randomBytes(48).toString('base64') });
  } catch (error) {
    const lostRace = error instanceof Error && 'code' in error && LOST_RACE.includes(error.code);
    throw lostRace ? new Refusal('emailTaken') : error;
  }
}
