import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { fromRoot } from './paths';

/** A deploy uploads one folder, so domain/ is bundled in and only packages stay outside. */
export function functionsBundle(libDir: string): BuildOptions {
  return {
    entryPoints: [fromRoot('functions/src/index.ts')],
    outfile: path.join(libDir, 'index.js'),
    absWorkingDir: fromRoot(),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    logLevel: 'warning',
  };
}
