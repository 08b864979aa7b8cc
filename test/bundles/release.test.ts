import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import demo from '../../dev/demo.json';
import functionsPackage from '../../functions/package.json';
import { expoExport } from '../../scripts/expoExport';
import { buildFunctions } from '../../scripts/functionsBundle';
import { fromWork } from '../../scripts/paths';

const APP_DIRECTORY = fromWork('release/app');
const FUNCTIONS_DIRECTORY = fromWork('release/functions');

const TOOLING_PATH_PATTERN = /^[./]*(dev|test|bench|scripts)\/|\.test\./;
const DEMO_VALUES = [
  demo.projectId,
  demo.channels.app.secret,
  ...demo.logins.flatMap(({ email, password }) => [email, password]),
];

function readFiles(outputDirectory: string, extension: string) {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(outputDirectory, file)));
}

beforeAll(async () => {
  await buildFunctions(FUNCTIONS_DIRECTORY, { sourcemap: true });
  await expoExport('.', ['--platform', 'all', '--source-maps', '--output-dir', APP_DIRECTORY]);
});

describe.each([
  ['iOS', `${APP_DIRECTORY}/_expo/static/js/ios`, '.hbc'],
  ['Android', `${APP_DIRECTORY}/_expo/static/js/android`, '.hbc'],
  ['web', `${APP_DIRECTORY}/_expo/static/js/web`, '.js'],
  ['Functions', FUNCTIONS_DIRECTORY, '.js'],
])('the %s release', (_name, outputDirectory, extension) => {
  it('is built from no development or test file', () => {
    const ownFiles: string[] = readFiles(outputDirectory, '.map')
      .flatMap((map) => JSON.parse(String(map)).sources)
      .filter((file) => !file.includes('node_modules'));

    expect(ownFiles).toContainEqual(expect.stringMatching(/^[./]*domain\/paths\.ts$/));
    expect(ownFiles.filter((file) => TOOLING_PATH_PATTERN.test(file))).toEqual([]);
  });

  it('holds none of the demo’s credentials', () => {
    const code = Buffer.concat(readFiles(outputDirectory, extension));

    expect(code.includes('enterWorkspace')).toBe(true);
    expect(DEMO_VALUES.filter((value) => code.includes(value))).toEqual([]);
  });
});

it('lists every package that the deployed Functions load', () => {
  const bundle = readFileSync(path.join(FUNCTIONS_DIRECTORY, 'index.js'), 'utf8');
  const importedPackages = [...bundle.matchAll(/\b(?:require|import)\("((?:@[^/"]+\/)?[^/"]+)/g)]
    .map(([, name]) => String(name))
    .filter((name) => !isBuiltin(name));

  expect([...new Set(importedPackages)].sort()).toEqual(
    Object.keys(functionsPackage.dependencies).sort(),
  );
});
