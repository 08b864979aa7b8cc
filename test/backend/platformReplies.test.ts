import { afterAll, describe, expect, test } from 'vitest';
import { local } from '../../dev/stack/local';
import { readImage } from '../../functions/src/images/store';
import { ingest } from '../../functions/src/ingest';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { openChat } from '../support/channels';
import { messagesOf, reread } from '../support/customer';
import { serveFunction } from '../support/functions';
import { noisePicture } from '../support/pictures';
import { inMinutes } from '../support/stored';

const server = await serveFunction(ingest);
afterAll(server.stop);

const photo = await noisePicture(40, 30).png().toBuffer();
const DELIVERED = { deliveryState: 'delivered' };

describe.concurrent.each(['wechat', 'qq'] as const)('%s', (platform) => {
  test('replies outlast an expired token and a busy moment, and a photo arrives whole', async () => {
    const { customer, reply, replyWithPhoto, changeStanding } = await openChat(
      server.url,
      platform,
    );
    await reply('One');
    await changeStanding({ expireTokens: true });
    await customer.behave('busy', 1);
    expect(await reply('Two')).toMatchObject(DELIVERED);
    await changeStanding({ expireTokens: true });
    expect(await replyWithPhoto(photo)).toMatchObject(DELIVERED);

    const received = await customer.received();
    expect(received).toMatchObject([{ text: 'One' }, { text: 'Two' }, { kind: 'image' }]);
    const image = await fetch(local.playgroundUrl + received[2].imageUrl);
    expect(Buffer.from(await image.arrayBuffer())).toEqual(photo);
  });

  test('a customer’s photo is copied after the acknowledgement, by the sweep if need be', async () => {
    const { workspace, thread, customer, fire, stateOf } = await openChat(server.url, platform);
    for (const bytes of [photo, photo, Buffer.from('no image')])
      await customer.write({ imageBase64: bytes.toString('base64') });
    const [first, second, broken] = (await messagesOf(thread)).slice(-3);
    expect(first).toMatchObject({ kind: 'image', imageUrl: null });

    const copied = {
      imageUrl: expect.any(String),
      imageSize: { width: 40, height: 30 },
      imageSource: null,
    };
    expect(await Promise.all([fire(first), fire(first)])).toMatchObject([copied, copied]);
    await sweepWorkspace(workspace, inMinutes(1));
    expect(await stateOf(second)).toMatchObject(copied);
    const place = { workspaceId: workspace.id, conversationId: thread.id, messageId: second.id };
    expect((await readImage(place))?.bytes).toEqual(photo);
    expect(await stateOf(broken)).toMatchObject({
      kind: 'text',
      text: '[Photo unavailable 图片无法获取]',
    });
  });
});

describe.concurrent('WeChat', () => {
  test('a long text that runs out of replies fails, and Retry sends only the rest', async () => {
    const { thread, customer, reply, retry, texts } = await openChat(server.url, 'wechat');
    const [first, second] = ['茶'.repeat(2000), '一😀'.repeat(800)];
    expect(await reply(first)).toMatchObject(DELIVERED);
    const failed = await reply(second);
    expect(failed.failure).toEqual({ reason: 'allowanceUsed', detail: '45047' });
    expect((await customer.chat()).attempts).toBe(6);
    expect(await reread(thread)).toMatchObject({ repliesUsed: 5, failedReplies: 1 });

    await customer.write('And?');
    expect(await retry(failed)).toMatchObject(DELIVERED);
    expect((await texts()).join('')).toBe(first + second);
    expect(await reread(thread)).toMatchObject({ repliesUsed: 1, failedReplies: 0 });
  });

  test('a reply after 48 hours fails with the reason, and is not retried', async () => {
    const { workspace, customer, reply } = await openChat(server.url, 'wechat', 49 * 60);
    expect((await reply('Late')).failure).toEqual({ reason: 'windowClosed', detail: '45015' });
    await sweepWorkspace(workspace, inMinutes(5));
    expect((await customer.chat()).attempts).toBe(1);
  });

  test('a send whose answer is lost fails as unconfirmed, and goes again only when asked', async () => {
    const { workspace, customer, reply, retry, texts } = await openChat(server.url, 'wechat');
    await customer.behave('drop', 1);
    const message = await reply('Once');
    expect(message.failure?.reason).toBe('unconfirmed');
    await sweepWorkspace(workspace, inMinutes(5));
    expect(await texts()).toEqual(['Once']);
    expect(await retry(message)).toMatchObject(DELIVERED);
  });

  test('a customer’s photo waits while the server is not on the IP allow-list', async () => {
    const { workspace, thread, customer, fire, stateOf, changeStanding } = await openChat(
      server.url,
      'wechat',
    );
    await changeStanding({ ipAllowed: false });
    await customer.write({ imageBase64: photo.toString('base64') });
    const message = await fire((await messagesOf(thread)).at(-1));
    expect(message).toMatchObject({ kind: 'image', imageUrl: null });
    await changeStanding({ ipAllowed: true });
    await sweepWorkspace(workspace, inMinutes(1));
    expect(await stateOf(message)).toMatchObject({ imageSize: { width: 40 } });
  });
});

describe.concurrent('QQ', () => {
  test('a send whose answer is lost goes again under the same ids, and arrives once', async () => {
    const { customer, reply, texts } = await openChat(server.url, 'qq');
    await customer.behave('stall');
    const sending = reply('Once');
    await expect.poll(customer.chat).toMatchObject({ attempts: 1 });
    await customer.write('A newer message, with another id');
    await customer.behave('drop', 1);

    expect(await sending).toMatchObject(DELIVERED);
    expect(await texts()).toEqual(['Once']);
    expect((await customer.chat()).attempts).toBe(2);
  });

  test('a late reply is tried once without msg_id, then fails; Retry answers the newest message', async () => {
    const { customer, reply, retry } = await openChat(server.url, 'qq', 61);
    const late = await reply('Late');
    expect(late.failure).toEqual({ reason: 'windowClosed', detail: '40034005' });
    expect((await customer.chat()).attempts).toBe(2);
    await customer.write('Still there?');
    expect(await retry(late)).toMatchObject(DELIVERED);
  });

  test('a fifth reply goes without msg_id where the bot may do that', async () => {
    const { reply, texts, changeStanding } = await openChat(server.url, 'qq');
    for (const text of ['1', '2', '3', '4']) await reply(text);
    expect((await reply('5')).failure?.reason).toBe('allowanceUsed');
    await changeStanding({ proactive: true });
    expect(await reply('6')).toMatchObject(DELIVERED);
    expect(await texts()).toEqual(['1', '2', '3', '4', '6']);
  });
});
