import type { ReactElement } from 'react';
import { totalOf } from '../../domain/counts';
import { useCommonText } from '../i18n';
import { useTheme } from '../ui';
import { stackedHeight, type Series } from './chart';
import { ChartCard } from './ChartCard';
import { dayColumns, hourColumns } from './columns';
import { useText } from './i18n';
import { figuresOf, HOURS, type Figures, type Report } from './report';

export function VolumeChart({ report, by }: { report: Report; by: 'day' | 'hour' }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { colors } = useTheme();

  const columns = by === 'day' ? dayColumns(report.days) : hourColumns();
  const series = report.parts.map(({ channel, total, byDay }) => ({
    name: channel ? common(`channel.${channel}`) : t('taken'),
    color: colors[channel ?? 'accent'],
    values:
      by === 'day'
        ? byDay.map(({ hours }) => totalOf(hours))
        : HOURS.map((hour) => total.hours[hour] ?? 0),
    overall: totalOf(total.hours),
  }));
  const heights = columns.names.map((_, column) => stackedHeight(series, column));
  const peak = Math.max(...heights);
  const busiest = t('busiest', { when: columns.names[heights.indexOf(peak)] });

  return (
    <ChartCard
      title={t(by === 'day' ? 'byDay' : 'byHour')}
      summary={peak > 0 ? busiest : t('wholePeriod')}
      kind="counts"
      columns={columns}
      series={series}
    />
  );
}

const PERCENTILES = {
  wait: { median: 'medianWait', slow: 'slowWait' },
  response: { median: 'medianResponse', slow: 'slowResponse' },
} as const;

interface DurationProps {
  report: Report;
  of: keyof typeof PERCENTILES;
}

export function DurationChart({ report, of }: DurationProps): ReactElement {
  const t = useText();
  const { colors } = useTheme();

  const daily = report.byDay.map(figuresOf);
  const line = (figure: keyof Figures): Pick<Series, 'values' | 'overall'> => ({
    values: daily.map((figures) => figures[figure]),
    overall: figuresOf(report.total)[figure],
  });

  return (
    <ChartCard
      title={t(of)}
      summary={t('wholePeriod')}
      kind="durations"
      columns={dayColumns(report.days)}
      series={[
        { name: t('median'), color: colors.accent, ...line(PERCENTILES[of].median) },
        { name: t('slow'), color: colors.quiet, dashed: true, ...line(PERCENTILES[of].slow) },
      ]}
    />
  );
}
