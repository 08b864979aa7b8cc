import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tokenize } from '../../../domain/tokens';
import { messageTokens, snippetOf } from './matching';

const shown = (text: string, query: string) =>
  snippetOf(text, query)
    ?.map((part) => (part.marked ? `[${part.text}]` : part.text))
    .join('');

describe('a search', () => {
  it.each([
    ['退款', '我想申请[退款]谢谢'],
    ['茶', '这款红[茶]很好'],
    ['refund kettle', 'The [kettles] were\u00a0[Refunded]'],
    ['20418', '订单TH[20418]没发货'],
    ['th20418', 'Order #[TH]-[20418]'],
    ['7731', 'Order [202611037731] is late'],
    ['20418', '订单[２０４１８]'],
  ])('for %s finds and marks %s', (query, marked) => {
    const text = marked.replace(/[[\]]/g, '');
    expect(messageTokens(text)).toEqual(expect.arrayContaining(tokenize(query)));
    expect(shown(text, query)).toBe(marked.replace(/\s/g, ' '));
  });

  it.each([
    ['申请退款', '请退还申请表和退款单'],
    ['refund kettle', 'A refund, please'],
    ['2041', 'Order 20418'],
  ])('for %s does not find %s', (query, text) => expect(shown(text, query)).toBeUndefined());

  it('shows the part of a long message where the match is', () => {
    expect(shown(`${'before '.repeat(50)}refund ${'after '.repeat(50)}`, 'refund')).toMatch(
      /^…before before \[refund\] after .{100,140}…$/,
    );
  });

  it('finds any stretch of a Chinese message', () => {
    const run = fc.string({
      unit: fc.constantFrom(...'我想申请退款𠮷'),
      minLength: 1,
      maxLength: 40,
    });
    fc.assert(
      fc.property(run, run, run, (before, query, after) => {
        const text = before + query + after;
        expect(messageTokens(text)).toEqual(expect.arrayContaining(tokenize(query)));
        expect(shown(text, query)).toContain(`[${query}]`);
      }),
      { seed: 9 },
    );
  });
});
