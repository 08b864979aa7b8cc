import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { PushGateway } from '../push/PushGateway';

export interface FirebaseServices {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** Where the functions are served, with no trailing slash. */
  functionsUrl: string;
}

/** What an entry point hands to the app. */
export interface Services {
  firebase: FirebaseServices;
  push?: PushGateway;
}

let provided: FirebaseServices | undefined;

export function provideFirebase(services: FirebaseServices): void {
  provided = services;
}

export function firebase(): FirebaseServices {
  if (!provided) throw new Error('Firebase was used before the app started');
  return provided;
}
