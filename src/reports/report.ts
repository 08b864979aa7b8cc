import { meanOf, percentileOf, totalOf } from '../../domain/counts';
import { CHANNELS, type Channel } from '../../domain/fields';
import {
  emptyTally,
  sumTallies,
  type Breakdown,
  type DaySummary,
  type Outcome,
  type Tally,
} from '../../domain/report';
import type { Tag } from '../../domain/workspace';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const SCORES = [5, 4, 3, 2, 1];

/** One agent, one channel, or with neither the whole workspace. */
export interface Scope {
  channel?: Channel;
  agentId?: string;
}

/** A part of the scope that has its own colour in the charts: a channel, or null for an agent. */
export interface Part {
  channel: Channel | null;
  total: Tally;
  byDay: Tally[];
}

export interface Report {
  days: string[];
  total: Tally;
  byDay: Tally[];
  parts: Part[];
  /** Busiest first. Empty unless the scope is the whole workspace. */
  agents: { agentId: string; total: Tally }[];
}

/** Durations are in seconds. Null means that there was nothing to measure. */
export interface Figures extends Record<Outcome, number> {
  conversations: number;
  medianWait: number | null;
  slowWait: number | null;
  medianResponse: number | null;
  slowResponse: number | null;
  ratings: number;
  rating: number | null;
}

export function figuresOf({ hours, waits, responses, ratings, outcomes }: Tally): Figures {
  return {
    conversations: totalOf(hours),
    returned: outcomes.returned ?? 0,
    closed: outcomes.closed ?? 0,
    medianWait: percentileOf(waits, 50),
    slowWait: percentileOf(waits, 90),
    medianResponse: percentileOf(responses, 50),
    slowResponse: percentileOf(responses, 90),
    transfers: outcomes.transfers ?? 0,
    failedReplies: outcomes.failedReplies ?? 0,
    repliesOwed: outcomes.repliesOwed ?? 0,
    ratings: totalOf(ratings),
    rating: meanOf(ratings),
  };
}

/** Most used first. A tag that has been deleted has no name, and is left out. */
export function tagCounts({ tags: counts }: Tally, tags: Tag[]): (Tag & { count: number })[] {
  return tags
    .map((tag) => ({ ...tag, count: counts[tag.id] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

function hasCounts({ total }: { total: Tally }): boolean {
  return Object.values(total).some((counts) => totalOf(counts) > 0);
}

function agentTotals(days: Breakdown[]): Report['agents'] {
  return [...new Set(days.flatMap(({ agents }) => Object.keys(agents)))]
    .map((agentId) => ({
      agentId,
      total: sumTallies(days.flatMap(({ agents }) => agents[agentId] ?? [])),
    }))
    .filter(hasCounts)
    .sort((a, b) => totalOf(b.total.hours) - totalOf(a.total.hours));
}

export function buildReport(days: string[], summaries: DaySummary[], scope: Scope = {}): Report {
  const stored = new Map(summaries.map(({ id, figures }) => [id, figures]));
  const daily = days.map((day) => stored.get(day) ?? { channels: {}, agents: {} });

  const partOf = (channel: Channel | null, pick: (day: Breakdown) => Tally | undefined): Part => {
    const byDay = daily.map((day) => pick(day) ?? emptyTally());
    return { channel, byDay, total: sumTallies(byDay) };
  };
  const { agentId, channel: only } = scope;
  const candidates = agentId
    ? [partOf(null, (day) => day.agents[agentId])]
    : (only ? [only] : CHANNELS).map((channel) => partOf(channel, (day) => day.channels[channel]));
  const parts = candidates.filter(hasCounts);

  return {
    days,
    parts,
    total: sumTallies(parts.map(({ total }) => total)),
    byDay: days.map((_, index) => sumTallies(parts.flatMap(({ byDay }) => byDay[index] ?? []))),
    agents: agentId || only ? [] : agentTotals(daily),
  };
}
