import { categoryOf, nameOf, type Entry } from '../../domain/library';

export interface ShelfContents {
  /** By name, without the deleted ones. */
  entries: Entry[];
  /** The latest change that these entries reflect. */
  upTo: Date;
}

export const EMPTY_SHELF: ShelfContents = { entries: [], upTo: new Date(0) };

// Chinese names sort by pinyin.
const collator = new Intl.Collator('zh', { numeric: true });

/** Collation is slow on Hermes, so an entry is put in its place and the rest are not sorted again. */
function placeOf(entry: Entry, sorted: Entry[]): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (collator.compare(nameOf(sorted[middle] ?? entry), nameOf(entry)) > 0) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Gives the same shelf back when the records bring no news. */
export function applyChanges(shelf: ShelfContents, records: Entry[]): ShelfContents {
  const held = new Map(shelf.entries.map((entry) => [entry.id, entry.updatedAt]));
  const news = records.filter(({ id, updatedAt, deletedAt }) => {
    const known = held.get(id) ?? (deletedAt ? shelf.upTo : EMPTY_SHELF.upTo);
    return updatedAt > known;
  });
  if (news.length === 0) return shelf;

  const replaced = new Set(news.map(({ id }) => id));
  const entries = shelf.entries.filter(({ id }) => !replaced.has(id));
  let { upTo } = shelf;
  for (const record of news) {
    if (!record.deletedAt) entries.splice(placeOf(record, entries), 0, record);
    if (record.updatedAt > upTo) upTo = record.updatedAt;
  }
  return { entries, upTo };
}

export function categoriesOf(entries: Entry[]): string[] {
  return [...new Set(entries.map(categoryOf))].filter(Boolean).sort(collator.compare);
}
