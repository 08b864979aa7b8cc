import sharp from 'sharp';
import { local } from '../../dev/stack/local';
import { Platform } from '../../dev/standins/api';
import { standInCustomer } from '../../dev/standins/client';
import { connectStandIns } from '../../dev/standins/connect';
import { conversationWith } from '../support/channels';
import { agentAccepts, agentWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { noisePicture } from '../support/pictures';
import { backdate, inMinutes } from '../support/stored';
import { openThread } from '../support/ThreadPage';
import type { Team } from '../support/workspace';

const QUESTION = '杯子碎了 😢';

async function startConversation({ workspace, alice }: Team, platform: Platform) {
  await connectStandIns({ workspace });
  const customer = standInCustomer(workspace, platform, 'lin');
  await customer.write(QUESTION);
  const waiting = await conversationWith(workspace, platform, 'lin');
  return { customer, conversation: await agentAccepts(alice, waiting) };
}

for (const platform of Platform.options) {
  test(`text and a photo make the round trip on ${platform}`, async ({ team, desktop }) => {
    const { customer, conversation } = await startConversation(team, platform);
    const inboundPhoto = await noisePicture(160, 120).jpeg().toBuffer();
    await customer.write({ imageBase64: inboundPhoto.toString('base64') });
    const thread = await openThread(await desktop(team.alice), conversation.customerName);
    await expect(thread.getMessage(QUESTION)).toBeVisible();
    const image = thread.getButton('Open photo').locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', 160);

    await thread.sendMessage('We will send this one 🍵');
    await thread.sendPhoto('image/png', await noisePicture(200, 100).png().toBuffer());

    await expect
      .poll(customer.received)
      .toMatchObject([{ text: 'We will send this one 🍵' }, { kind: 'image' }]);
    const [, { imageUrl }] = await customer.received();
    const response = await fetch(local.playgroundUrl + imageUrl);
    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ width: 200, height: 100 });
  });
}

test('the composer shows the remaining WeChat reply budget', async ({ team, phone }) => {
  const { conversation } = await startConversation(team, 'wechat');
  const page = await phone(team.alice);
  const thread = await openThread(page, conversation.customerName);
  await expect(page.getByText(/^5 replies left on WeChat for 4[78]h$/)).toBeVisible();

  await thread.input.fill('先温杯，再用八十度的水冲泡两分钟。'.repeat(90));
  await expect(page.getByText('This long text will use 3 of the 5 replies left')).toBeVisible();
  await thread.getButton('Send').click();
  await expect(page.getByText('2 replies left')).toBeVisible();

  await backdate(conversation, { lastCustomerMessageAt: inMinutes(-49 * 60) });
  await expect(page.getByText('The reply window has closed')).toBeVisible();
});

test('a reply that WeChat rejects shows the reason and can be retried', async ({ team, phone }) => {
  const { customer, conversation } = await startConversation(team, 'wechat');
  for (const text of ['1', '2', '3', '4', '5']) await agentWrites(team.alice, conversation, text);
  const thread = await openThread(await phone(team.alice), conversation.customerName);

  await thread.sendMessage('Enjoy it');
  await expect(thread.getMessage('Channel rejected message')).toBeVisible();
  await expect(thread.getMessage(/WeChat allows no more replies/)).toBeVisible();
  await customer.write('谢谢');
  await thread.getButton('Retry').click();

  await expect(thread.getMessage('Channel rejected message')).toBeHidden();
  await expect.poll(async () => (await customer.received()).at(-1).text).toBe('Enjoy it');
});

test('retrying an unconfirmed WeChat reply warns of a duplicate', async ({ team, phone }) => {
  const { customer, conversation } = await startConversation(team, 'wechat');
  const thread = await openThread(await phone(team.alice), conversation.customerName);
  await customer.behave('drop', 1);
  await thread.sendMessage('Anything else?');
  await expect(thread.getMessage('Delivery not confirmed')).toBeVisible();

  await thread.getButton('Retry').click();

  await expect(thread.page.getByText('the customer will get it twice')).toBeVisible();
});
