import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nameOf, type Entry } from '../../domain/library';
import { applyChanges, EMPTY_SHELF } from './shelfContents';
import { entryOf } from './entries.fixture';

const phrase = (shortcut: string, fields = {}) => entryOf({ shortcut, text: 'Text' }, fields);

it('sorts numbers by value and Chinese by pinyin', () => {
  const sorted = (...names: string[]) =>
    applyChanges(
      EMPTY_SHELF,
      names.map((name) => phrase(name)),
    ).entries.map(nameOf);
  expect(sorted('step10', 'Bye', 'step2', 'add')).toEqual(['add', 'Bye', 'step2', 'step10']);
  expect(sorted('退款', '你好', '发货')).toEqual(['发货', '你好', '退款']);
});

it('gives the same shelf back for records that it has seen', () => {
  const records = [phrase('hi'), phrase('gone', { deletedAt: new Date(1) })];
  const shelf = applyChanges(EMPTY_SHELF, records);
  expect(applyChanges(shelf, structuredClone(records))).toBe(shelf);
});

it('matches the server after any edits and deletions, wherever it resumes', () => {
  const write = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    name: fc.lorem(),
    deletes: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.array(write)), (sessions) => {
      const server = new Map<string, Entry>();
      let shelf = EMPTY_SHELF;
      let clock = 0;
      for (const writes of sessions) {
        for (const { id, name, deletes } of writes) {
          const updatedAt = new Date((clock += 1));
          server.set(id, phrase(name, { id, updatedAt, deletedAt: deletes ? updatedAt : null }));
        }
        const stored = [...server.values()];
        shelf = applyChanges(
          shelf,
          stored.filter(({ updatedAt }) => updatedAt > shelf.upTo),
        );
        expect(new Set(shelf.entries)).toEqual(
          new Set(stored.filter(({ deletedAt }) => !deletedAt)),
        );
        expect(shelf.upTo.getTime()).toBe(clock);
      }
    }),
    { seed: 5 },
  );
});
