import * as v from 'valibot';

/** How often each key occurred. With numbers for keys it is a histogram. */
export const Counts = v.record(v.string(), v.number());
export type Counts = v.InferOutput<typeof Counts>;

export function addCount(counts: Counts, key: string | number, amount = 1): void {
  counts[key] = (counts[key] ?? 0) + amount;
}

export function totalOf(counts: Counts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** In seconds: below each limit, durations are rounded to its step. */
const STEPS = [
  { below: 30, step: 1 },
  { below: 60, step: 2 },
  { below: 180, step: 5 },
  { below: 300, step: 15 },
  { below: 600, step: 30 },
  { below: 1200, step: 60 },
  { below: 3600, step: 120 },
  { below: 10_800, step: 300 },
  { below: 36_000, step: 900 },
];
const COARSEST_STEP = 3600;

/** The histogram bucket of a duration, in seconds: within half a second or 5% of it. */
export function durationBucket(durationMs: number): number {
  const seconds = durationMs / 1000;
  const step = STEPS.find(({ below }) => seconds < below)?.step ?? COARSEST_STEP;
  return Math.round(seconds / step) * step;
}

/** By nearest rank: the least value that at least `percent` of the samples do not exceed. */
export function percentileOf(histogram: Counts, percent: number): number | null {
  let remaining = Math.ceil((totalOf(histogram) * percent) / 100);
  // An object lists its whole-number keys in ascending order.
  for (const [value, count] of Object.entries(histogram)) {
    remaining -= count;
    if (remaining <= 0) return Number(value);
  }
  return null;
}

export function meanOf(histogram: Counts): number | null {
  const samples = totalOf(histogram);
  const entries = Object.entries(histogram);
  const sum = entries.reduce((soFar, [value, count]) => soFar + Number(value) * count, 0);
  return samples > 0 ? sum / samples : null;
}
