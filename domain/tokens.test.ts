import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold, tokenize } from './tokens';

describe('tokenize', () => {
  it('cuts Chinese into pairs, and parts letters from digits', () => {
    expect(tokenize('申请退款：订单TH-20418号')).toEqual([
      '申请',
      '请退',
      '退款',
      '订单',
      'th',
      '20418',
      '号',
    ]);
  });

  it.each([
    ['refund', 'Refunds', 'REFUNDED', 'refunding', 'ｒｅｆｕｎｄ'],
    ['ship', 'ships', 'shipped', 'shipping'],
    ['exchange', 'exchanges', 'exchanged', 'exchanging'],
    ['cancel', 'cancelled', 'canceled'],
    ['policy', 'policies'],
    ['address', 'addresses'],
    ['box', 'boxes'],
    ['cafe', 'Café', 'cafe\u0301'],
    ['TH20418', 'th-20418', 'ＴＨ ２０４１８'],
  ])('reads every form of %s alike', (first, ...others) => {
    for (const other of others) expect(tokenize(other)).toEqual(tokenize(first));
  });

  it('gives only short, whole tokens for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
        for (const token of tokenize(text.repeat(50)))
          expect(token).toMatch(/^\P{Surrogate}{1,40}$/u);
      }),
      { seed: 5 },
    );
  });
});

it('folds letter case, width and spacing', () => {
  expect(new Set(['Hi there', ' ＨＩ\u3000there ', 'hi\u00a0 THERE'].map(fold))).toEqual(
    new Set(['hi there']),
  );
  expect(fold('GRUSS')).toBe(fold('Gruß'));
});
