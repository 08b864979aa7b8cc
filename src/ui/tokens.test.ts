import { describe, expect, test } from 'vitest';
import { palettes, TONES, type ColorName } from './tokens';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG 2's contrast ratio. */
function contrast(first: string, second: string) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const everyPair = (inks: ColorName[], grounds: ColorName[]) =>
  inks.flatMap((ink) => grounds.map((fill) => ({ ink, fill })));

const CHANNELS: ColorName[] = ['wechat', 'qq', 'app', 'web'];

const PAIRS = [
  ...everyPair(
    ['ink', 'quiet', 'accent', 'good', 'warn', 'bad'],
    ['page', 'panel', 'raised', 'chosen'],
  ),
  ...everyPair(['ink', 'quiet', 'accent'], ['accentSoft', 'goodSoft', 'warnSoft', 'badSoft']),
  ...everyPair(CHANNELS, ['page', 'panel', 'raised']),
  ...everyPair(['onAccent'], ['accent', 'good', 'warn', 'bad', ...CHANNELS]),
  ...Object.values(TONES),
];

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  test('keeps a contrast of 4.5 for text on every surface', () => {
    expect(PAIRS.filter(({ ink, fill }) => !(contrast(colors[ink], colors[fill]) >= 4.5))).toEqual(
      [],
    );
  });
});
