import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/callables';
import { authPersistence } from './authPersistence';
import type { FirebaseServices } from './services';

interface FirebaseConfig {
  options: FirebaseOptions;
  /** Defaults to the project's own Cloud Functions address. */
  functionsUrl?: string;
}

export function connectFirebase({
  options,
  functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
}: FirebaseConfig): FirebaseServices {
  const app = initializeApp(options);
  // The default LRU collector keeps every visited thread in memory.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
