import { describe, expect, it } from 'vitest';
import { nameOf } from '../../domain/library';
import { builtIndex, entryOf } from './entries.fixture';
import { EntryIndex } from './entryIndex';
import { searchEntries } from './searchEntries';

const ENTRIES = [
  { shortcut: 'sorry', text: 'Sorry, your refund is late 🙏' },
  { shortcut: 'ask', text: '我想申请退款谢谢' },
  { shortcut: 'refunded', text: 'The money is on its way' },
  { shortcut: '/refund', text: 'It takes 14 days' },
  { title: 'Delivery', body: 'Shipping to Singapore is free for size XL', category: '物流' },
].map((draft) => entryOf(draft));

const names = (index: EntryIndex, query: string, entries = ENTRIES) =>
  searchEntries(index, entries, query).map(nameOf);

describe.each([
  ['built', () => builtIndex(ENTRIES)],
  ['still empty', async () => new EntryIndex(() => {})],
])('with the index %s', (_state, makeIndex) => {
  it.each([
    ['退款', ['ask']],
    ['退', ['ask']],
    ['物流', ['Delivery']],
    ['ＲＥＦＵＮＤ', ['/refund', 'refunded', 'sorry']],
    ['singa shippi', ['Delivery']],
    ['size xl', ['Delivery']],
    ['your refund', ['sorry']],
    ['14', ['/refund']],
    ['🙏', ['sorry']],
    ['refund singapore', []],
    ['.*(', []],
  ])('%s finds %j', async (query, found) => {
    expect(names(await makeIndex(), query)).toEqual(found);
  });
});

it('forgives another form of a word, and a slip', async () => {
  const index = await builtIndex(ENTRIES);
  expect(names(index, 'shipped')).toEqual(['Delivery']);
  expect(names(index, 'singapure')).toEqual(['Delivery']);
});

it('follows an edit at once and after indexing it', async () => {
  const before = entryOf({ shortcut: 'item', text: 'A kettle' });
  const after = { ...before, text: 'A teapot' };
  const index = await builtIndex([before]);
  const results = () => ['kettle', 'teapot'].map((query) => names(index, query, [after]));

  index.replace([before], [after]);
  expect(results()).toEqual([[], ['item']]);
  await expect.poll(() => index.holds(after)).toBe(true);
  expect(results()).toEqual([[], ['item']]);
});
