import { expect, it } from 'vitest';
import { typedShortcut } from './typedShortcut';

const at = (text: string) => typedShortcut(text.replace('|', ''), text.indexOf('|'));

it.each([
  ['/|', 0, ''],
  ['Sure. /re| thanks', 6, 're'],
  ['好的/退款|', 2, '退款'],
  ['／ｈｉ|', 0, 'ｈｉ'],
  ['好的\n、退|', 3, '退'],
])('finds the shortcut in %j', (text, start, typed) => {
  expect(at(text)).toEqual({ start, end: text.indexOf('|'), typed });
});

it.each(['https://|', 'shop.example/hi|', 'and/or|', '3/11|', '红色、蓝|', '/hi |', '|/hi'])(
  'finds none in %j',
  (text) => expect(at(text)).toBeNull(),
);
