import * as v from 'valibot';
import { expect, test } from 'vitest';
import { HistoryFilters, historyQuery, lastDays } from './filters';

const agent = { workspaceId: 'w', agentId: 'me', isSupervisor: false };
const supervisor = { ...agent, isSupervisor: true };
const closed = ['state', '==', 'closed'];

test('an agent’s query ignores the agent parameter', () => {
  expect(historyQuery(agent, { agent: 'ana' }).where).toEqual([closed, ['agentId', '==', 'me']]);
});

test('a supervisor’s query has no agent filter by default', () => {
  expect(historyQuery(supervisor, {}).where).toEqual([closed]);
});

test('a date range includes its last day', () => {
  expect(historyQuery(supervisor, { from: '2026-02-27', to: '2026-02-28' }).where).toEqual([
    closed,
    ['closedAt', '>=', new Date(2026, 1, 27)],
    ['closedAt', '<', new Date(2026, 2, 1)],
  ]);
});

test('the last 7 days include today', () => {
  expect(lastDays(7, new Date(2026, 0, 3, 9))).toEqual({ from: '2025-12-28', to: '2026-01-03' });
});

test('invalid URL parameters are ignored', () => {
  const params = { from: '2026-02-30', to: '9999-12-31', channel: 'qq', agent: 'x', tag: ['a'] };
  expect(v.parse(HistoryFilters, params)).toEqual({ channel: 'qq' });
});
