import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { listen } from '../../dev/stack/listen';
import { local } from '../../dev/stack/local';
import { requireFreePorts } from '../../dev/stack/prerequisites';
import { expoExport } from '../../scripts/expoExport';
import { fromRoot, fromWork } from '../../scripts/paths';

const SOURCE_FOLDERS = ['app', 'assets', 'dev', 'domain', 'public', 'src'];
const SOURCE_FILES = ['app.config.ts', 'package-lock.json'];
const GENERATED = /dev\/(\.expo|public)\//;

function sourceFingerprint() {
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(fromRoot(folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !GENERATED.test(file))
    .concat(SOURCE_FILES.map((file) => fromRoot(file)));
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the dev entry for the web, unless the last export is current, and serves it. */
export async function serveApp() {
  await requireFreePorts(['app']);
  const root = fromWork('web');
  const stamp = path.join(root, 'fingerprint');
  const fingerprint = sourceFingerprint();
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
    await expoExport('dev', ['-p', 'web', '--output-dir', root]);
    writeFileSync(stamp, fingerprint);
  }
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return (await listen(app, local.port('app'))).stop;
}
