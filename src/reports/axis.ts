const MOST_STEPS = 4;

export const COUNT_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((ten) =>
  [1, 2, 5].map((digit) => digit * ten),
);

/** In seconds. */
export const DURATION_STEPS = [
  ...[1, 60].flatMap((unit) => [1, 2, 5, 10, 15, 30].map((amount) => amount * unit)),
  ...[1, 2, 3, 6, 12, 24].map((hours) => hours * 3600),
];

/** Round values from zero to at least `highest`, in at most four even steps. */
export function axisTicks(highest: number, steps: number[]): number[] {
  const largest = Math.max(...steps);
  const step =
    steps.find((candidate) => candidate * MOST_STEPS >= highest) ??
    Math.ceil(highest / MOST_STEPS / largest) * largest;
  const count = Math.max(1, Math.ceil(highest / step));
  return Array.from({ length: count + 1 }, (_, index) => index * step);
}

/** Labels every nth column, with n the first of `rhythms` that leaves each label room. */
export function labelRhythm(columnWidth: number, labelWidth: number, rhythms: number[]): number {
  return rhythms.find((every) => every * columnWidth >= labelWidth) ?? Math.max(...rhythms);
}
