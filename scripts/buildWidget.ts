import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const SOURCE = path.resolve(__dirname, '../widget');

async function bundle(entry: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(SOURCE, entry)],
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: ['chrome111', 'firefox121', 'safari16.4'],
    ...options,
    write: false,
  });
  return outputFiles.map(({ text }) => text.trim()).join('');
}

/** A shadow root takes its styles as text, so each script carries its own as `STYLES`. */
async function stylesOf(sheet: string): Promise<string> {
  return JSON.stringify(await bundle(sheet));
}

/** Writes the loader and the panel where the Functions bundle in `libDir` serves them from. */
export async function buildWidget(libDir: string): Promise<void> {
  const panel = await bundle('mount.tsx', {
    format: 'esm',
    define: { STYLES: await stylesOf('panel.css') },
  });
  const version = createHash('sha256').update(panel).digest('hex').slice(0, 8);
  const loader = await bundle('loader.ts', {
    format: 'iife',
    define: { STYLES: await stylesOf('launcher.css'), PANEL_VERSION: JSON.stringify(version) },
  });
  const folder = path.join(libDir, 'widget');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'panel.js'), panel);
  await writeFile(path.join(folder, 'loader.js'), loader);
}
