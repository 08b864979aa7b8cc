import { expect, test } from 'vitest';
import { timeHeading } from './timeHeading';

const now = new Date('2027-03-05T18:00');

test('a heading follows a pause, and names the day unless it is today', () => {
  expect(timeHeading('2027-03-05T14:20', undefined, 'zh', now)).toBe('14:20');
  expect(timeHeading('2027-03-05T14:29', '2027-03-05T14:20', 'zh', now)).toBe('');
  expect(timeHeading('2027-03-05T14:30', '2027-03-05T14:20', 'zh', now)).toBe('14:30');
  expect(timeHeading('2027-03-04T09:05', undefined, 'en', now)).toMatch(/^Mar 4, 2027.+9:05/);
});
