import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './links';

const linksIn = (text: string) =>
  splitLinks(text).flatMap((part) => (part.isLink ? part.text : []));

test.each([
  ['See https://shop.example/a?b=1&c=2.', ['https://shop.example/a?b=1&c=2']],
  ['请看https://shop.example.com/order/20418，谢谢', ['https://shop.example.com/order/20418']],
  [
    '(http://a.example.com/x_(y)) and HTTPS://B.COM',
    ['http://a.example.com/x_(y)', 'HTTPS://B.COM'],
  ],
  ['javascript:alert(1) file:///etc/hosts tel:123 invoice.zip https://', []],
])('%s', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('no text is lost, and only http and https become links', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('ftp://a.com'));
  const property = fc.property(fc.array(piece), (pieces) => {
    const text = pieces.join('');
    expect(
      splitLinks(text)
        .map((part) => part.text)
        .join(''),
    ).toBe(text);
    for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\//i);
  });
  fc.assert(property, { seed: 7 });
});
