import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HttpRefusal } from '../../shared/http';
import { parseXml } from './xml';

const awkward = fc.constantFrom(
  '007',
  'true',
  ' ',
  '\n',
  '&amp;',
  '&#65;',
  '&',
  '<b>',
  ']]>',
  '<![CDATA[',
  '<!DOCTYPE html>',
  '退款😀',
);

test('a customer’s text comes out of CDATA exactly as it went in', () => {
  const property = fc.property(fc.string({ unit: fc.oneof(awkward, fc.string()) }), (text) => {
    const cdata = `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
    expect(parseXml(`<?xml version="1.0"?>\n<xml><Content>${cdata}</Content></xml>`)).toEqual({
      Content: text,
    });
  });
  fc.assert(property, { seed: 6, numRuns: 1000 });
});

test('entities outside CDATA are read', () => {
  expect(parseXml('<xml><A>a &lt; b &amp; &#20320;</A></xml>')).toEqual({ A: 'a < b & 你' });
});

test.each([
  '',
  '{"Encrypt":"x"}',
  '<xml><Encrypt>cut short',
  '<other><A>1</A></other>',
  '<!DOCTYPE xml [<!ENTITY a "aaaa">]><xml><A>&a;</A></xml>',
  `<xml>${'<![CDATA['.repeat(20_000)}`,
])('refuses body %#', (body) => {
  expect(() => parseXml(body)).toThrow(HttpRefusal);
});

test('any other body is read or refused, and never crashes', () => {
  const piece = fc.constantFrom(
    '<xml>',
    '</xml>',
    '<a>',
    '</a>',
    '<__proto__>',
    '</__proto__>',
    '<a b="',
    '"',
    '<?',
    '?>',
    '&#x110000;',
  );
  const property = fc.property(fc.string({ unit: fc.oneof(piece, awkward) }), (inner) => {
    try {
      expect(parseXml(`<xml>${inner}</xml>`)).toBeTypeOf('object');
    } catch (error) {
      expect(error).toBeInstanceOf(HttpRefusal);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
});
