import { expect, it } from 'vitest';
import { hoursLabel } from './hours';

it.each([
  [null, 'Closed'],
  [{ opens: 570, closes: 1080 }, '09:30–18:00'],
  [{ opens: 540, closes: 0 }, '09:00–24:00'],
  [{ opens: 0, closes: 0 }, 'All day'],
  [{ opens: 1320, closes: 120 }, '22:00–02:00 next day'],
])('words the hours %o as %s', (hours, label) => {
  expect(hoursLabel(hours)).toBe(label);
});
