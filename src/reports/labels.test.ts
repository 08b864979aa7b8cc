import { describe, expect, it } from 'vitest';
import { durationLabel, periodLabel } from './labels';
import { periodOf } from './period';

describe('report labels', () => {
  it.each([
    [null, '–'],
    [0, '0s'],
    [45, '45s'],
    [60, '1m'],
    [90, '1m 30s'],
    [3600, '1h'],
    [5100, '1h 25m'],
  ])('words %s seconds as %s', (seconds, label) => {
    expect(durationLabel(seconds)).toBe(label);
  });

  it('names a period, with its year unless it is this one', () => {
    const today = '2026-03-02';
    expect(periodLabel(periodOf({ days: '1' }, today), today)).toBe('Mon 2 Mar');
    expect(periodLabel(periodOf({ until: '2025-12-07' }, today), today)).toBe('1 Dec – 7 Dec 2025');
  });
});
