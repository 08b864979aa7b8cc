import { DateTime } from 'luxon';
import { addCount, durationBucket } from '../../../domain/counts';
import type { WorkspaceEvent } from '../../../domain/event';
import { emptyTally, type Breakdown, type Outcome, type Tally } from '../../../domain/report';

export function dayOf({ at }: WorkspaceEvent, timeZone: string): string {
  return DateTime.fromJSDate(at, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

function tallyOf(tallies: Record<string, Tally>, id: string | null): Tally[] {
  return id === null ? [] : [(tallies[id] ??= emptyTally())];
}

function count(tallies: Tally[], part: keyof Tally, key: string | number | null, amount = 1): void {
  if (key !== null) for (const tally of tallies) addCount(tally[part], key, amount);
}

function countOutcome(tallies: Tally[], outcome: Outcome): void {
  count(tallies, 'outcomes', outcome);
}

/** Adds an event to its own day's figures, so nothing that happens later changes a past day. */
export function countEvent(day: Breakdown, event: WorkspaceEvent, timeZone: string): void {
  if (event.channel === null) return;
  const channel = tallyOf(day.channels, event.channel);
  const agent = tallyOf(day.agents, event.agentId);
  const both = [...channel, ...agent];
  const { hour } = DateTime.fromJSDate(event.at, { zone: timeZone });
  const duration = event.durationMs === null ? null : durationBucket(event.durationMs);

  switch (event.type) {
    case 'opened':
      return count(channel, 'hours', hour);
    case 'assigned':
    case 'accepted':
    case 'transferred':
    case 'tookOver':
    case 'handedOver':
      count(agent, 'hours', hour);
      return event.fromAgentId === null
        ? count(both, 'waits', duration)
        : countOutcome([...channel, ...tallyOf(day.agents, event.fromAgentId)], 'transfers');
    case 'firstResponse':
      return count(both, 'responses', duration);
    case 'returned':
      return countOutcome(channel, 'returned');
    case 'closed':
    case 'autoClosed':
      return countOutcome(both, 'closed');
    case 'replyFailed':
      return countOutcome(both, 'failedReplies');
    case 'replyOwed':
      return countOutcome(both, 'repliesOwed');
    case 'rated':
      return count(both, 'ratings', event.score);
    case 'tagged':
      return count(both, 'tags', event.tagId);
    case 'untagged':
      return count(both, 'tags', event.tagId, -1);
    default:
      return;
  }
}
