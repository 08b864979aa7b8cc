import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { ChannelFault } from './fault';
import { StaleToken, withToken } from './tokens';

function platform() {
  let issued = 0;
  const account = { channel: 'qq', settings: { appId: randomUUID() }, secrets: { appSecret: 'a' } };
  return {
    account,
    grant: vi.fn(async () => ({ access_token: `t${++issued}`, expires_in: 7200 })),
  };
}

const echo = async (token: string) => token;

test('calls share one token, until the secret changes', async () => {
  const { account, grant } = platform();
  expect(await Promise.all([1, 2].map(() => withToken(account, grant, echo)))).toEqual([
    't1',
    't1',
  ]);
  expect(await withToken(account, grant, echo)).toBe('t1');
  expect(await withToken({ ...account, secrets: { appSecret: 'b' } }, grant, echo)).toBe('t2');
});

test('a stale token is replaced once, and no more', async () => {
  const { account, grant } = platform();
  const call = vi.fn().mockRejectedValue(new StaleToken('42001'));
  await expect(withToken(account, grant, call)).rejects.toThrow('badCredentials');
  expect(call.mock.calls).toEqual([['t1'], ['t2']]);
});

test('a failure to get a token is not remembered', async () => {
  const { account, grant } = platform();
  grant.mockRejectedValueOnce(new ChannelFault('unreachable'));
  await expect(withToken(account, grant, echo)).rejects.toThrow('unreachable');
  expect(await withToken(account, grant, echo)).toBe('t1');
});
