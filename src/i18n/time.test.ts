import { describe, expect, test } from 'vitest';
import { setLanguage } from './language';
import { dateTime, dayLabel, listTime, shortDuration, timeAgo } from './time';

const now = new Date(2026, 10, 12, 0, 10);
const HOUR = 3_600_000;

function inBothLanguages(label: () => string) {
  return (['en', 'zh'] as const).map((language) => {
    setLanguage(language);
    return label();
  });
}

describe('a row’s time, ten minutes after midnight', () => {
  test.each([
    [new Date(2026, 10, 12, 0, 5), '00:05', '00:05'],
    [new Date(2026, 10, 11, 23, 59), 'Yesterday', '昨天'],
    [new Date(2026, 10, 6, 9), 'Fri', '周五'],
    [new Date(2026, 10, 5, 23), '5 Nov', '11月5日'],
    [new Date(2025, 11, 31), '31 Dec 2025', '2025年12月31日'],
  ])('%s reads %s', (date, ...labels) => {
    expect(inBothLanguages(() => listTime(date, now))).toEqual(labels);
  });
});

test('headings and full dates follow the language', () => {
  expect(inBothLanguages(() => dayLabel(now, now))).toEqual(['Today', '今天']);
  expect(inBothLanguages(() => dateTime(now))).toEqual([
    '12 Nov 2026 00:10',
    '2026年11月12日 00:10',
  ]);
});

test('a device whose clock is slow shows nothing in the future', () => {
  const inHours = (hours: number) => new Date(now.getTime() + hours * HOUR);
  expect(inBothLanguages(() => timeAgo(inHours(-3), now))).toEqual(['3 hours ago', '3 小时前']);
  expect(inBothLanguages(() => timeAgo(inHours(3), now))).toEqual(['just now', '刚刚']);
  expect(inBothLanguages(() => shortDuration(-5000))).toEqual(['0s', '0秒']);
});

test.each([
  [59_999, '59s', '59秒'],
  [60_000, '1m', '1分钟'],
  [47.9 * HOUR, '47h', '47小时'],
  [100 * HOUR, '4d', '4天'],
])('%d ms reads %s', (milliseconds, ...labels) => {
  expect(inBothLanguages(() => shortDuration(milliseconds))).toEqual(labels);
});
