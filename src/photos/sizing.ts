import { LIMITS } from '../../domain/limits';
import type { ImageSize } from '../../domain/message';

export interface Encoding {
  format: 'jpeg' | 'png';
  longEdge: number;
}

const MAY_BE_TRANSPARENT = /png|gif|webp|avif|svg/;
/** At four bytes a pixel, a square of this side fits the size limit even if nothing compresses. */
const SAFE_PNG_EDGE = 1100;

/** What to try, best first. JPEG would turn a transparent background black. */
export function encodingsFor(mimeType = ''): Encoding[] {
  const longEdge = LIMITS.imageLongEdge;
  return MAY_BE_TRANSPARENT.test(mimeType)
    ? [
        { format: 'png', longEdge },
        { format: 'png', longEdge: SAFE_PNG_EDGE },
      ]
    : [{ format: 'jpeg', longEdge }];
}

/** The size that fits a box in the same shape. It never enlarges, and no side reaches zero. */
export function fitWithin({ width, height }: ImageSize, box: ImageSize): ImageSize {
  const scale = Math.min(1, box.width / width, box.height / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

const LARGEST_BUBBLE = { width: 232, height: 280 };
const SMALLEST_BUBBLE_SIDE = 96;
const UNKNOWN_SIZE = { width: 200, height: 150 };

export function bubbleSize(size: ImageSize | null): ImageSize {
  const { width, height } = fitWithin(size ?? UNKNOWN_SIZE, LARGEST_BUBBLE);
  return {
    width: Math.max(SMALLEST_BUBBLE_SIDE, width),
    height: Math.max(SMALLEST_BUBBLE_SIDE, height),
  };
}
