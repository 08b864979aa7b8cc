import { PROJECT_ID } from '../addresses';
import { functionsSettings, local } from './local';

// Imported before any server code, this lets it run in this process against the emulators.
Object.assign(process.env, functionsSettings, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: new URL(local.firestoreUrl).host,
  FIREBASE_AUTH_EMULATOR_HOST: new URL(local.authUrl).host,
  METADATA_SERVER_DETECTION: 'none',
});
