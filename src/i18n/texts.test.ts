import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { bestLanguage, i18n, type Language } from './language';

const SOURCE = join(__dirname, '..');

const textFiles = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => join(SOURCE, file))
  .filter((file) => readFileSync(file, 'utf8').includes('= defineTexts('));

function flatten(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const textsIn = (language: Language) => flatten(i18n.getDataByLanguage(language) ?? {});

const blanksByKey = (language: Language) =>
  Object.fromEntries(
    textsIn(language)
      // English may spell a count of one as "a".
      .map(([key, text]) => [key, key.endsWith('_one') ? `${text}{{count}}` : text] as const)
      .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );

beforeAll(() => Promise.all(textFiles.map((file) => import(file))));

test('each file of texts has a namespace of its own', () => {
  expect(Object.keys(i18n.getDataByLanguage('en') ?? {})).toHaveLength(textFiles.length);
});

test('both languages have the same keys, with the same blanks to fill', () => {
  expect(blanksByKey('zh')).toEqual(blanksByKey('en'));
  expect(blanksByKey('zh')).toHaveProperty(['common.cancel']);
});

test('no English sentence is left among the Chinese texts', () => {
  const english = textsIn('zh').filter(
    ([, text]) => /[a-z] [a-z]+ [a-z]/.test(text) && !/\p{Script=Han}/u.test(text),
  );
  expect(english).toEqual([]);
});

test('the app speaks the first of the device’s languages that it knows, or else English', () => {
  expect(bestLanguage(['ja', 'zh', 'en'])).toBe('zh');
  expect(bestLanguage(['en', 'zh'])).toBe('en');
  expect(bestLanguage(['fr', null])).toBe('en');
});
