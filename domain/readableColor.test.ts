import fc from 'fast-check';
import { expect, test } from 'vitest';
import { luminance, readableOn } from './readableColor';

test('white gives way to black at the grey where its contrast falls under 4.5', () => {
  expect(readableOn('#767676')).toBe('#ffffff');
  expect(readableOn('#777777')).toBe('#000000');
});

test('text has a contrast of 4.5 on any colour', () => {
  const property = fc.property(fc.nat(0xffffff), (number) => {
    const color = `#${number.toString(16).padStart(6, '0')}`;
    const both = [color, readableOn(color)].map((each) => luminance(each) + 0.05);
    expect(Math.max(...both) / Math.min(...both)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
