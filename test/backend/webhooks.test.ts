import { afterAll, describe, expect, test } from 'vitest';
import type { Credentials } from '../../dev/standins/api';
import { appPush, qqPush, sendPush, wechatPush, wechatXml } from '../../dev/standins/pushes';
import { MINUTE_MS } from '../../domain/limits';
import { ingest } from '../../functions/src/ingest';
import { connectedTeam } from '../support/channels';
import { messagesOf } from '../support/customer';
import { serveFunction } from '../support/functions';
import { conversationsOf } from '../support/stored';

const server = await serveFunction(ingest);
afterAll(server.stop);

const qqEvent = (t: string, d: unknown) => JSON.stringify({ op: 0, t, d });

const PLATFORMS = {
  wechat: {
    sign: ({ wechat }: Credentials, body: string, at?: number) => wechatPush(wechat, body, at),
    message: (Content: string, MsgId = '24086087575195331') =>
      wechatXml({ FromUserName: 'lin', MsgType: 'text', Content, MsgId }),
    acknowledgement: /^success$/,
  },
  qq: {
    sign: ({ qq }: Credentials, body: string, at?: number) => qqPush(qq, body, at),
    message: (content: string, id = 'ROBOT1.0_a') =>
      qqEvent('C2C_MESSAGE_CREATE', { id, content, author: { user_openid: 'lin' } }),
    acknowledgement: /^{"op":12,"d":0}$/,
  },
  app: {
    sign: ({ app }: Credentials, body: string, at?: number) => appPush(app, body, at),
    message: (text: string) => JSON.stringify({ userId: 'lin', text }),
    acknowledgement: /"outcome":"(stored|repeat)"/,
  },
};

describe.concurrent.each(Object.entries(PLATFORMS))(
  '%s',
  (_name, { sign, message, acknowledgement }) => {
    test('a push that repeats while the first is running is stored once, and the next is not taken for it', async () => {
      const { workspace, credentials, push } = await connectedTeam(server.url);
      const long = '007 <b>&amp; 退款😀'.repeat(200);
      const signed = sign(credentials, message(long));
      for (const answer of await Promise.all([push(signed), push(signed), push(signed)])) {
        expect(await answer.text()).toMatch(acknowledgement);
      }
      // As a number, this id would equal the first.
      await push(sign(credentials, message('Next', '24086087575195332')));

      const conversations = await conversationsOf(workspace);
      expect(conversations).toMatchObject([{ unreadForAgent: 2, customerNamed: false }]);
      expect(await messagesOf(conversations[0])).toMatchObject([{ text: long }, { text: 'Next' }]);
    });

    test('a wrong, stale, malformed or oversized push is refused, and stores nothing', async () => {
      const [{ workspace, credentials, push }, stranger] = await Promise.all([
        connectedTeam(server.url),
        connectedTeam(server.url),
      ]);
      const body = message('Hello');
      const good = sign(credentials, body);
      const unsigned = {
        ...good,
        path: good.path.split('?')[0],
        headers: { 'content-type': good.headers['content-type'] },
      };
      const cases = [
        [401, unsigned],
        [401, sign(stranger.credentials, body)],
        [401, { ...good, body: sign(credentials, message('Changed')).body }],
        [401, sign(credentials, body, Date.now() - 10 * MINUTE_MS)],
        [401, sign(credentials, body, Date.now() + 10 * MINUTE_MS)],
        [400, sign(credentials, body.slice(0, -3))],
        [413, sign(credentials, message('a'.repeat(300_000)))],
      ] as const;
      for (const [status, request] of cases) {
        const answer = await push(request);
        expect([answer.status, await answer.json()]).toEqual([
          status,
          { error: { code: expect.any(String), message: expect.any(String) } },
        ]);
      }
      expect((await sendPush(server.url, 'no-such-shop', good)).status).toBe(404);
      expect(await conversationsOf(workspace)).toEqual([]);
    });
  },
);

test('events and unknown payloads that are well signed are acknowledged, and open nothing', async () => {
  const { workspace, credentials, push } = await connectedTeam(server.url);
  const pushes = [
    wechatPush(
      credentials.wechat,
      wechatXml({ FromUserName: 'lin', MsgType: 'event', Event: 'subscribe' }),
    ),
    wechatPush(credentials.wechat, '<xml><New><A>1</A><A>2</A></New></xml>'),
    ...[
      qqEvent('FRIEND_ADD', { openid: 'lin', timestamp: 1 }),
      qqEvent('GROUP_AT_MESSAGE_CREATE', {
        id: 'a',
        content: 'Hi',
        author: { user_openid: 'lin' },
      }),
      qqEvent('C2C_MESSAGE_CREATE', null),
      '{"op":99}',
      '{"op":1,"d":7}',
    ].map((body) => qqPush(credentials.qq, body)),
  ];
  for (const request of pushes) expect((await push(request)).status).toBe(200);
  expect(await conversationsOf(workspace)).toEqual([]);
});

test('WeChat’s URL verification echoes as plain text, to a caller who knows the token', async () => {
  const { workspace, credentials } = await connectedTeam(server.url);
  const verify = (token: string) =>
    fetch(
      `${server.url}/${workspace.code}/${wechatPush({ ...credentials.wechat, token }, '').path}&echostr=<b>42`,
    );
  const answer = await verify(credentials.wechat.token);
  expect(answer.headers.get('content-type')).toContain('text/plain');
  expect(await answer.text()).toBe('<b>42');
  expect((await verify('wrong')).status).toBe(401);
});

test('QQ’s handshake signs a token, and nothing that could pass as an event', async () => {
  const { credentials, push } = await connectedTeam(server.url);
  const challenge = (plain_token: string, event_ts = '1700000000') =>
    JSON.stringify({ op: 13, d: { plain_token, event_ts } });
  const ask = (body: string) =>
    push({ path: 'qq', headers: { 'content-type': 'application/json' }, body });

  const signature = qqPush(credentials.qq, 'Token1', 1_700_000_000_000).headers[
    'x-signature-ed25519'
  ];
  expect(await (await ask(challenge('Token1'))).json()).toEqual({
    plain_token: 'Token1',
    signature,
  });
  expect((await push(qqPush(credentials.qq, challenge('Token1')))).status).toBe(200);
  expect((await ask(challenge('{"op":0}'))).status).toBe(400);
  expect((await ask(challenge('a', '1700000000{"op":0'))).status).toBe(400);
  expect(
    (await push(qqPush({ ...credentials.qq, appSecret: 'wrong' }, challenge('Token1')))).status,
  ).toBe(401);
});

test('the unsigned openid parameter cannot move a message to another customer', async () => {
  const { workspace, credentials, push } = await connectedTeam(server.url);
  function createPush(FromUserName: string, Content: string) {
    const xml = wechatXml({ FromUserName, Content, MsgType: 'text', MsgId: '1' });
    return wechatPush(credentials.wechat, xml);
  }
  await push(createPush('lin', 'From Lin'));
  const original = createPush('tom', 'From Tom');

  await push({ ...original, path: original.path.replace('openid=tom', 'openid=lin') });

  const subjects = (await conversationsOf(workspace)).map(({ subject }) => subject);
  expect(subjects.sort()).toEqual(['From Lin', 'From Tom']);
});
