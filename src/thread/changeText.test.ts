import { expect, test } from 'vitest';
import { ChangeType } from '../../domain/message';
import { setLanguage } from '../i18n';
import { changeText } from './changeText';
import { text } from './i18n';

const word = (type: ChangeType) => changeText({ type, by: 'Sam', from: 'Ana', to: 'Mei' }, text);

test.each([
  ['en', 'Sam transferred this to Mei'],
  ['zh', 'Sam 将会话转接给 Mei'],
] as const)('every change has its own sentence in %s', (language, transferred) => {
  setLanguage(language);
  const sentences = ChangeType.options.map(word);
  expect(word('transferred')).toBe(transferred);
  expect(new Set(sentences).size).toBe(ChangeType.options.length);
  expect(sentences.join()).not.toMatch(/{{|change\./);
});
