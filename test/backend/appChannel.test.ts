import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { appPush } from '../../dev/standins/pushes';
import { storeChannel } from '../../functions/src/channels/storeChannel';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { ingest } from '../../functions/src/ingest';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { connectedTeam, conversationWith, openChat } from '../support/channels';
import { agentAccepts, agentWrites, messagesOf, reread } from '../support/customer';
import { serveFunction } from '../support/functions';
import { noisePicture } from '../support/pictures';
import { conversationsOf } from '../support/stored';

const server = await serveFunction(ingest);
afterAll(server.stop);

test('the example in the API’s documentation writes, gets the reply and the close, and rates', async () => {
  const { workspace, alice, credentials } = await connectedTeam(server.url);
  const [, source] = /```js\n(.*?)```/s.exec(await readFile('docs/api.md', 'utf8'));
  const env = {
    MAGPIE_URL: `${server.url}/${workspace.code}/app`,
    MAGPIE_SECRET: credentials.app.secret,
    PORT: '0',
  };
  const example = execa(process.execPath, ['--input-type=module'], {
    input: source,
    env,
    reject: false,
    stderr: 'inherit',
  });
  onTestFinished(() => {
    example.kill();
    vi.unstubAllEnvs();
  });
  const lines = example.iterable();
  const nextLine = async () => (await lines.next()).value;

  const callbackUrl = (await nextLine()).replace('Listening on ', '');
  vi.stubEnv('OUTBOUND_ALLOWED_ORIGINS', callbackUrl);
  await storeChannel(workspace.id, { channel: 'app', enabled: true, settings: { callbackUrl } });
  expect(await nextLine()).toBe('Message stored');

  const thread = await agentAccepts(alice, await conversationWith(workspace, 'app', 'user-42'));
  await agentWrites(alice, thread, 'It ships today');
  await closeByServer(workspace.id, thread.id, alice);
  await sweepWorkspace(workspace, new Date());
  expect(await nextLine()).toBe('For user-42: It ships today');
  expect(await nextLine()).toBe('Rating stored');
  expect(await reread(thread)).toMatchObject({
    customerName: 'Lin Wei',
    rating: { score: 5, comment: 'Quick and kind' },
  });
});

test('photos go both ways', async () => {
  const { thread, customer, replyWithPhoto } = await openChat(server.url, 'app');
  const photo = await noisePicture(400, 300).png().toBuffer();
  await customer.write({ imageBase64: photo.toString('base64') });
  expect((await messagesOf(thread)).at(-1)).toMatchObject({
    imageSize: { width: 400, height: 300 },
  });
  expect(await replyWithPhoto(photo)).toMatchObject({ deliveryState: 'delivered' });
  expect(await customer.received()).toMatchObject([{ kind: 'image' }]);
});

test('a callback whose answer is lost comes again under the same id, and a 4xx fails the reply', async () => {
  const { customer, reply, texts } = await openChat(server.url, 'app');
  await customer.behave('drop', 1);
  expect(await reply('Once')).toMatchObject({ deliveryState: 'delivered' });
  await customer.behave('refuse');
  expect((await reply('No')).failure).toEqual({ reason: 'refused', detail: 'HTTP 422' });
  expect(await texts()).toEqual(['Once']);
  expect((await customer.chat()).attempts).toBe(3);
});

test('a signed body that is not one customer’s text or image is refused', async () => {
  const { workspace, credentials, push } = await connectedTeam(server.url);
  const bodies = [
    null,
    { text: 'No user' },
    { userId: 'lin' },
    { userId: 'lin', text: ' ' },
    { userId: 'lin', text: 'Both', imageBase64: 'AAAA' },
    { userId: 'lin', imageBase64: 'AAAA' },
    { userId: 'lin', text: 'Hi', avatarUrl: 'file:///avatar.png' },
    { type: 'message', sender: 'agent', userId: 'lin', text: 'A callback sent back' },
  ];
  for (const body of bodies)
    expect((await push(appPush(credentials.app, JSON.stringify(body)))).status).toBe(400);
  expect(await conversationsOf(workspace)).toEqual([]);
});

test('a rating needs the signature, and counts once, after the close, from its own customer', async () => {
  const { workspace, alice, thread, credentials, push } = await openChat(server.url, 'app');
  async function rate(rating: object, signer = credentials.app) {
    const body = JSON.stringify({ userId: 'lin', conversationId: thread.id, score: 4, ...rating });
    return (await push({ ...appPush(signer, body), path: 'app/ratings' })).status;
  }

  expect(await rate({})).toBe(409);
  await closeByServer(workspace.id, thread.id, alice);
  expect(await rate({}, { secret: 'whsec_AAAA' })).toBe(401);
  expect(await rate({ score: 6 })).toBe(400);
  expect(await rate({ userId: 'wu' })).toBe(404);
  expect([await rate({}), await rate({}), await rate({ score: 1 })]).toEqual([200, 200, 409]);
  expect((await reread(thread)).rating).toMatchObject({ score: 4 });
});
