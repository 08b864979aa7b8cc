import moment from 'moment';
import { shortDate, shortDuration } from '../i18n';
import { weekdayName } from '../i18n/weekdays';
import type { Period } from './period';

const NOTHING = '–';

/** Two units where the second adds something: 45s, 1m 30s, 2h. */
export function durationLabel(seconds: number | null): string {
  if (seconds === null) return NOTHING;
  const rest = seconds % (seconds < 3600 ? 60 : 3600);
  const units = rest === 0 || rest === seconds ? [seconds] : [seconds - rest, rest];
  return units.map((amount) => shortDuration(amount * 1000)).join(' ');
}

export function countLabel(count: number | null): string {
  return count?.toLocaleString('en-US') ?? NOTHING;
}

export function ratingLabel(rating: number | null): string {
  return rating?.toFixed(1) ?? NOTHING;
}

export function dateLabel(day: string, today = day): string {
  return shortDate(moment(day).toDate(), moment(today).toDate());
}

export function weekdayLabel(day: string): string {
  return weekdayName(moment(day).isoWeekday() - 1, 'short');
}

export function periodLabel({ first, last }: Period, today: string): string {
  return first === last
    ? `${weekdayLabel(last)} ${dateLabel(last, today)}`
    : `${dateLabel(first)} – ${dateLabel(last, today)}`;
}

export function hourLabel(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
