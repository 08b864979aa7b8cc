import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { boundedText, countCharacters, excerpt } from './text';

test('a limit counts an emoji once, after trimming', () => {
  expect(v.parse(boundedText(3), ' 😀退a\n')).toBe('😀退a');
  expect(() => v.parse(boundedText(3), '😀😀😀😀')).toThrow('tooLong');
  expect(() => v.parse(boundedText(3), ' \u3000\n')).toThrow('required');
});

test('an excerpt is one line within its limit, and splits no character', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 40 });
  const property = fc.property(texts, fc.integer({ min: 1, max: 20 }), (text, most) => {
    const short = excerpt(`${text}\n${text}`, most);
    expect(countCharacters(short)).toBeLessThanOrEqual(most);
    expect(short).not.toContain('\n');
    expect(short.isWellFormed()).toBe(true);
  });
  fc.assert(property, { seed: 3 });
});
