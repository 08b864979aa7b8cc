import { describe, expect, it } from 'vitest';
import { emptyTally, type Tally } from '../../domain/report';
import { buildReport } from './report';
import { reportCsv } from './reportCsv';

const web: Tally = {
  hours: { 9: 2, 14: 1 },
  waits: { 10: 2, 60: 1 },
  responses: { 30: 3 },
  ratings: { 5: 2, 4: 1 },
  tags: { refund: 2, deleted: 1 },
  outcomes: { closed: 3, transfers: 1 },
};
const qq = { ...emptyTally(), hours: { 9: 4 } };
const days = ['2026-03-02', '2026-03-03'];
const summaries = [
  { id: '2026-03-03', edition: 1, figures: { channels: { web, qq }, agents: { ana: web } } },
];
const names = {
  scope: 'Teahouse',
  agents: [{ id: 'ana', displayName: '=Ana' }],
  tags: [{ id: 'refund', name: '退款, 急' }],
};

describe('reportCsv', () => {
  it('holds every breakdown, with empty days and names kept as text', () => {
    const lines = reportCsv(buildReport(days, summaries), names).split('\r\n');
    expect(lines[0]).toContain('Breakdown,Name,Conversations,Came back,Closed,Median wait (s)');
    expect(lines).toEqual(
      expect.arrayContaining([
        'Total,Teahouse,7,0,3,10,60,30,30,1,0,0,3,4.67',
        'Day,2026-03-02,0,0,0,,,,,0,0,0,0,',
        'Channel,QQ,4,0,0,,,,,0,0,0,0,',
        "Agent,'=Ana,3,0,3,10,60,30,30,1,0,0,3,4.67",
        'Hour,9,6,,,,,,,,,,,',
        'Rating,5,,,,,,,,,,,2,',
      ]),
    );
    expect(lines.filter((line) => line.startsWith('Tag,'))).toEqual([
      'Tag,"退款, 急",2,,,,,,,,,,,',
    ]);
  });

  it('holds only the chosen channel', () => {
    const csv = reportCsv(buildReport(days, summaries, { channel: 'qq' }), {
      ...names,
      scope: 'QQ',
    });
    expect(csv).toContain('Total,QQ,4,');
    expect(csv).not.toMatch(/^(Agent|Channel,Web)/m);
  });
});
