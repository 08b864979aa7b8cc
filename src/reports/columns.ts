import { dateLabel, hourLabel, weekdayLabel } from './labels';
import { HOURS } from './report';

/** The horizontal axis of a chart. */
export interface Columns {
  /** In full, for the readout and for screen readers. */
  names: string[];
  /** Short, for under the axis. */
  labels: string[];
  labelWidth: number;
  /** The label spacings that read well, in columns. */
  rhythms: number[];
}

export function dayColumns(days: string[]): Columns {
  const isWeek = days.length <= 7;
  return {
    names: days.map((day) => `${weekdayLabel(day)} ${dateLabel(day)}`),
    labels: days.map((day) => (isWeek ? weekdayLabel(day) : dateLabel(day))),
    labelWidth: isWeek ? 28 : 58,
    rhythms: [1, 2, 3, 5, 8, 10, 15, 23, 30],
  };
}

export function hourColumns(): Columns {
  return {
    names: HOURS.map((hour) => `${hourLabel(hour)}–${hourLabel(hour + 1)}`),
    labels: HOURS.map(hourLabel),
    labelWidth: 44,
    rhythms: [2, 3, 4, 6],
  };
}
