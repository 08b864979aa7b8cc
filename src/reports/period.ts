import moment from 'moment';

export const PERIOD_LENGTHS = [1, 7, 30, 90] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

const DAY = 'YYYY-MM-DD';

/** Whole days of the workspace's calendar, both ends included, each as 2026-03-02. */
export interface Period {
  first: string;
  last: string;
  length: PeriodLength;
}

export function todayIn(timeZone: string, now: Date): string {
  return moment.utc(now.toLocaleDateString('en-US', { timeZone }), 'M/D/YYYY').format(DAY);
}

export function addDays(day: string, days: number): string {
  return moment.utc(day, DAY).add(days, 'days').format(DAY);
}

/** Reads a period from an address. What is missing or wrong gives the week up to today. */
export function periodOf(params: { days?: string; until?: string }, today: string): Period {
  const { days, until = today } = params;
  const length = PERIOD_LENGTHS.find((option) => String(option) === days) ?? 7;
  const last = moment.utc(until, DAY, true).isValid() && until < today ? until : today;
  return { first: addDays(last, 1 - length), last, length };
}

export function daysOf({ first, length }: Period): string[] {
  return Array.from({ length }, (_, index) => addDays(first, index));
}
