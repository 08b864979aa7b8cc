import { afterEach, expect, test, vi } from 'vitest';
import { TYPING_SHOWN_MS, typingLeftMs, typingSignaller } from './typing';

afterEach(() => vi.useRealTimers());

test('ten seconds of steady typing make three signals, the first at once', () => {
  vi.useFakeTimers({ now: 0 });
  const signalledAt: number[] = [];
  const keystroke = typingSignaller(() => signalledAt.push(Date.now()));
  for (let count = 0; count < 100; count += 1) {
    keystroke();
    vi.advanceTimersByTime(100);
  }
  expect(signalledAt).toEqual([0, 4000, 8000]);
});

test('a signal shows until it is old, or until its message has come', () => {
  const at = (seconds: number) => new Date(seconds * 1000);
  expect(typingLeftMs(null, null, at(10))).toBe(0);
  expect(typingLeftMs(at(10), at(5), at(12))).toBe(TYPING_SHOWN_MS - 2000);
  expect(typingLeftMs(at(10), at(11), at(12))).toBe(0);
  expect(typingLeftMs(at(10), null, at(60))).toBe(0);
  expect(typingLeftMs(at(600), null, at(10))).toBe(TYPING_SHOWN_MS);
});
