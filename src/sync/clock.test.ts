import { expect, test, vi } from 'vitest';
import { correctClock, serverNow } from './clock';

vi.useFakeTimers({ now: 1_000_000 });

test('corrects a clock that is ten minutes ahead', () => {
  correctClock(new Date(399_900), 999_800, 1_000_000);
  expect(serverNow()).toEqual(new Date(400_000));
});

test('applies no offset when the server time lies within the round trip', () => {
  correctClock(new Date(999_990), 999_000, 1_000_000);
  expect(serverNow()).toEqual(new Date(1_000_000));
});

test('ignores a sample with a slow round trip', () => {
  const expected = serverNow();
  correctClock(new Date(0), 900_000, 1_000_000);
  expect(serverNow()).toEqual(expected);
});
