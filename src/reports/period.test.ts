import { describe, expect, it } from 'vitest';
import { daysOf, periodOf, todayIn } from './period';

describe('report periods', () => {
  it('take today from the workspace, not the device', () => {
    const now = new Date('2026-03-01T17:00Z');
    expect(todayIn('Asia/Shanghai', now)).toBe('2026-03-02');
    expect(todayIn('America/Los_Angeles', now)).toBe('2026-03-01');
  });

  it('include both ends and cross a leap day', () => {
    const days = daysOf(periodOf({ days: '30', until: '2024-03-02' }, '2026-03-02'));
    expect([days[0], days.at(-1), days.length]).toEqual(['2024-02-02', '2024-03-02', 30]);
  });

  it.each([{}, { days: '9999' }, { until: '2026-02-31' }, { until: '2030-01-01' }, { until: '1' }])(
    'fall back on the last week for %o',
    (params) => {
      const week = { first: '2026-02-24', last: '2026-03-02', length: 7 };
      expect(periodOf(params, '2026-03-02')).toEqual(week);
    },
  );
});
