import moment from 'moment';
import * as v from 'valibot';
import { Channel, Id } from '../../domain/fields';
import { paths } from '../../domain/paths';
import type { Filter, QuerySpec, Session } from '../sync';

const DAY_FORMAT = 'YYYY-MM-DD';

/** A calendar day on this device. */
export function dayOf(date: Date): string {
  return moment(date).format(DAY_FORMAT);
}

export function startOfDay(day: string): Date {
  return moment(day, DAY_FORMAT).toDate();
}

export function isDay(text: string): boolean {
  return moment(text, DAY_FORMAT, true).isBetween('1970-01-01', '3000-01-01');
}

export interface DayRange {
  from: string;
  to: string;
}

export function lastDays(days: number, now: Date): DayRange {
  return {
    from: dayOf(
      moment(now)
        .subtract(days - 1, 'days')
        .toDate(),
    ),
    to: dayOf(now),
  };
}

const Day = v.pipe(v.string(), v.check(isDay));

/** They come from the address bar, where a part that makes no sense is left out. */
export const HistoryFilters = v.object({
  from: v.fallback(v.optional(Day), undefined),
  to: v.fallback(v.optional(Day), undefined),
  channel: v.fallback(v.optional(Channel), undefined),
  agent: v.fallback(v.optional(Id), undefined),
  tag: v.fallback(v.optional(Id), undefined),
});
export type HistoryFilters = v.InferOutput<typeof HistoryFilters>;

const PAGE_SIZE = 30;

/** The first page of closed conversations, newest first. */
export function closedQuery(workspaceId: string, where: Filter[], limit = PAGE_SIZE): QuerySpec {
  return {
    path: paths.conversations(workspaceId),
    where: [['state', '==', 'closed'], ...where],
    orderBy: [['closedAt', 'desc']],
    limit,
  };
}

export function historyQuery(
  { workspaceId, agentId, isSupervisor }: Pick<Session, 'workspaceId' | 'agentId' | 'isSupervisor'>,
  { from, to, channel, agent, tag }: HistoryFilters,
): QuerySpec {
  const where: Filter[] = [
    ['agentId', '==', isSupervisor ? agent : agentId],
    ['channel', '==', channel],
    ['tagIds', 'array-contains', tag],
    ['closedAt', '>=', from && startOfDay(from)],
    ['closedAt', '<', to && moment(startOfDay(to)).add(1, 'day').toDate()],
  ];
  return closedQuery(
    workspaceId,
    where.filter(([, , value]) => value !== undefined),
  );
}
