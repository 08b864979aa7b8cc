import { DateTime } from 'luxon';
import type { Workspace } from '../../../domain/workspace';

type Hours = Pick<Workspace, 'businessHours' | 'timeZone' | 'createdAt'>;

/** By the wall clock, so that opening time stays put on the day the clocks change. */
function atMinute(day: DateTime, minuteOfDay: number): Date {
  return day.set({ hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 }).toJSDate();
}

/**
 * Null while the workspace is open. Otherwise the start of the closed period, which is the same
 * for every moment in it. A day that closes at or before its opening time runs into the next.
 */
export function closedSince({ businessHours, timeZone, createdAt }: Hours, now: Date): Date | null {
  if (!businessHours) return null;
  const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');

  const closings = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((daysAgo) => {
    const day = today.minus({ days: daysAgo });
    const hours = businessHours[day.weekday - 1];
    if (!hours || atMinute(day, hours.opens) > now) return [];
    const closingDay = hours.closes > hours.opens ? day : day.plus({ days: 1 });
    return atMinute(closingDay, hours.closes).getTime();
  });
  if (closings.length === 0) return createdAt;

  const lastClosing = new Date(Math.max(...closings));
  return lastClosing > now ? null : lastClosing;
}
