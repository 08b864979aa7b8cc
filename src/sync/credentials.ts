import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type AuthError,
} from 'firebase/auth';
import { Refusal } from '../../domain/refusals';
import { currentLanguage } from '../i18n/language';
import { firebase } from './services';
import { Unreachable } from './unreachable';

type Reason = 'wrongPassword' | 'weakPassword' | 'tooManyAttempts' | 'invalidEmail';

const REASONS: Record<string, Reason> = {
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/invalid-email': 'invalidEmail',
};

const EMAIL_LANGUAGES = { en: 'en', zh: 'zh-CN' };

/** The sign-in service understood the request and turned it down. */
export class AuthFailure extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.reason = reason;
  }
}

function explain(cause: AuthError): never {
  if (cause.code === 'auth/user-disabled') throw new Refusal('notActive');
  const reason = REASONS[cause.code];
  throw reason ? new AuthFailure(reason) : new Unreachable({ cause });
}

export async function checkPassword(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(firebase().auth, email, password).catch(explain);
}

/** Succeeds for an unknown address too, so that nobody learns who has an account. */
export async function sendPasswordEmail(email: string): Promise<void> {
  const { auth } = firebase();
  auth.languageCode = EMAIL_LANGUAGES[currentLanguage()];
  await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
    if (error.code !== 'auth/user-not-found') explain(error);
  });
}

export async function changePassword(current: string, next: string): Promise<void> {
  const user = firebase().auth.currentUser;
  if (!user?.email) throw new Refusal('notActive');
  const credential = EmailAuthProvider.credential(user.email, current);
  await reauthenticateWithCredential(user, credential).catch(explain);
  await updatePassword(user, next).catch(explain);
}
