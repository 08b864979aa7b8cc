import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Workspace } from '../../../domain/workspace';
import { closedSince } from './businessHours';

const createdAt = new Date('2020-01-01T00:00Z');
const nineToSix = { opens: 9 * 60, closes: 18 * 60 };
const weekdays = [nineToSix, nineToSix, nineToSix, nineToSix, nineToSix, null, null];

function since(businessHours: Workspace['businessHours'], now: string, timeZone = 'Asia/Shanghai') {
  return closedSince({ businessHours, timeZone, createdAt }, new Date(now));
}

// 2 March 2026 is a Monday.
describe('closedSince', () => {
  it('is always open without business hours', () => {
    expect(since(null, '2026-03-08T03:00+08:00')).toBeNull();
  });

  it.each([
    ['at opening time', '2026-03-02T09:00+08:00', null],
    ['just before closing', '2026-03-02T17:59:59+08:00', null],
    ['at closing time', '2026-03-02T18:00+08:00', '2026-03-02T18:00+08:00'],
    ['the next morning', '2026-03-03T08:59+08:00', '2026-03-02T18:00+08:00'],
    ['on Sunday', '2026-03-08T12:00+08:00', '2026-03-06T18:00+08:00'],
    ['early on Monday', '2026-03-09T08:00+08:00', '2026-03-06T18:00+08:00'],
  ])('%s', (_when, now, expected) => {
    expect(since(weekdays, now)).toEqual(expected && new Date(expected));
  });

  it('runs overnight into a closed day', () => {
    const fridayNight = [null, null, null, null, { opens: 22 * 60, closes: 2 * 60 }, null, null];
    expect(since(fridayNight, '2026-03-07T01:59+08:00')).toBeNull();
    expect(since(fridayNight, '2026-03-13T21:00+08:00')).toEqual(
      new Date('2026-03-07T02:00+08:00'),
    );
  });

  it('takes equal times as the whole day', () => {
    const mondays = [{ opens: 0, closes: 0 }, null, null, null, null, null, null];
    expect(since(mondays, '2026-03-02T23:59+08:00')).toBeNull();
    expect(since(mondays, '2026-03-03T05:00+08:00')).toEqual(new Date('2026-03-03T00:00+08:00'));
  });

  it('keeps to the wall clock on the day the clocks change', () => {
    const daily = Array.from({ length: 7 }, () => nineToSix);
    expect(since(daily, '2026-03-29T09:00+01:00', 'Europe/London')).toBeNull();
  });

  it('has one closed period when no day is open', () => {
    expect(since(Array(7).fill(null), '2026-03-02T12:00+08:00')).toEqual(createdAt);
  });

  it('names the same start for every moment of a closed period', () => {
    const minute = fc.nat(24 * 60 - 1);
    const week = fc.array(fc.option(fc.record({ opens: minute, closes: minute })), {
      minLength: 7,
      maxLength: 7,
    });
    const zone = fc.constantFrom('Asia/Shanghai', 'America/New_York', 'Asia/Kathmandu');
    const moment = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
    fc.assert(
      fc.property(week, zone, moment, fc.nat(100), (businessHours, timeZone, now, percent) => {
        const hours = { businessHours, timeZone, createdAt };
        const start = closedSince(hours, new Date(now));
        fc.pre(start !== null);
        const between = start.getTime() + ((now - start.getTime()) * percent) / 100;
        expect(closedSince(hours, new Date(between))).toEqual(start);
      }),
      { seed: 8 },
    );
  });
});
