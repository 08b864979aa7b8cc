import { watch } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '../../domain/limits';
import type * as Functions from '../../functions/src';
import { buildFunctions } from '../../scripts/functionsBundle';
import { fromRoot } from '../../scripts/paths';
import { libDirOf } from './emulators';
import { local } from './local';

const SOURCES = ['functions/src', 'domain', 'widget'];
const SETTLE_MS = 200;
const libDir = libDirOf('product');

/** The emulator reloads the Functions whenever their build changes. */
export function rebuildOnChange(): void {
  let settling: NodeJS.Timeout | undefined;
  const rebuild = (): void => {
    buildFunctions(libDir).then(
      () => console.log('Rebuilt the Functions and the widget.'),
      () => console.error('The Functions keep running their last good build.'),
    );
  };
  for (const folder of SOURCES) {
    watch(fromRoot(folder), { recursive: true }, () => {
      clearTimeout(settling);
      settling = setTimeout(rebuild, SETTLE_MS);
    });
  }
}

async function sweepNow(): Promise<void> {
  const bundle = require.resolve(path.join(libDir, 'index.js'));
  delete require.cache[bundle];
  const { sweep } = module.require(bundle) as typeof Functions;
  await sweep.run({ scheduleTime: new Date().toISOString() });
}

/** The emulator fires no schedule, so this stands in for Cloud Scheduler. */
export async function sweepEachMinute(): Promise<void> {
  await sweepNow();
  setInterval(() => void sweepNow().catch(console.error), MINUTE_MS);
}

export async function withoutTriggers(work: () => Promise<void>): Promise<void> {
  const hub = `http://${local.host}:${local.port('hub')}/functions`;
  await fetch(`${hub}/disableBackgroundTriggers`, { method: 'PUT' });
  await work();
  await fetch(`${hub}/enableBackgroundTriggers`, { method: 'PUT' });
}
