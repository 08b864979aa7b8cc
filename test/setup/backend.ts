import './environment';
import { startBackend } from '../../dev/stack/backend';
import { saveIndexUsage } from '../indexes/usage';

export default async function setup() {
  const stop = await startBackend({ name: 'backend', only: ['auth', 'firestore'] });
  return () => saveIndexUsage('backend').finally(stop);
}
