import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '../../../domain/limits';
import { HttpRefusal } from '../shared/http';
import { checkImage, PLATFORM_FORMATS } from './check';

const picture = () => sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });

test('the type comes from the content, and the size is the one that is drawn', async () => {
  const png = await picture().png().toBuffer();
  const sideways = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(checkImage(png)).toEqual({ contentType: 'image/png', width: 40, height: 30 });
  expect(checkImage(sideways)).toEqual({ contentType: 'image/jpeg', width: 30, height: 40 });
});

test.each(['gif', 'webp'] as const)('a %s is kept only from a platform', async (format) => {
  const bytes = await picture().toFormat(format).toBuffer();
  expect(() => checkImage(bytes)).toThrow('JPEG or PNG');
  expect(checkImage(bytes, PLATFORM_FORMATS).contentType).toBe(`image/${format}`);
});

test('SVG, a file cut short, and too many bytes or pixels are refused', async () => {
  const png = await picture().png().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  expect(() => checkImage(svg, PLATFORM_FORMATS)).toThrow('JPEG or PNG');
  expect(() => checkImage(png.subarray(0, 50))).toThrow('whole');
  expect(checkImage(Buffer.concat([png], LIMITS.imageBytes)).width).toBe(40);
  expect(() => checkImage(Buffer.concat([png], LIMITS.imageBytes + 1))).toThrow('5 MB');
  png.writeUInt32BE(4_000_000, 16);
  expect(() => checkImage(png)).toThrow('megapixels');
});

test('any bytes give a size or a refusal', () => {
  const starts = fc.constantFrom(
    '',
    'ffd8ffe0',
    '89504e470d0a1a0a0000000d49484452',
    '474946383961',
  );
  const property = fc.property(starts, fc.uint8Array({ maxLength: 200 }), (start, rest) => {
    const bytes = Buffer.concat([Buffer.from(start, 'hex'), rest, Buffer.from('ffd9', 'hex')]);
    try {
      checkImage(bytes, PLATFORM_FORMATS);
    } catch (error) {
      expect(error).toBeInstanceOf(HttpRefusal);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
