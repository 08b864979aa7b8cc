import type { Page } from '@playwright/test';
import { local } from '../../dev/stack/local';
import { standInCustomer } from '../../dev/standins/client';
import { connectStandIns } from '../../dev/standins/connect';
import { paths } from '../../domain/paths';
import { db } from '../../functions/src/shared/firebase';
import { getButtonByPrefix, getTextbox, openFromMe, readClipboard } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { button } from '../support/inbox';
import { conversationsOf } from '../support/stored';
import { openShopChat } from '../support/visitor';

async function openChannel(page: Page, name: string) {
  await openFromMe(page, 'Channels');
  await getButtonByPrefix(page, name).click();
}

test('WeChat receives messages once valid credentials are saved', async ({ team, phone }) => {
  const { workspace } = team;
  const { wechat } = (await connectStandIns({ workspace })).credentials;
  // Leaves the account registered on the platform only.
  await db.doc(paths.channel(workspace.id, 'wechat')).delete();
  await db.doc(paths.secret(workspace.id, 'wechat')).delete();
  const page = await phone(team.supervisor);
  await openChannel(page, 'WeChat');

  await getTextbox(page, 'AppID').fill(wechat.appId);
  await getTextbox(page, 'Token').fill(wechat.token);
  await getTextbox(page, 'EncodingAESKey').fill('short');
  await button(page, 'Save and switch on').click();
  await expect(getTextbox(page, 'AppSecret')).toHaveAccessibleDescription('Fill this in');
  await expect(page.getByText('Use exactly 43 letters and digits')).toBeVisible();
  await getTextbox(page, 'AppSecret').fill(wechat.appSecret);
  await getTextbox(page, 'EncodingAESKey').fill(wechat.encodingAesKey);
  await button(page, 'Save and switch on').click();
  await expect(getTextbox(page, 'AppSecret')).toHaveValue('');

  await standInCustomer(workspace, 'wechat', 'follower').write('你好');
  expect(await conversationsOf(workspace)).toMatchObject([{ subject: '你好' }]);
});

test('Test connection names the address that the allow-list lacks', async ({ team, phone }) => {
  const { changeStanding } = await connectStandIns(team);
  const page = await phone(team.supervisor);
  await openChannel(page, 'WeChat');

  await changeStanding({ ipAllowed: false });
  await button(page, 'Test connection').click();
  await expect(page.getByText('Add 203.0.113.7 to the IP allow-list').last()).toBeVisible();

  await changeStanding({ ipAllowed: true });
  await button(page, 'Test connection').click();
  await expect(page.getByText('The connection works').last()).toBeVisible();
});

test('a channel that is switched off rejects messages', async ({ team, phone }) => {
  await connectStandIns(team);
  const page = await phone(team.supervisor);
  const enabledSwitch = page.getByRole('switch', { name: 'Receive and send messages' });
  await openChannel(page, 'QQ');

  await enabledSwitch.click();
  await button(page, 'Switch off').click();
  await expect(enabledSwitch).not.toBeChecked();

  const customer = standInCustomer(team.workspace, 'qq', 'lin');
  await expect(customer.write('在吗')).rejects.toThrow('channel_off');
});

test('the widget uses the settings saved on the Channels screen', async ({ team, phone }) => {
  const page = await phone(team.supervisor);
  await openChannel(page, 'Website chat');

  await getTextbox(page, 'Allowed origins').fill(`${local.playgroundUrl}/shop`);
  await getTextbox(page, 'Title').fill('Teahouse');
  await getTextbox(page, 'Greeting').fill('Tea time?');
  await button(page, 'Green').click();
  await button(page, 'Save').click();
  await expect(getTextbox(page, 'Allowed origins')).toHaveValue(local.playgroundUrl);

  const { launcher, panel } = await openShopChat(await phone(), team.workspace);
  await expect(panel).toContainText(/Teahouse.*Tea time\?/);
  await expect(launcher).toHaveCSS('background-color', 'rgb(47, 93, 70)');
});

test('Copy puts the widget’s script tag on the clipboard', async ({ team, phone }) => {
  const page = await phone(team.supervisor, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openChannel(page, 'Website chat');

  await button(page, 'Copy Script tag').click();

  const scriptUrl = `${local.functionsUrl}/ingest/${team.workspace.code}/web/widget.js`;
  await expect.poll(() => readClipboard(page)).toBe(`<script async src="${scriptUrl}"></script>`);
});
