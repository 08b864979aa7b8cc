import { useMemo } from 'react';
import { paths } from '../../domain/paths';
import { DaySummary, ReportStatus } from '../../domain/report';
import { useLiveQuery, useLiveRecord, useSession } from '../sync';
import { daysOf, type Period } from './period';
import { buildReport, type Report, type Scope } from './report';

interface LiveReport {
  report?: Report;
  failure?: { error: unknown; retry: () => void };
  /** The sweep has yet to count some events, or to count them in a new time zone. */
  incomplete: boolean;
}

/** Reads one summary for each day, however many conversations the days held. */
export function useReport(
  { first, last, length }: Period,
  { channel, agentId }: Scope,
): LiveReport {
  const { id: workspaceId, timeZone } = useSession((session) => session.workspace);
  const status = useLiveRecord(ReportStatus, paths.reportStatus(workspaceId));
  const summaries = useLiveQuery(DaySummary, {
    path: paths.reports(workspaceId),
    where: [
      ['id', '>=', first],
      ['id', '<=', last],
    ],
  });

  const stored = status.status === 'ready' ? summaries.data : undefined;
  const edition = status.data?.edition;
  const report = useMemo(() => {
    const current = stored?.filter((summary) => summary.edition === edition);
    return current && buildReport(daysOf({ first, last, length }), current, { channel, agentId });
  }, [stored, edition, first, last, length, channel, agentId]);

  const failed = [status, summaries].filter((live) => ['failed', 'denied'].includes(live.status));
  return {
    report,
    failure: failed[0] && {
      error: failed[0].error,
      retry: () => failed.forEach((live) => live.retry()),
    },
    incomplete: Boolean(
      status.data && (status.data.catchingUp || status.data.timeZone !== timeZone),
    ),
  };
}
