import {
  clickAndConfirm,
  downloadFile,
  getButtonByPrefix,
  getTextbox,
  openFromMe,
} from '../support/controls';
import { customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button } from '../support/inbox';
import { noisePicture } from '../support/pictures';
import { openThread } from '../support/ThreadPage';

test('a customer’s new name and note reach another device', async ({ team, thread, phone }) => {
  const { page } = await openThread(await phone(team.alice), 'Lin');

  await button(page, 'Customer info').click();
  await getTextbox(page, 'Customer name').fill('林小雨');
  await getTextbox(page, 'Customer note').fill('Prefers blue');
  await button(page, 'Back').click();

  await expect(page.getByRole('heading', { name: '林小雨' })).toBeVisible();
  await expect(getTextbox(thread.page, 'Customer name')).toHaveValue('林小雨');
  await expect(getTextbox(thread.page, 'Customer note')).toHaveValue('Prefers blue');
});

test('a customer export contains their images', async ({ team, phone }) => {
  const bytes = await noisePicture(16, 16).png().toBuffer();
  const content = { kind: 'image', bytes } as const;
  const { customerId } = await customerWrites(team.workspace, 'Lin', '', { content });
  const page = await phone(team.supervisor);
  await page.goto(`/customer/${customerId}`);

  const exported = JSON.parse(String(await downloadFile(page, 'Export their data')));

  expect(exported.customer).toMatchObject({ name: 'Lin' });
  expect(Object.values(exported.images)).toEqual([bytes.toString('base64')]);
});

test('the activity log names who blocked and unblocked a customer', async ({
  team,
  conversation,
  desktop,
}) => {
  const page = await desktop(team.supervisor);
  await page.goto(`/conversation/${conversation.id}`);

  await clickAndConfirm(page, 'Block');
  await openFromMe(page, 'Settings');
  await getButtonByPrefix(page, 'Lin').click();
  await button(page, 'Unblock').click();

  await openFromMe(page, 'Team');
  await getButtonByPrefix(page, 'Activity log').click();
  const entries = page.getByRole('button', { name: /^Sam .* a customer/ });
  await expect(entries).toHaveText([/Sam unblocked/, /Sam blocked/]);
});
