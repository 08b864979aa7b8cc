import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFirstPage, withOlderPage } from './pages';

const PAGE_SIZE = 3;
const createRow = (closedAt: number) => ({ id: `c${closedAt}`, version: 1, closedAt });
type Row = ReturnType<typeof createRow>;

function getPage(history: Row[], after = Infinity) {
  const records = history.filter(({ closedAt }) => closedAt < after).slice(0, PAGE_SIZE);
  return { records, next: records[PAGE_SIZE - 1]?.closedAt ?? null };
}

test('as conversations close and pages load, the list is always a prefix of the history', () => {
  const step = fc.oneof(fc.constant('older' as const), fc.integer({ min: 1, max: 2 * PAGE_SIZE }));
  const property = fc.property(fc.array(step), (steps) => {
    const history: Row[] = [];
    let loaded = getPage(history);
    for (const closedCount of steps) {
      if (closedCount !== 'older') {
        for (let n = 0; n < closedCount; n += 1) history.unshift(createRow(history.length + 1));
        loaded = withFirstPage(loaded, getPage(history));
      } else if (loaded.next) {
        loaded = withOlderPage(loaded, loaded.next, getPage(history, loaded.next));
      }
      expect(loaded.records).toEqual(
        loaded.next ? history.slice(0, loaded.records.length) : history,
      );
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a reopened conversation leaves, and the older pages stay', () => {
  const loaded = { records: [6, 5, 4, 3, 2, 1].map(createRow), next: 1 };
  const { records } = withFirstPage(loaded, getPage([6, 4, 3].map(createRow)));
  expect(records).toEqual([6, 4, 3, 2, 1].map(createRow));
});

test('a page for a stale cursor is ignored', () => {
  const loaded = getPage([9, 8, 7].map(createRow));
  expect(withOlderPage(loaded, 4, getPage([3, 2, 1].map(createRow)))).toBe(loaded);
});
