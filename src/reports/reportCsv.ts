import type { Agent } from '../../domain/agent';
import { toCsv, type CsvCell } from '../../domain/csv';
import type { Tag } from '../../domain/workspace';
import { commonText } from '../i18n';
import { text } from './i18n';
import { figuresOf, HOURS, SCORES, tagCounts, type Figures, type Report } from './report';

const DURATIONS: (keyof Figures)[] = ['medianWait', 'slowWait', 'medianResponse', 'slowResponse'];
const COLUMNS: (keyof Figures)[] = [
  'conversations',
  'returned',
  'closed',
  ...DURATIONS,
  'transfers',
  'failedReplies',
  'repliesOwed',
  'ratings',
  'rating',
];

interface Names {
  /** What the report covers: the workspace, a channel or an agent. */
  scope: string;
  agents: Pick<Agent, 'id' | 'displayName'>[];
  tags: Tag[];
}

function row(breakdown: string, name: CsvCell, figures: Partial<Figures>): CsvCell[] {
  const cells = COLUMNS.map((column) => figures[column] ?? null);
  return [breakdown, name, ...cells.map((cell) => cell && Math.round(cell * 100) / 100)];
}

/** One table, so that a spreadsheet can filter it by its first column. */
export function reportCsv({ days, byDay, total, parts, agents }: Report, names: Names): string {
  const agentNames = new Map(names.agents.map(({ id, displayName }) => [id, displayName]));
  const headings = COLUMNS.map((column) =>
    DURATIONS.includes(column) ? text('inSeconds', { figure: text(column) }) : text(column),
  );

  return toCsv([
    [text('breakdown'), text('name'), ...headings],
    row(text('total'), names.scope, figuresOf(total)),
    ...byDay.map((tally, index) => row(text('day'), { date: days[index] ?? '' }, figuresOf(tally))),
    ...parts.flatMap(({ channel, total: tally }) =>
      channel ? [row(text('channel'), commonText(`channel.${channel}`), figuresOf(tally))] : [],
    ),
    ...agents.map(({ agentId, total: tally }) =>
      row(text('agent'), agentNames.get(agentId) ?? agentId, figuresOf(tally)),
    ),
    ...HOURS.map((hour) => row(text('hour'), hour, { conversations: total.hours[hour] ?? 0 })),
    ...tagCounts(total, names.tags).map(({ name, count }) =>
      row(text('tag'), name, { conversations: count }),
    ),
    ...SCORES.map((score) => row(text('rating'), score, { ratings: total.ratings[score] ?? 0 })),
  ]);
}
