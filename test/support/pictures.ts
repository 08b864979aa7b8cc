import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Random pixels, so no two are alike and a PNG takes about three bytes for each. */
export function noisePicture(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}
