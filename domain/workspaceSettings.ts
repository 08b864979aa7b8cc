import * as v from 'valibot';
import { callable } from './callables';
import { LIMITS } from './limits';
import { boundedText } from './text';

export const MINUTES_A_DAY = 24 * 60;

export const SETTING_LIMITS = {
  maxConcurrentPerAgent: 100,
  handoverMinutes: 29,
  awayMessage: 500,
} as const;

function wholeNumber(least: number, most: number): v.GenericSchema<number, number> {
  return v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const MinuteOfDay = wholeNumber(0, MINUTES_A_DAY - 1);

export const WorkspaceSettings = v.object({
  name: boundedText(LIMITS.displayName),
  maxConcurrentPerAgent: wholeNumber(1, SETTING_LIMITS.maxConcurrentPerAgent),
  autoAssign: v.boolean(),
  // An idle conversation closes at 30 minutes, so a later handover would never happen.
  handoverMinutes: wholeNumber(1, SETTING_LIMITS.handoverMinutes),
  timeZone: v.pipe(v.string(), v.maxLength(64), v.check(isTimeZone, 'not an IANA time zone')),
  businessHours: v.nullable(
    v.pipe(v.array(v.nullable(v.object({ opens: MinuteOfDay, closes: MinuteOfDay }))), v.length(7)),
  ),
  awayMessage: v.nullable(boundedText(SETTING_LIMITS.awayMessage)),
});
export type WorkspaceSettings = v.InferOutput<typeof WorkspaceSettings>;

/** Changes the settings that are given. */
export const updateWorkspace = callable('updateWorkspace', v.partial(WorkspaceSettings))<null>();
