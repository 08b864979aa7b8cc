import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { axisTicks, COUNT_STEPS, DURATION_STEPS, labelRhythm } from './axis';

describe('chart axes', () => {
  it('step by round counts and round times', () => {
    expect(axisTicks(0, COUNT_STEPS)).toEqual([0, 1]);
    expect(axisTicks(47, COUNT_STEPS)).toEqual([0, 20, 40, 60]);
    expect(axisTicks(170, DURATION_STEPS)).toEqual([0, 60, 120, 180]);
  });

  it('reach any value in at most four steps', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(COUNT_STEPS, DURATION_STEPS), (highest, steps) => {
        const ticks = axisTicks(highest, steps);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(highest);
        expect(ticks.length).toBeLessThanOrEqual(5);
      }),
      { seed: 8 },
    );
  });

  it('thin the labels out as columns narrow', () => {
    expect([60, 30, 9, 1].map((width) => labelRhythm(width, 56, [1, 2, 7, 14]))).toEqual([
      1, 2, 7, 14,
    ]);
  });
});
