import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../domain/limits';
import { bubbleSize, encodingsFor, fitWithin } from './sizing';

const side = fc.integer({ min: 1, max: 30_000 });
const Size = fc.record({ width: side, height: side });

test('a photo shrinks to the long edge in its own shape, and is never enlarged', () => {
  const property = fc.property(Size, (size) => {
    const { width, height } = fitWithin(size, { width: 1600, height: 1600 });
    const longEdge = Math.max(size.width, size.height);
    expect(Math.max(width, height)).toBe(Math.min(1600, longEdge));
    expect(Math.min(width, height)).toBeGreaterThan(0);
    expect(Math.abs(width * size.height - height * size.width)).toBeLessThanOrEqual(longEdge);
  });
  fc.assert(property, { seed: 7 });
});

test('a bubble fits the narrowest phone and is large enough to tap, whatever the photo', () => {
  const property = fc.property(fc.option(Size), (size) => {
    const { width, height } = bubbleSize(size);
    expect(width).toBeLessThanOrEqual(288);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });
  fc.assert(property, { seed: 7 });
});

test('HEIC becomes JPEG, and a PNG stays one down to a size that must fit', () => {
  expect(encodingsFor('image/heic')).toEqual([{ format: 'jpeg', longEdge: 1600 }]);
  const tries = encodingsFor('image/png');
  expect(tries.map(({ format }) => format)).toEqual(['png', 'png']);
  expect(tries.at(-1)!.longEdge ** 2 * 4).toBeLessThan(LIMITS.imageBytes);
});
