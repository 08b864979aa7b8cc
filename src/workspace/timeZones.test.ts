import { describe, expect, it } from 'vitest';
import { zoneFinder } from './timeZones';

const now = new Date('2026-01-05T12:00Z');
const find = zoneFinder('Europe/Vienna', 'en', now);
const ids = (query: string) => find(query).map(({ id }) => id);

describe('the time zone search', () => {
  it('starts with the current zone and its time', () => {
    expect(find('')[0]).toMatchObject({ id: 'Europe/Vienna', clock: '13:00' });
  });

  it('finds a zone by city, or by its name in Chinese', () => {
    expect(ids('new york')).toEqual(['America/New_York']);
    expect(zoneFinder('UTC', 'zh', now)('日本')).toMatchObject([{ id: 'Asia/Tokyo' }]);
  });

  it('takes any other zone by its full name', () => {
    expect(ids('europe/oslo')).toEqual(['Europe/Oslo']);
    expect(ids('Mars/Olympus')).toEqual([]);
  });
});
