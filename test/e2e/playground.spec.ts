import demo from '../../dev/demo.json';
import { local } from '../../dev/stack/local';
import { connectStandIns } from '../../dev/standins/connect';
import { Conversation } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { db } from '../../functions/src/shared/firebase';
import { queryRecords } from '../../functions/src/shared/records';
import { agentAccepts, agentWrites, reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { shot } from '../support/pages';
import { noisePicture } from '../support/pictures';
import { updateAgent } from '../support/workspace';

test('the playground’s phones write to the inbox, and show replies and pushes', async ({
  team: { workspace, alice },
  desktop,
}) => {
  await connectStandIns({ workspace });
  await updateAgent(alice, { pushClientId: 'alices-phone' });
  const page = await desktop();
  await page.goto(local.playgroundUrl);
  for (const { email } of demo.logins) await expect(page.getByText(email)).toBeVisible();
  await shot(page, 'playground-start');

  await page.goto(`${local.playgroundUrl}/phones?workspace=${workspace.code}`);
  const phone = page.getByRole('region', { name: 'Own app' });
  for (const name of ['WeChat', 'QQ', 'Own app']) {
    await page.getByRole('region', { name }).getByRole('log').getByRole('button').click();
    await expect(page.getByText('Sending…')).toBeHidden();
  }
  const found = await queryRecords(Conversation, db.collection(paths.conversations(workspace.id)));
  for (const { data } of found) await agentWrites(alice, await agentAccepts(alice, data), 'On it');
  await expect(page.getByText('On it', { exact: true })).toHaveCount(3);

  const conversation = found.find(({ data }) => data.channel === 'app')!.data;
  const buffer = await noisePicture(160, 120).png().toBuffer();
  await phone
    .locator('[type=file]')
    .setInputFiles({ name: 'cup.png', mimeType: 'image/png', buffer });
  await expect(phone.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 160);
  await expect.poll(async () => (await reread(conversation)).preview.kind).toBe('image');
  await expect(page.getByRole('region', { name: 'Agents’ pushes' })).toContainText('New message');

  await closeByServer(workspace.id, conversation.id, alice);
  await phone.getByRole('button', { name: '5 out of 5' }).click();
  await expect(phone).toContainText('Thanks for your rating');
  expect((await reread(conversation)).rating?.score).toBe(5);
  await shot(page, 'playground-phones');
});
