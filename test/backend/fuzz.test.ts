import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { HttpsError } from 'firebase-functions/https';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectStandIns } from '../../dev/standins/connect';
import { appPush, qqPush, wechatPush, wechatXml } from '../../dev/standins/pushes';
import * as deployed from '../../functions/src';
import { agentAccepts, customerWrites } from '../support/customer';
import { callAs, serveFunction } from '../support/functions';
import { anything, awkwardText, mostly, nearMisses } from '../support/nearMisses';
import { countOperations } from '../support/operations';
import { newTeam } from '../support/workspace';

const RUN = { seed: 2027, numRuns: 30, endOnFailure: true };

const declarations = Object.values(
  import.meta.glob(['../../domain/*.ts', '!**/*.test.ts'], { eager: true }),
).flatMap((module) => Object.values(module).filter((value) => value?.input && value.name));

describe('a callable answers or refuses, and a refusal writes nothing', () => {
  const callables = Object.keys(deployed).filter(
    (name) => deployed[name].__endpoint.callableTrigger,
  );

  test.each(callables)('%s', async (name) => {
    const { workspace, supervisor, alice, bob } = await newTeam();
    const waiting = await customerWrites(workspace, 'Lin', 'Hello');
    const active = await agentAccepts(alice, await customerWrites(workspace, 'Tom', 'Hello'));
    const inputs = nearMisses(declarations.find((each) => each.name === name).input, {
      id: [randomUUID(), randomUUID()],
      tagId: [randomUUID()],
      conversationId: [waiting.id, active.id, randomUUID()],
      customerId: [waiting.customerId, active.customerId, randomUUID()],
      messageId: [active.lastCustomerMessageId, randomUUID()],
      agentId: [alice.id, bob.id, randomUUID()],
      toAgentId: [supervisor.id, bob.id, randomUUID()],
      email: [alice.email, `new@${workspace.code}.example`],
    });

    const property = fc.asyncProperty(inputs, async (input) => {
      const overTheWire = JSON.parse(JSON.stringify(input ?? null));
      let refusal;
      const { writes } = await countOperations(() =>
        callAs(supervisor, deployed[name], overTheWire).catch((error) => (refusal = error)),
      );
      if (!refusal) return;
      expect(refusal).toBeInstanceOf(HttpsError);
      expect(refusal.httpErrorCode.status).toBeLessThan(500);
      expect(writes).toBe(0);
    });
    await fc.assert(property, RUN);
  });
});

describe('an ingest route never answers 5xx, and a refusal writes nothing', () => {
  let server, base, credentials, token;

  beforeAll(async () => {
    const { workspace } = await newTeam();
    server = await serveFunction(deployed.ingest);
    base = `${server.url}/${workspace.code}`;
    ({ credentials } = await connectStandIns({ workspace }));
    ({ token } = await (await fetch(`${base}/web/visitors`, { method: 'POST' })).json());
  });
  afterAll(() => server.stop());

  const text = mostly(awkwardText);
  const oneOf = (...values) => mostly(fc.constantFrom(...values));
  const fields = (shape) => mostly(fc.record(shape));
  const seldom = (arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, arbitrary);
  const json = (values) => values.map((value) => JSON.stringify(value) ?? '{"cut": ');
  const message = { text, imageBase64: seldom(text) };
  const rating = { score: oneOf(0, 1, 5, 2.5), comment: text, conversationId: seldom(text) };

  const asVisitor = (path, method) => (body) => ({
    path: `web/${path}`,
    method,
    body,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  const visitorPosts = (path, shape) => json(fields(shape)).map(asVisitor(path, 'POST'));
  const query = (shape) => fc.record(shape).map((values) => new URLSearchParams(values));

  const wechatXmls = fc
    .record({
      FromUserName: awkwardText,
      CreateTime: fc.constantFrom('1714112445', 'soon'),
      MsgId: fc.bigInt().map(String),
      MsgType: fc.oneof(
        fc.constantFrom('text', 'image', 'voice', 'location', 'link', 'event'),
        awkwardText,
      ),
      Content: awkwardText,
      MediaId: awkwardText,
      Url: awkwardText,
    })
    .map(wechatXml);
  const qqEvents = fields({
    op: oneOf(0, 0, 0, 1, 13),
    t: oneOf('C2C_MESSAGE_CREATE'),
    d: fields({
      id: text,
      author: fields({ user_openid: text, username: text, avatar: text }),
      content: text,
      attachments: seldom(
        mostly(fc.array(fields({ url: text, content_type: oneOf('image/png', 'voice') }))),
      ),
      msg_elements: seldom(anything),
      ark_data: seldom(anything),
    }),
  });

  const routes = {
    'web/visitors': visitorPosts('visitors', { displayName: text }),
    'web/messages': visitorPosts('messages', { id: text, ...message }),
    'web/rating': visitorPosts('rating', rating),
    'web/typing': visitorPosts('typing', { text }),
    'web feed': query({ after: fc.oneof(fc.nat(), awkwardText), tag: text }).map((search) =>
      asVisitor(`messages?wait=0&${search}`, 'GET')(),
    ),
    'web/images': fc
      .tuple(oneOf(randomUUID()), oneOf(randomUUID(), '%E0%A4%A'))
      .map((ids) =>
        ids.map((id) =>
          String(JSON.stringify(id))
            .replace(/[^\w%-]/g, '')
            .slice(0, 99),
        ),
      )
      .map((ids) => asVisitor(`images/${ids.join('/')}`, 'GET')()),
    app: json(fields({ userId: text, displayName: text, avatarUrl: seldom(text), ...message })).map(
      (body) => appPush(credentials.app, body),
    ),
    'app/ratings': json(fields({ userId: text, ...rating })).map((body) => ({
      ...appPush(credentials.app, body),
      path: 'app/ratings',
    })),
    wechat: fc
      .oneof({ arbitrary: wechatXmls, weight: 4 }, awkwardText)
      .map((xml) => wechatPush(credentials.wechat, xml)),
    'wechat handshake': query({
      signature: fc.string(),
      timestamp: fc.nat(),
      nonce: fc.string(),
      echostr: fc.string(),
    }).map((search) => ({ path: `wechat?${search}`, method: 'GET' })),
    qq: json(qqEvents).map((body) => qqPush(credentials.qq, body)),
  };

  test.each(Object.keys(routes))('%s', async (route) => {
    const tampering = seldom(fc.uint8Array());
    const property = fc.asyncProperty(routes[route], tampering, async (made, otherBytes) => {
      const { path, method = 'POST', headers } = made;
      const body = method === 'POST' ? (otherBytes ?? made.body) : undefined;
      let response;
      const { writes } = await countOperations(async () => {
        response = await fetch(`${base}/${path}`, { method, headers, body });
        await response.arrayBuffer();
      });
      expect(response.status).toBeLessThan(500);
      if (!response.ok) expect(writes).toBe(0);
    });
    await fc.assert(property, RUN);
  });

  test('the count that these rest on sees a stored message', async () => {
    const { workspace } = await newTeam();
    const { writes } = await countOperations(() => customerWrites(workspace, 'Lin', 'Hello'));
    expect(writes).toBe(5);
  });
});
