import './environment';
import { startBackend } from '../../dev/stack/backend';
import { startTogether } from '../../dev/stack/service';
import { warmFunctions } from '../../dev/stack/warm';
import { saveIndexUsage } from '../indexes/usage';
import { serveApp } from './serveApp';

export default async function setup() {
  const stop = await startTogether([startBackend({ name: 'e2e' }), serveApp()]);
  await warmFunctions('ingest', 'enterWorkspace');
  return () => saveIndexUsage('e2e').finally(stop);
}
