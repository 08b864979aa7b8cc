import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { LIMITS, MINUTE_MS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { ingest } from '../../functions/src';
import { storeChannel } from '../../functions/src/channels/storeChannel';
import { countNewVisitor } from '../../functions/src/channels/web/countNewVisitor';
import { db } from '../../functions/src/shared/firebase';
import { serveFunction } from '../support/functions';
import { noisePicture } from '../support/pictures';
import { connectWidget, newVisitor } from '../support/visitor';
import { newTeam } from '../support/workspace';

const SHOP = 'https://shop.example';

const server = await serveFunction(ingest);
afterAll(server.stop);

function ask({ code }: Pick<Workspace, 'code'>, route: string, init?: RequestInit) {
  return fetch(`${server.url}/${code}/web/${route}`, init);
}

async function refusal(asked: Response | Promise<Response>) {
  const response = await asked;
  return `${response.status} ${(await response.json()).error?.code}`;
}

test('a message opens a conversation, and the same id again stores nothing', async () => {
  const { workspace } = await newTeam();
  const visitor = await newVisitor(workspace, 'Mia 林', server.url);
  const conversations = db.collection(paths.conversations(workspace.id));
  expect(await visitor.read()).toMatchObject({ messages: [], status: { state: 'none' } });
  expect((await conversations.get()).size).toBe(0);

  const id = randomUUID();
  await Promise.all([visitor.write('Hello', id), visitor.write('Hello', id)]);
  await visitor.write('Any id will do', 'order/20418');

  expect((await conversations.get()).docs.map((each) => each.data())).toMatchObject([
    { channel: 'web', state: 'waiting', customerName: 'Mia 林', unreadForAgent: 2 },
  ]);
  expect((await visitor.read()).messages).toEqual([
    { id, sender: 'customer', kind: 'text', text: 'Hello', sentAt: expect.any(String) },
    expect.objectContaining({ text: 'Any id will do' }),
  ]);
});

test('a browser is let in only from an allowed origin', async () => {
  const { workspace } = await newTeam();
  await connectWidget(workspace, { allowedOrigins: [SHOP], title: 'Teahouse' });
  const from = (Origin: string, method: string, route = 'visitors') =>
    ask(workspace, route, { method, headers: { Origin } });

  for (const method of ['OPTIONS', 'POST']) {
    const allowed = await from(SHOP, method);
    expect([allowed.ok, allowed.headers.get('Access-Control-Allow-Origin')]).toEqual([true, SHOP]);
    for (const origin of [`${SHOP}.other.example`, 'http://shop.example', 'null']) {
      const refused = await from(origin, method);
      expect(refused.headers.get('Access-Control-Allow-Origin')).toBeNull();
      expect(await refusal(refused)).toBe('403 origin_not_allowed');
    }
  }
  const settings = await (await from(SHOP, 'GET', 'settings')).json();
  expect(settings).toEqual({ title: 'Teahouse', greeting: '', away: false });
});

test('an unknown workspace, and a channel that is off, are refused', async () => {
  const { workspace } = await newTeam();
  const visitor = await newVisitor(workspace, undefined, server.url);
  await storeChannel(workspace.id, {
    channel: 'web',
    enabled: false,
    settings: DEFAULT_WEB_SETTINGS,
  });
  expect(await refusal(visitor.request('messages', { id: '1', text: 'Hi' }))).toBe(
    '403 channel_off',
  );
  expect(await refusal(ask(workspace, 'widget.js'))).toBe('403 channel_off');
  expect(await refusal(ask({ code: 'nobody' }, 'settings'))).toBe('404 unknown_workspace');
});

test('a token opens only its own visitor’s messages and images', async () => {
  const [{ workspace }, elsewhere] = await Promise.all([newTeam(), newTeam()]);
  const mia = await newVisitor(workspace, 'Mia', server.url);
  const tom = await newVisitor(workspace, 'Tom', server.url);
  const stranger = await newVisitor(elsewhere.workspace, 'Mia', server.url);
  const photo = await noisePicture(40, 30).png().toBuffer();
  await mia.request('messages', { id: '1', imageBase64: photo.toString('base64') });

  const [message] = (await mia.read()).messages;
  const imageUrl = String(message?.imageUrl);
  expect(message).toMatchObject({ kind: 'image', imageSize: { width: 40, height: 30 } });
  expect(Buffer.from(await (await mia.request(imageUrl)).arrayBuffer())).toEqual(photo);
  expect((await tom.read()).messages).toEqual([]);
  expect(await refusal(tom.request(imageUrl))).toBe('404 notFound');

  const [miasPayload] = mia.token.split('.');
  const spliced = `${miasPayload}.${tom.token.split('.')[1]}`;
  for (const token of ['', miasPayload, spliced, stranger.token]) {
    const headers = { Authorization: `Bearer ${token}` };
    for (const route of ['messages', imageUrl]) {
      expect(await refusal(ask(workspace, route, { headers }))).toBe('401 invalid_token');
    }
  }
});

test('a bad or oversized message is refused and stores nothing', async () => {
  const { workspace } = await newTeam();
  const visitor = await newVisitor(workspace, undefined, server.url);
  const post = (body: unknown) => refusal(visitor.request('messages', body));
  const tooLarge = Buffer.alloc(LIMITS.imageBytes + 1).toString('base64');

  expect(await post(null)).toBe('400 invalid_request');
  expect(await post({ text: 'No id' })).toBe('400 invalid_request');
  expect(await post({ id: '1', text: ' \n' })).toBe('400 invalid_request');
  expect(await post({ id: '1', text: 'Both', imageBase64: 'AAAA' })).toBe('400 invalid_request');
  expect(await post({ id: '1', text: '😀'.repeat(20_001) })).toBe('413 text_too_long');
  expect(await post({ id: '1', text: 'Hi', more: 'x'.repeat(300_000) })).toBe('413 too_large');
  expect(await post({ id: '1', imageBase64: 'AAAA' })).toBe('400 invalid_image');
  expect(await post({ id: '1', imageBase64: tooLarge })).toBe('413 image_too_large');
  expect(await refusal(visitor.request('messages?after=-1'))).toBe('400 invalid_request');
  expect((await visitor.read()).messages).toEqual([]);

  await visitor.write('😀'.repeat(20_000));
  expect((await visitor.read()).messages[0]?.text).toBe('😀'.repeat(20_000));
});

test('a visitor’s 61st message in a minute is refused', async () => {
  const { workspace } = await newTeam();
  const visitor = await newVisitor(workspace, undefined, server.url);
  await visitor.write('The first');
  const [customer] = await db.collection(paths.customers(workspace.id)).listDocuments();
  await customer?.update({ 'burst.count': 59 });

  await visitor.write('The sixtieth');
  const refused = visitor.request('messages', { id: '61', text: 'One more' });
  expect(await refusal(refused)).toBe('429 too_many_messages');
});

test('one address gets 60 new visitors a minute', async () => {
  const { workspace } = await newTeam();
  // Ahead of the clock, so that the minute cannot run out on a slow machine.
  const start = new Date(Date.now() + 10 * MINUTE_MS);
  for (let count = 0; count < 58; count += 1) {
    await countNewVisitor(workspace.id, '203.0.113.9', start);
  }
  const register = async (address: string) =>
    (await ask(workspace, 'visitors', { method: 'POST', headers: { 'X-Forwarded-For': address } }))
      .status;

  const racing = await Promise.all([1, 2, 3, 4].map((n) => register(`192.0.2.${n}, 203.0.113.9`)));
  expect(racing.sort()).toEqual([200, 200, 429, 429]);
  expect(await register('203.0.113.10')).toBe(200);
  await countNewVisitor(workspace.id, '203.0.113.9', new Date(start.getTime() + MINUTE_MS));
  expect(await register('203.0.113.9')).toBe(200);
});
