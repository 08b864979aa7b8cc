import { describe, expect, it } from 'vitest';
import type { Agent } from '../../domain/agent';
import { byStatus, freeSlots, isSweepOverdue, longestWaitMs } from './live';

const now = new Date('2026-03-02T10:00Z');
const minutesAgo = (minutes: number) => new Date(now.getTime() - minutes * 60_000);

const team = [
  { id: 'away', active: true, status: 'offline', activeCount: 0 },
  { id: 'busy', active: true, status: 'busy', activeCount: 1 },
  { id: 'gone', active: false, status: 'online', activeCount: 0 },
  { id: 'light', active: true, status: 'online', activeCount: 1 },
  { id: 'over the cap', active: true, status: 'online', activeCount: 6 },
] as Agent[];

describe('the live view', () => {
  it('counts only slots that routing can fill', () => {
    expect(freeSlots(team, { maxConcurrentPerAgent: 4 })).toBe(3);
  });

  it('lists active agents, those online first', () => {
    expect(byStatus(team).map(({ id }) => id)).toEqual(['light', 'over the cap', 'busy', 'away']);
  });

  it('finds the longest wait wherever it is in the queue', () => {
    const queue = [2, 7, 1].map((minutes) => ({ waitingSince: minutesAgo(minutes) }));
    expect(longestWaitMs(queue, now)).toBe(7 * 60_000);
    expect(longestWaitMs([], now)).toBeNull();
  });

  it('forgives the sweep a few missed runs', () => {
    expect(isSweepOverdue(minutesAgo(3), now)).toBe(false);
    expect(isSweepOverdue(minutesAgo(6), now)).toBe(true);
  });
});
