import './stack/environment';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '../scripts/command';
import { addressesAt, BASE_PORTS, type Addresses, type PortName } from './addresses';
import demo from './demo.json';
import { loadDemo } from './demo/load';
import { startBackend } from './stack/backend';
import { local, portOffset } from './stack/local';
import { startMetro } from './stack/metro';
import { requireEmulatorTools, requireFreePorts } from './stack/prerequisites';
import { startTogether, type Stop } from './stack/service';
import { rebuildOnChange, sweepEachMinute, withoutTriggers } from './stack/upkeep';
import { warmFunctions } from './stack/warm';

function onLocalNetwork(): Addresses {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!network) throw new CommandError('--lan needs this computer to be on a network.');
  return addressesAt(network.address, portOffset);
}

async function startDemoBackend(lan: Addresses | undefined): Promise<Stop> {
  const stop = await startBackend({ name: 'dev', listenOn: lan && '0.0.0.0' });
  const hosts = [local, addressesAt('localhost', portOffset), ...(lan ? [lan] : [])];
  await withoutTriggers(() => loadDemo(hosts.map(({ playgroundUrl }) => playgroundUrl)));
  await sweepEachMinute();
  await warmFunctions('ingest', 'enterWorkspace', 'acceptConversation');
  rebuildOnChange();
  return stop;
}

function welcome(lan: Addresses | undefined): string {
  const logins = demo.logins.map(
    ({ role, email, password }) => `  ${role.padEnd(12)}${email.padEnd(26)}${password}`,
  );
  const phone = lan && [
    `On a phone, open ${lan.appUrl} in the dev client or a browser.`,
    'Anyone on this network can read and change the demo data.',
    '',
  ];
  return [
    '',
    'Magpie is ready',
    '',
    `  App         ${local.appUrl}`,
    `  Demo shop   ${local.playgroundUrl}/shop`,
    `  Playground  ${local.playgroundUrl}`,
    '',
    `Sign in with the workspace code ${demo.workspaceCode}:`,
    ...logins,
    '',
    ...(phone ?? []),
    'Logs are in .work/logs/. Ctrl-C stops everything.',
  ].join('\n');
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const lan = values.lan ? onLocalNetwork() : undefined;
  requireEmulatorTools();
  await requireFreePorts(Object.keys(BASE_PORTS) as PortName[]);

  console.log('Starting the emulators, loading the demo and building the app…');
  const interrupted = new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
  const starting = startTogether([startDemoBackend(lan), startMetro(values.lan)]);
  const stop = await Promise.race([starting, interrupted]);
  if (!stop) return;

  console.log(welcome(lan));
  await interrupted;
  await stop();
});
