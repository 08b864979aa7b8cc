import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import { eraseCustomer } from '../../functions/src/customers';
import { transferConversation } from '../../functions/src/conversations/callables';
import { updateAgent } from '../../functions/src/team';
import { agentAccepts, customerWrites } from '../support/customer';
import { startFaultProxy } from '../support/faultProxy';
import { expect, test } from '../support/fixtures';
import { callAs } from '../support/functions';
import { button, listedNames, openTab, row, storedText } from '../support/inbox';
import { PASSWORD } from '../support/workspace';

const NOT_ACTIVE = 'Account not active in this workspace';
const OFFLINE = 'Offline – showing saved data';

test('a session runs from sign-in, through a change of role, to dismissal', async ({
  team: { workspace, alice, bob, supervisor },
  phone,
}) => {
  const page = await phone();
  // The device's clock is ten minutes fast.
  await page.clock.setSystemTime(Date.now() + 600_000);
  await page.goto('/');
  async function signInWith(code: string, password: string) {
    await page.getByLabel('Workspace code').fill(code);
    await page.getByLabel('Email').fill(alice.email);
    await page.getByLabel('Password').fill(password);
    await button(page, 'Sign in').click();
  }

  await test.step('each failure has its own message', async () => {
    await button(page, 'Sign in').click();
    await expect(page.getByText('Enter a valid email address')).toBeVisible();
    await signInWith('no-such-shop', PASSWORD);
    await expect(page.getByText(NOT_ACTIVE)).toBeVisible();
    await signInWith(workspace.code, 'not-the-password');
    await expect(page.getByText('Wrong email or password')).toBeVisible();
  });

  await test.step('a forgotten password sends a link', async () => {
    await button(page, 'Forgot password').click();
    await expect(page.getByText('a link to set a new password')).toBeVisible();
    const sent = await fetch(`${local.authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    expect(await sent.text()).toContain(alice.email);
  });

  await test.step('an unreachable service offers a retry', async () => {
    await page.route('**/enterWorkspace', (route) => route.abort(), { times: 1 });
    await signInWith(` ${workspace.code.toUpperCase()} `, PASSWORD);
    await expect(page.getByText(/reach the service/)).toBeVisible();
    await button(page, 'Retry').click();
    await expect(page.getByText('No conversations yet')).toBeVisible();
  });

  await test.step('it survives a restart, and tells the time by the server', async () => {
    await page.reload();
    await customerWrites(workspace, 'Lin', 'Hello');
    await openTab(page, 'Waiting');
    await expect(row(page, 'Lin')).toContainText(/Waiting \d+s/);
  });

  await test.step('a new role takes effect at once, both ways', async () => {
    await agentAccepts(bob, await customerWrites(workspace, 'Omar', 'Only for Bob'));
    await callAs(supervisor, updateAgent, { agentId: alice.id, role: 'supervisor' });
    await openTab(page, 'All');
    await expect.poll(() => storedText(page)).toContain('Only for Bob');

    await callAs(supervisor, updateAgent, { agentId: alice.id, role: 'agent' });
    await expect(page.getByRole('tab', { name: 'All' })).toHaveCount(0);
    await expect.poll(() => storedText(page)).not.toContain('Only for Bob');
  });

  await test.step('a dismissed agent is signed out, and only the code stays', async () => {
    await callAs(supervisor, updateAgent, { agentId: alice.id, active: false });
    await expect(page.getByText(NOT_ACTIVE)).toBeVisible();
    await expect(page.getByLabel('Workspace code')).toHaveValue(workspace.code.toUpperCase());
    expect(await storedText(page)).not.toMatch(/magpie\/(copy|unsent)|authUser/);
  });
});

test('the saved copy stands in while there is no network or no service', async ({
  team: { workspace, alice, supervisor },
  phone,
}) => {
  const take = async (name: string, text: string) =>
    agentAccepts(alice, await customerWrites(workspace, name, text));
  await take('Lin', 'The lid is cracked');
  const moved = await take('Omar', 'Soon with a colleague');
  const erased = await take('Priya', 'Please forget me');
  await customerWrites(workspace, 'Tom', 'Anyone?');

  const proxy = await startFaultProxy();
  const page = await phone(alice, { proxy: { server: proxy.url } });
  page.context().on('close', proxy.stop);
  const messages = page.getByRole('group', { name: 'Messages' });

  await test.step('without a network, actions wait and the lists stay', async () => {
    await openTab(page, 'Waiting');
    await expect(button(page, 'Accept Tom')).toBeEnabled();
    await expect.poll(async () => (await storedText(page)).match(/copy\/thread/g)).toHaveLength(3);
    await page.context().setOffline(true);
    await expect(page.getByText(OFFLINE, { exact: true })).toBeVisible();
    await expect(button(page, 'Accept Tom')).toBeDisabled();
    await page.context().setOffline(false);
    await expect(button(page, 'Accept Tom')).toBeEnabled();
  });

  await test.step('a cold start with no service and no IndexedDB is read-only', async () => {
    proxy.inject('drop');
    await page.addInitScript(() => Reflect.deleteProperty(window, 'indexedDB'));
    await page.goto('/');
    await expect.poll(() => listedNames(page)).toEqual(['Priya', 'Omar', 'Lin']);
    await expect(page.getByText(`${OFFLINE}. Read-only`)).toBeVisible();
    await row(page, 'Lin').click();
    await expect(messages).toContainText('The lid is cracked');
    await expect(button(page, 'Transfer')).toBeDisabled();
    await expect(button(page, 'Close')).toBeDisabled();
    await button(page, 'Back').click();
  });

  await test.step('it comes alive by itself, and forgets what is no longer its own', async () => {
    const { id: conversationId, version } = moved;
    const takeOver = { conversationId, version, toAgentId: supervisor.id };
    await callAs(supervisor, transferConversation, takeOver);
    await callAs(supervisor, eraseCustomer, { customerId: erased.customerId });
    await customerWrites(workspace, 'Lin', 'And the spout too');
    proxy.heal();

    await expect(row(page, 'Lin')).toContainText('And the spout too');
    await expect(page.getByText(OFFLINE)).toHaveCount(0);
    await expect.poll(() => storedText(page)).not.toMatch(/Soon with a colleague|Please forget me/);
  });

  await test.step('a service that stops answering is noticed', async () => {
    await page.clock.install();
    await page.reload();
    await customerWrites(workspace, 'Lin', 'Still there?');
    await expect(row(page, 'Lin')).toContainText('Still there?');
    proxy.inject('stall');
    await expect(async () => {
      await page.clock.fastForward(15_000);
      expect(await page.getByText(OFFLINE, { exact: true }).isVisible()).toBe(true);
    }).toPass();
    await expect(row(page, 'Lin')).toBeVisible();
  });
});
