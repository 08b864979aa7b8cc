import { expect, test } from 'vitest';
import { matchingName } from './matching';

const names = ['林小雨', 'Zoë Martin', 'Visitor 7F3A', 'A (VIP)'];

test.each([
  ['小雨', ['林小雨']],
  ['martin  zoe', ['Zoë Martin']],
  ['７ｆ３', ['Visitor 7F3A']],
  ['(v', ['A (VIP)']],
  ['.*', []],
  ['　 ', names],
])('"%s" finds %j', (query, expected) => {
  const rows = names.map((customerName) => ({ customerName }));
  expect(matchingName(rows, query).map(({ customerName }) => customerName)).toEqual(expected);
});
