import type { Page } from '@playwright/test';
import { agentAccepts, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button, openTab, row, setForeground, storedText } from '../support/inbox';
import { signIn } from '../support/pages';
import { listPushDevices, listPushes, tapPush } from '../support/pushes';
import { rereadAgent } from '../support/stored';

async function signOutHere(page: Page) {
  await openTab(page, 'Me');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out on this device only').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('pushes reach the phone from sign-in to sign-out', async ({ team, phone, desktop }) => {
  const { workspace, alice } = team;
  for (const name of ['Lin', 'Omar']) {
    await agentAccepts(alice, await customerWrites(workspace, name, 'Hello'));
  }
  const page = await phone();
  let badge: number | undefined;
  await page.exposeFunction('showBadge', (count: number) => (badge = count));
  await page.addInitScript('navigator.setAppBadge = (count) => showBadge(count)');
  await signIn(page, alice);

  const messages = page.getByRole('group', { name: 'Messages' });
  const binding = async () => (await rereadAgent(alice)).pushClientId;
  async function pushFor(name: string, text: string) {
    const { lastCustomerMessageId } = await customerWrites(workspace, name, text);
    const find = async () =>
      (await listPushes(workspace.id)).find(({ data }) => data.messageId === lastCustomerMessageId);
    await expect.poll(find).toMatchObject({ title: 'New message', reachedDevice: true });
    return (await find())!;
  }
  await expect.poll(binding).not.toBeNull();
  const phoneBinding = await binding();

  await test.step('a tap from the background opens the thread at the new message', async () => {
    await setForeground(page, false);
    const push = await pushFor('Lin', 'Are you there?');
    await expect.poll(() => badge).toBe(3);
    await tapPush(push);
    await setForeground(page, true);
    await expect(messages).toContainText('Are you there?');
  });

  await test.step('in front, a notice shows for every thread but the open one', async () => {
    await customerWrites(workspace, 'Lin', 'Good');
    await customerWrites(workspace, 'Omar', 'Me too');
    await expect(page.getByText('New message from Omar')).toBeVisible();
    await expect(page.getByText('New message from Lin', { exact: true })).toHaveCount(0);
    // Lin's thread must be marked read before it closes. Omar's two messages stay unread.
    await expect.poll(() => badge).toBe(2);
    await button(page, 'Open').click();
    await expect(messages).toContainText('Me too');
    await expect.poll(() => badge).toBe(0);
  });

  await test.step('a tap from cold does the same', async () => {
    await page.goto('about:blank');
    await tapPush(await pushFor('Lin', 'One more thing'));
    await page.goto('/');
    await expect(messages).toContainText('One more thing');
    await button(page, 'Back').click();
  });

  await test.step('a desktop comes and goes without touching the binding', async () => {
    await signOutHere(await desktop(alice));
    expect(await binding()).toBe(phoneBinding);
  });

  await test.step('signing out ends the binding', async () => {
    await signOutHere(page);
    expect(await binding()).toBeNull();
    expect(await listPushDevices()).not.toContain(phoneBinding);
  });

  await test.step('offline it warns of unsent replies, unregisters and clears all', async () => {
    await signIn(page, alice);
    await expect.poll(binding).not.toBeNull();
    await row(page, 'Lin').click();
    await expect(messages).toContainText('One more thing');
    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Reply' }).fill('Never sent');
    await button(page, 'Send').click();
    await expect(messages).toContainText('Never sent');
    await button(page, 'Back').click();

    await openTab(page, 'Me');
    await button(page, 'Sign out').click();
    await expect(page.getByText('1 message has not been sent')).toBeVisible();
    await button(page, 'Delete and sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    const keys = Object.keys(JSON.parse(await storedText(page)));
    expect(keys.filter((key) => !key.startsWith('magpie/preference/'))).toEqual([]);
  });
});
