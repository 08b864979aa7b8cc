import * as v from 'valibot';
import { addCount, Counts } from './counts';
import { Count } from './fields';

/** What one agent or one channel did. Tallies add up, so any range of days is a sum. */
const Tally = v.object({
  /** Conversations by the hour of the day: started on a channel, or taken by an agent. */
  hours: Counts,
  /** Histograms in seconds. */
  waits: Counts,
  responses: Counts,
  ratings: Counts,
  /** Tags put on less tags taken off, by id. */
  tags: Counts,
  /** By `Outcome`. */
  outcomes: Counts,
});
export type Tally = v.InferOutput<typeof Tally>;

export type Outcome = 'returned' | 'closed' | 'transfers' | 'failedReplies' | 'repliesOwed';

const Tallies = v.record(v.string(), Tally);

/** Each event is counted under its channel and again under its agent, if it has one. */
const Breakdown = v.object({ channels: Tallies, agents: Tallies });
export type Breakdown = v.InferOutput<typeof Breakdown>;

export const DaySummary = v.object({
  /** The date in the workspace's time zone, as 2026-03-02. */
  id: v.pipe(v.string(), v.isoDate()),
  edition: Count,
  // One string, since Firestore would index each of a map's thousands of counts.
  figures: v.pipe(v.string(), v.parseJson(), Breakdown),
});
export type DaySummary = v.InferOutput<typeof DaySummary>;

export const ReportStatus = v.object({
  /** Moves when the time zone changes. Summaries of an earlier edition no longer count. */
  edition: Count,
  timeZone: v.string(),
  /** True while events are waiting that one sweep could not get through. */
  catchingUp: v.boolean(),
});
export type ReportStatus = v.InferOutput<typeof ReportStatus>;

const PARTS = v.keyof(Tally).options;

export function emptyTally(): Tally {
  return { hours: {}, waits: {}, responses: {}, ratings: {}, tags: {}, outcomes: {} };
}

export function sumTallies(tallies: Tally[]): Tally {
  const sum = emptyTally();
  for (const tally of tallies) {
    for (const part of PARTS) {
      for (const key in tally[part]) addCount(sum[part], key, tally[part][key]);
    }
  }
  return sum;
}
