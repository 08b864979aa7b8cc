import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addCount, durationBucket, meanOf, percentileOf, type Counts } from './counts';

function histogramOf(durationsMs: number[]) {
  const histogram: Counts = {};
  for (const duration of durationsMs) addCount(histogram, durationBucket(duration));
  return histogram;
}

describe('histograms', () => {
  it('have no figures without samples', () => {
    expect(percentileOf({}, 50)).toBeNull();
    expect(meanOf({})).toBeNull();
  });

  it('take percentiles by nearest rank', () => {
    const histogram = histogramOf([100, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((s) => s * 1000));
    expect(percentileOf(histogram, 50)).toBe(5);
    expect(percentileOf(histogram, 90)).toBe(9);
    expect(percentileOf(histogram, 91)).toBe(100);
  });

  it('weigh the mean by count', () => {
    expect(meanOf({ 5: 3, 1: 1 })).toBe(4);
  });

  it('stay within half a second or 5% of the exact percentile', () => {
    const duration = fc.nat(850).map((power) => Math.round(10 ** (power / 100)));
    const durations = fc.array(duration, { minLength: 1, maxLength: 60 });
    fc.assert(
      fc.property(durations, fc.constantFrom(50, 90), (samples, percent) => {
        const rank = Math.ceil((samples.length * percent) / 100);
        const exact = samples.toSorted((a, b) => a - b)[rank - 1]! / 1000;
        const error = Math.abs(percentileOf(histogramOf(samples), percent)! - exact);
        expect(error).toBeLessThanOrEqual(Math.max(0.5, exact * 0.05));
      }),
      { seed: 8, numRuns: 1000 },
    );
  });
});
