import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oldestFirst, unreadThenLatest } from './inboxOrder';

const createRow = (id: string, unreadForAgent: number, last: number, created = 0) => ({
  id,
  unreadForAgent,
  lastMessageAt: new Date(last),
  createdAt: new Date(created),
});
const getIds = (rows: { id: string }[]) => rows.map(({ id }) => id);

test('anything unread comes first, and the count does not matter', () => {
  const rows = [
    createRow('read', 0, 9),
    createRow('many', 7, 1),
    createRow('one', 1, 2),
    createRow('old', 0, 3),
  ];
  expect(getIds(rows.sort(unreadThenLatest))).toEqual(['one', 'many', 'read', 'old']);
});

test('writing again does not move a customer in the queue', () => {
  const rows = [createRow('late', 5, 9, 2), createRow('early', 0, 1, 1)];
  expect(getIds(rows.sort(oldestFirst))).toEqual(['early', 'late']);
});

test('the sort result is independent of the input order', () => {
  const fields = fc.array(fc.tuple(fc.nat(2), fc.nat(3), fc.nat(3)));
  const property = fc.property(
    fields,
    fc.constantFrom(unreadThenLatest, oldestFirst),
    (all, order) => {
      const rows = all.map((values, index) => createRow(`c${index}`, ...values));
      expect([...rows].reverse().sort(order)).toEqual(rows.sort(order));
    },
  );
  fc.assert(property, { seed: 1 });
});
