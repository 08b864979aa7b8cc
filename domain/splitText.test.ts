import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitText } from './splitText';
import { countCharacters } from './text';

const bytes = (text: string) => new TextEncoder().encode(text).length;
const withoutSpace = (text: string) => text.replace(/\s/g, '');

describe('splitText', () => {
  it('leaves a text at the limit whole, counting an emoji once', () => {
    expect(splitText('😀'.repeat(10), 10)).toEqual(['😀'.repeat(10)]);
  });

  it('ends a part at a paragraph, then a sentence, then a word', () => {
    expect(splitText('First paragraph\n\nNo. Yes', 22)).toEqual(['First paragraph', 'No. Yes']);
    expect(splitText('It ships today. So be it', 21)).toEqual(['It ships today.', 'So be it']);
    expect(splitText('one two three four', 15)).toEqual(['one two three', 'four']);
  });

  it('ends a Chinese part at its full stop when measured in bytes', () => {
    expect(splitText('订单已经发出了。请您注意查收', 30, bytes)).toEqual([
      '订单已经发出了。',
      '请您注意查收',
    ]);
  });

  it('does not waste a part on an early break', () => {
    expect(splitText(`Hi. ${'x'.repeat(16)}`, 10)).toHaveLength(2);
  });

  it('keeps a joined emoji in one part', () => {
    expect(splitText('abcd👨‍👩‍👧', 6)).toEqual(['abcd', '👨‍👩‍👧']);
  });

  it('loses nothing and keeps every part within the limit', () => {
    const texts = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 200 }), fc.lorem());
    const measures = fc.constantFrom(bytes, countCharacters);
    fc.assert(
      fc.property(texts, fc.integer({ min: 4, max: 40 }), measures, (text, most, measure) => {
        const parts = splitText(text, most, measure);
        expect(withoutSpace(parts.join(''))).toBe(withoutSpace(text));
        for (const part of parts) {
          expect(measure(part)).toBeLessThanOrEqual(most);
          expect(part).toMatch(/^\S(.*\S)?$/su);
          expect(part).not.toMatch(/\p{Surrogate}/u);
        }
      }),
      { seed: 5 },
    );
  });
});
