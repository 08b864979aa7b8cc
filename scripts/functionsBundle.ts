import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { buildWidget } from './buildWidget';
import { fromRoot } from './paths';

/** A deploy uploads one folder, so domain/ is bundled in and only packages stay outside. */
export async function buildFunctions(libDir: string, overrides: BuildOptions = {}): Promise<void> {
  await buildWidget(libDir);
  await build({
    entryPoints: [fromRoot('functions/src/index.ts')],
    outfile: path.join(libDir, 'index.js'),
    absWorkingDir: fromRoot(),
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    logLevel: 'warning',
    ...overrides,
  });
}
