import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtLinks } from './links';

const linksIn = (text: string) => splitAtLinks(text).filter((_, index) => index % 2 === 1);

test.each([
  ['See https://tea.example/a?b=1&c=2#d.', ['https://tea.example/a?b=1&c=2#d']],
  ['请看https://tea.example/tuihuo，谢谢', ['https://tea.example/tuihuo']],
  ['(http://a.example) or "https://b.example/"', ['http://a.example', 'https://b.example/']],
  ['javascript:alert(1), ftp://a.example and https://', []],
])('the links in %s', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('the pieces make up the text, and only http(s) addresses are links', () => {
  const pieces = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('data:'));
  const property = fc.property(fc.array(pieces), (parts) => {
    const text = parts.join('');
    expect(splitAtLinks(text).join('')).toBe(text);
    for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\/\S+$/i);
  });
  fc.assert(property, { seed: 1 });
});
