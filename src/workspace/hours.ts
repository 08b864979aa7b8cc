import moment from 'moment';
import type { Workspace } from '../../domain/workspace';
import { text } from './i18n';

export type Week = NonNullable<Workspace['businessHours']>;
export type DayHours = Week[number];

export const USUAL_DAY = { opens: 9 * 60, closes: 18 * 60 };
export const USUAL_WEEK: Week = [0, 1, 2, 3, 4, 5, 6].map((day) => (day < 5 ? USUAL_DAY : null));

export function clockOf(minuteOfDay: number): string {
  return moment.utc(0).minutes(minuteOfDay).format('HH:mm');
}

export function hoursLabel(hours: DayHours): string {
  if (!hours) return text('closed');
  const { opens, closes } = hours;
  if (closes === 0) return opens === 0 ? text('allDay') : `${clockOf(opens)}–24:00`;
  const span = `${clockOf(opens)}–${clockOf(closes)}`;
  return closes > opens ? span : text('nextDay', { hours: span });
}

export interface TimeRowProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}
