import { expect, test } from '../support/fixtures';
import { button, openTab, row } from '../support/inbox';
import { listPushDevices } from '../support/pushes';
import { rereadAgent } from '../support/stored';
import { openThread } from '../support/ThreadPage';

test('a status set on the desktop appears on the phone', async ({ team, phone, desktop }) => {
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await openTab(desktopPage, 'Me');
  await openTab(desktopPage, 'Online');
  await expect(phonePage.getByRole('button', { name: 'Your status: Online' })).toBeVisible();
});

test('reading on the desktop clears unread on the phone', async ({
  team,
  conversation,
  phone,
  desktop,
}) => {
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await expect(phonePage.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await openThread(desktopPage, conversation.customerName);

  await expect(phonePage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('the phone’s open thread follows a reply and a close on the desktop', async ({
  team,
  thread,
  phone,
}) => {
  const phoneThread = await openThread(await phone(team.alice), 'Lin');

  await thread.sendMessage('It ships today.');
  await expect(phoneThread.getMessage('It ships today.')).toBeVisible();

  await thread.getButton('Close').click();
  await expect(phoneThread.getMessage('Alice closed this conversation')).toBeVisible();
  await expect(phoneThread.input).toHaveCount(0);
});

test('the desktop’s History follows a close and a reopen on the phone', async ({
  team,
  conversation,
  phone,
  desktop,
}) => {
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await openTab(desktopPage, 'History');
  const phoneThread = await openThread(phonePage, conversation.customerName);

  await phoneThread.getButton('Close').click();
  await expect(row(desktopPage, 'Lin')).toBeVisible();

  await phoneThread.getButton('Reopen').click();
  await expect(row(desktopPage, 'Lin')).toBeHidden();
});

test('signing in and out on the desktop keeps the phone’s push binding', async ({
  team,
  phone,
  desktop,
}) => {
  const getPushClientId = async () => (await rereadAgent(team.alice)).pushClientId;
  await phone(team.alice);
  await expect.poll(getPushClientId).not.toBeNull();
  const expected = await getPushClientId();

  const desktopPage = await desktop(team.alice);
  await openTab(desktopPage, 'Me');
  await button(desktopPage, 'Sign out').click();
  await expect(button(desktopPage, 'Sign in')).toBeVisible();

  expect(await getPushClientId()).toBe(expected);
  expect(await listPushDevices()).toContain(expected);
});
