import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { Conversation } from '../../domain/conversation';
import { agentMessage } from '../../domain/message';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { readImage, storeImage } from '../../functions/src/images/store';
import { db } from '../../functions/src/shared/firebase';
import { queryRecords } from '../../functions/src/shared/records';
import { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { shot } from '../support/pages';
import { noisePicture } from '../support/pictures';
import { connectWidget, openShopChat } from '../support/visitor';

async function newestConversation({ id }: Workspace) {
  const newest = db.collection(paths.conversations(id)).orderBy('createdAt', 'desc').limit(1);
  return (await queryRecords(Conversation, newest))[0]!.data;
}

async function expectAccessible(page: Page) {
  // Takes the fade out, which would be measured as low contrast.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect((await new AxeBuilder({ page }).include('magpie-chat').analyze()).violations).toEqual([]);
}

test('a visitor queues, talks with an agent, finds a reply later and rates the chat', async ({
  team: { workspace, alice, bob },
  desktop,
}) => {
  await connectWidget(workspace, { title: 'Teahouse', greeting: 'Tea time?', color: '#f7c948' });
  const ahead = await customerWrites(workspace, 'Tom', 'I was here first');
  const page = await desktop();
  const { launcher, panel, field, thread, write } = await openShopChat(page, workspace);
  await expect(panel.getByRole('heading', { name: 'Teahouse' })).toBeVisible();
  await expect(thread).toContainText('Tea time?');

  await write('Is <b>this</b> in stock?');
  await expect(thread).toContainText('Is <b>this</b> in stock?');
  await expect(thread).toContainText('You’re number 2 in line');
  await agentAccepts(bob, ahead);
  await expect(thread).toContainText('You’re next in line');
  await shot(page, 'widget-queue');
  const conversation = await agentAccepts(alice, await newestConversation(workspace));
  await expect(panel).toContainText('An agent is with you');

  const typing = (side: string) => db.doc(paths.typing(workspace.id, conversation.id, side));
  await field.fill('Half a thought');
  await expect.poll(async () => (await typing('customer').get()).exists).toBe(true);
  await typing('agent').set({ at: new Date() });
  await expect(thread.getByLabel('Agent is typing')).toBeVisible();
  await agentWrites(alice, conversation, 'Yes, see https://tea.example/kettle.');
  await expect(thread.getByRole('link')).toHaveAttribute('href', 'https://tea.example/kettle');
  await expect(thread.getByLabel('Agent is typing')).toBeHidden();
  const lastMessage = async () => (await messagesOf(conversation)).at(-1);
  await expect.poll(lastMessage).toMatchObject({ deliveryState: 'delivered' });

  await page.goto('about:blank');
  await agentWrites(alice, conversation, 'It also comes in blue');
  await expect.poll(lastMessage).toMatchObject({ queued: false });
  await page.goBack();
  await expect(launcher).toHaveAccessibleName('Open chat, new reply');
  await shot(page, 'widget-unread');
  await launcher.press('Enter');
  await expect(field).toBeFocused();
  await expect(field).toHaveValue('Half a thought');
  await expect(thread).toContainText(/in stock\?.*Yes, see.*It also comes in blue/);

  await field.press('Escape');
  await expect(launcher).toBeFocused();
  await expect(launcher).toHaveAccessibleName('Open chat');
  await agentWrites(alice, conversation, 'Anything else?');
  await expect(launcher).toHaveAccessibleName('Open chat, new reply');
  await launcher.click();

  await closeByServer(workspace.id, conversation.id, alice);
  await panel.getByRole('radio', { name: '4 out of 5' }).check();
  await panel.getByLabel('Add a comment').fill('Quick and kind');
  await expectAccessible(page);
  await shot(page, 'widget-rating');
  await panel.getByRole('button', { name: 'Send rating' }).click();
  await expect(thread).toContainText('Thanks for your feedback');
  expect((await reread(conversation)).rating).toMatchObject({
    score: 4,
    comment: 'Quick and kind',
  });
  await openShopChat(page, workspace);
  await expect(thread).toContainText('This chat has ended');
  await expect(panel.getByRole('radiogroup')).toBeHidden();
});

test('unsent messages survive a reload, and arrive once and in order', async ({ team, phone }) => {
  await connectWidget(team.workspace);
  const page = await phone();
  const { panel, field, thread, write } = await openShopChat(page, team.workspace);
  const retry = panel.getByRole('button', { name: 'Retry' });

  // The message is stored, but its answer is lost, and no poll gets through to tell of it.
  await page.route('**/web/messages?*', (route) => route.abort());
  await page.route('**/web/messages', (route) => route.fetch().then(() => route.abort()));
  await write('One');
  await expect(retry).toHaveCount(1);
  await page.unroute('**/web/messages');
  await retry.click();
  await expect(thread.getByText('Sent', { exact: true })).toBeVisible();

  await page.route('**/web/messages', (route) => route.abort());
  for (const text of ['Two', 'Never mind', 'Three']) await write(text);
  await expect(retry).toHaveCount(3);
  await expect(panel.getByRole('alert')).toHaveText('No connection. Trying again…');
  await panel.getByRole('button', { name: 'Discard' }).nth(1).click();
  await expectAccessible(page);
  await shot(page, 'widget-unsent');

  await page.unroute('**/web/messages');
  await page.unroute('**/web/messages?*');
  await openShopChat(page, team.workspace);
  await expect(thread).toContainText(/One.*Two.*ThreeSent/);

  await page.context().setOffline(true);
  await write('Four');
  await expect(retry).toHaveCount(1);
  await page.context().setOffline(false);
  await expect(thread).toContainText('FourSent');
  const stored = await messagesOf(await newestConversation(team.workspace));
  expect(stored.map(({ text }) => text)).toEqual(['One', 'Two', 'Three', 'Four']);

  await write('长'.repeat(20_001));
  await expect(panel.getByText('This message is too long')).toBeVisible();
  expect(await field.inputValue()).toHaveLength(20_001);
});

test('photos go both ways, upright, resized and with no location', async ({ team, phone }) => {
  const { workspace, alice } = team;
  await connectWidget(workspace);
  const page = await phone();
  const { panel, field, thread } = await openShopChat(page, workspace);
  const attach = (buffer: Buffer) =>
    panel.locator('[type=file]').setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });

  await attach(Buffer.from('not a photo'));
  await expect(panel.getByRole('alert')).toContainText('isn’t a photo');
  const sideways = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } });
  await attach(await sideways.jpeg().toBuffer());
  await expect(panel.getByAltText('Photo')).toBeVisible();
  await shot(page, 'widget-attached');
  await field.press('Enter');
  await expect(thread).toContainText('You’re next in line');

  const conversation = await agentAccepts(alice, await newestConversation(workspace));
  const place = { workspaceId: workspace.id, conversationId: conversation.id, agentId: alice.id };
  const received = await readImage({ ...place, messageId: conversation.lastCustomerMessageId });
  const { width, height, exif } = await sharp(received?.bytes).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);

  const clientId = randomUUID();
  const reply = await noisePicture(320, 200).png().toBuffer();
  const imageSize = await storeImage({ ...place, messageId: clientId }, reply);
  const message = agentMessage({ ...place, clientId }, { kind: 'image', imageSize });
  await db
    .doc(paths.message(workspace.id, conversation.id, clientId))
    .create({ ...message, sentAt: new Date() });
  await expect(thread.getByAltText('Photo').nth(1)).toHaveJSProperty('naturalWidth', 320);
  await expect(thread.getByRole('link', { name: 'Photo' })).toHaveCount(2);
  await shot(page, 'widget-photos');
});
