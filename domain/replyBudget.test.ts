import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Channel } from './fields';
import { HOUR_MS } from './limits';
import { replyBudget, wechatParts } from './replyBudget';

function budget(channel: Channel, repliesUsed: number, hoursLater: number, draft = '') {
  const conversation = { channel, repliesUsed, lastCustomerMessageAt: new Date(0) };
  return replyBudget(conversation, draft, new Date(hoursLater * HOUR_MS));
}

test('WeChat allows five replies in 48 hours, and QQ four in one', () => {
  expect(budget('wechat', 2, 1)).toEqual({
    state: 'open',
    left: 3,
    closesInMs: 47 * HOUR_MS,
    needed: 0,
  });
  expect(budget('wechat', 5, 1)).toMatchObject({ state: 'usedUp', left: 0 });
  expect(budget('wechat', 0, 48)).toMatchObject({ state: 'closed', left: 0 });
  expect(budget('qq', 0, -1)).toMatchObject({ state: 'open', left: 4, closesInMs: HOUR_MS });
  expect(budget('qq', 6, 0.5)).toMatchObject({ state: 'usedUp', left: 0 });
  expect([budget('web', 9, 99), budget('app', 9, 99)]).toEqual([null, null]);
});

test('a long text uses several replies on WeChat only', () => {
  const needed = (length: number) => budget('wechat', 0, 0, '茶'.repeat(length))?.needed;
  expect([682, 683, 2000].map(needed)).toEqual([1, 2, 3]);
  expect(budget('qq', 0, 0, '茶'.repeat(2000))?.needed).toBe(1);
});

test('WeChat’s parts fit its limit, need no escapes and lose nothing that can be read', () => {
  const unit = fc.constantFrom('a', 'é', '茶', '😀', '👩‍👩‍👧', '。', ' ', '\n', '\x07', '\ud83d');
  const readable = (text: string) => text.replace(/[\s\p{Cc}\p{Cs}]/gu, '');
  const property = fc.property(fc.string({ unit, maxLength: 2000, size: 'max' }), (text) => {
    const parts = wechatParts(text);
    for (const part of parts) expect(Buffer.byteLength(part)).toBeLessThanOrEqual(2048);
    expect(JSON.stringify(parts)).not.toContain('\\u');
    expect(readable(parts.join(''))).toBe(readable(text));
  });
  fc.assert(property, { seed: 6, numRuns: 60 });
});
