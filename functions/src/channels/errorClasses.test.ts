import { expect, test } from 'vitest';
import { qqFault } from './qq/errors';
import { StaleToken } from './tokens';
import { wechatFault } from './wechat/errors';

const fromQq = (status: number, body: unknown) =>
  qqFault({ status, retryAfterMs: 0, body: Buffer.from(JSON.stringify(body)) });

test.each([
  [-1, 'unreachable'],
  [45015, 'windowClosed'],
  [45047, 'allowanceUsed'],
  [48002, 'recipientUnavailable'],
  [48001, 'notPermitted'],
  [12345, 'refused'],
])('WeChat’s %i is %s, and keeps its code but not its prose', (code, reason) => {
  expect(wechatFault(code, 'prose').failure).toEqual({ reason, detail: String(code) });
});

test.each([
  [401, { code: 11298, err_code: 40023002 }, 'ipNotAllowed', null],
  [200, { code: 100016 }, 'badCredentials', '100016'],
  [400, { code: 22009, err_code: 40034128 }, 'allowanceUsed', '40034128'],
  [500, { code: 304003, err_code: 1 }, 'linkRefused', '304003'],
  [500, { code: 1 }, 'unreachable', 'HTTP 500'],
  [429, 'slow down', 'unreachable', 'HTTP 429'],
  [400, { err_code: 7 }, 'refused', '7'],
])('QQ’s HTTP %i with %j is %s', (status, body, reason, detail) => {
  expect(fromQq(status, body)?.failure).toEqual({ reason, detail });
});

test('a QQ message that was already sent, or is under review, counts as taken', () => {
  expect([fromQq(400, { code: 40054005 }), fromQq(202, { code: 304023 })]).toEqual([null, null]);
});

test('a stale token is told from other refusals', () => {
  for (const fault of [wechatFault(42001, ''), fromQq(500, { code: 11244 }), fromQq(401, {})]) {
    expect(fault).toBeInstanceOf(StaleToken);
  }
});
