import { CHANNELS } from '../../domain/fields';
import { useCommonText } from '../i18n';
import { useViewParams } from '../navigation';
import { useAgents, useServerNow, useSession } from '../sync';
import { addDays, periodOf, todayIn, type Period, type PeriodLength } from './period';
import type { Scope } from './report';

export interface ReportView {
  today: string;
  period: Period;
  scope: Scope;
  /** Undefined for the whole workspace. */
  scopeName?: string;
  setLength: (days: PeriodLength) => void;
  step: (periods: 1 | -1) => void;
  /** Takes a channel or an agent's id. */
  narrowTo: (only: string | undefined) => void;
}

/** What the report covers, kept in the screen's address. */
export function useReportView(): ReportView {
  const common = useCommonText();
  const timeZone = useSession((session) => session.workspace.timeZone);
  const [params, setParams] = useViewParams<{ days: string; until: string; only: string }>();
  const today = todayIn(timeZone, useServerNow());
  const period = periodOf(params, today);
  const channel = CHANNELS.find((known) => known === params.only);
  const agent = useAgents().find(({ id }) => id === params.only);

  return {
    today,
    period,
    scope: { channel, agentId: agent?.id },
    scopeName: channel ? common(`channel.${channel}`) : agent?.displayName,
    setLength: (days) => setParams({ days: String(days) }),
    step: (periods) => {
      const until = addDays(period.last, periods * period.length);
      setParams({ until: until < today ? until : undefined });
    },
    narrowTo: (only) => setParams({ only }),
  };
}
