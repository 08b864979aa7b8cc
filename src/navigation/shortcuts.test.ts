import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHORTCUT_NAMES, shortcutFor, SHORTCUTS } from './shortcuts';

const altC = { key: 'c', code: 'KeyC', altKey: true };

test('every shortcut works while typing, whatever character the key makes on a Mac', () => {
  const found = SHORTCUT_NAMES.map((name) =>
    shortcutFor({ key: '∆', code: SHORTCUTS[name], altKey: true }, true),
  );
  expect(found).toEqual(SHORTCUT_NAMES);
});

test('nothing typed without Alt is taken from a text field', () => {
  const press = fc.record({
    key: fc.constantFrom('?', '/', 'c', 'Enter', '你'),
    code: fc.constantFrom(...Object.values(SHORTCUTS)),
    shiftKey: fc.boolean(),
    ctrlKey: fc.boolean(),
    metaKey: fc.boolean(),
  });
  fc.assert(
    fc.property(press, (typed) => shortcutFor(typed, true) === undefined),
    { seed: 7 },
  );
});

test('AltGr and an input method keep their keys', () => {
  expect(shortcutFor({ ...altC, ctrlKey: true }, true)).toBeUndefined();
  expect(shortcutFor({ ...altC, isComposing: true }, true)).toBeUndefined();
});

test('a held key walks the list but closes only one conversation', () => {
  expect(shortcutFor({ key: 'j', code: 'KeyJ', altKey: true, repeat: true }, false)).toBe('next');
  expect(shortcutFor({ ...altC, repeat: true }, false)).toBeUndefined();
});

test('a question mark asks for the list, and needs Alt only inside a field', () => {
  const questionMark = { key: '?', code: 'Slash', shiftKey: true };
  expect(shortcutFor(questionMark, false)).toBe('help');
  expect(shortcutFor({ ...questionMark, altKey: true }, true)).toBe('help');
});
