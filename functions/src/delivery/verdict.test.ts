import { expect, test } from 'vitest';
import { ChannelFault } from '../channels/fault';
import { judge } from './verdict';

const busy = new ChannelFault('unreachable');
const first = { attempts: 1, tookMs: 20, queuedMs: 50 };

test('a refusal is never retried', () => {
  const failure = { reason: 'windowClosed', detail: '45015' } as const;
  expect(judge(new ChannelFault(failure.reason, failure.detail), first)).toEqual({
    outcome: 'failed',
    failure,
  });
});

test('a passing fault is retried at once three times, then ever more slowly by the sweep', () => {
  const verdicts = [1, 2, 3, 4, 5, 20].map((attempts) => judge(busy, { ...first, attempts }));
  expect(verdicts.map((verdict) => Object.values(verdict).join(' '))).toEqual([
    'again 200',
    'again 600',
    'again 1500',
    'later 5000',
    'later 10000',
    'later 120000',
  ]);
});

test('a channel that was slow, or asks for a long pause, is left to the sweep', () => {
  expect(judge(busy, { ...first, tookMs: 10_000 }).outcome).toBe('later');
  expect(judge(new ChannelFault('unreachable', null, 30_000), first)).toEqual({
    outcome: 'later',
    pauseMs: 30_000,
  });
});

test('after 15 minutes a reply fails, though not before its quick retries', () => {
  const old = { ...first, queuedMs: 15 * 60_000 };
  expect(judge(busy, old).outcome).toBe('again');
  expect(judge(busy, { ...old, attempts: 4 }).outcome).toBe('failed');
});
