import { expect, test } from '../support/fixtures';
import { button, openTab, row } from '../support/inbox';
import { ThreadPage } from '../support/ThreadPage';
import { PASSWORD } from '../support/workspace';

test('a conversation URL survives sign-in and reload', async ({ team, conversation, desktop }) => {
  const page = await desktop();
  const firstMessage = new ThreadPage(page).getMessage(conversation.subject);

  await page.goto(`/conversation/${conversation.id}`);
  await page.getByLabel('Workspace code').fill(team.workspace.code);
  await page.getByLabel('Email').fill(team.alice.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(firstMessage).toBeVisible();

  await page.reload();
  await expect(firstMessage).toBeVisible();
});

test('resizing changes the panes and keeps the draft', async ({ thread }) => {
  const { page } = thread;
  const customerPanel = page.getByRole('region', { name: 'Customer' });
  await thread.input.fill('Half a thought');

  for (const { width, hasList, hasPanel } of [
    { width: 820, hasList: true, hasPanel: false },
    { width: 390, hasList: false, hasPanel: false },
    { width: 1360, hasList: true, hasPanel: true },
  ]) {
    await page.setViewportSize({ width, height: 850 });
    await expect(row(page, 'Lin')).toBeVisible({ visible: hasList });
    await expect(customerPanel).toBeVisible({ visible: hasPanel });
    await expect(thread.input).toHaveValue('Half a thought');
    await expect(thread.input).toBeFocused();
  }
});

test('Back and Forward retrace threads and tabs', async ({ conversation, thread }) => {
  const { page } = thread;
  await expect(page).toHaveURL(`/conversation/${conversation.id}`);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'No conversation open' })).toBeVisible();
  await page.goForward();
  await expect(thread.input).toBeVisible();

  await openTab(page, 'History');
  await expect(page).toHaveURL('/history');
  await page.goBack();
  await expect(row(page, 'Lin')).toBeVisible();
});

test('switching tabs asks before it closes an editor with changes', async ({ team, desktop }) => {
  const page = await desktop(team.alice);
  await page.goto('/phrase/new');
  await page.getByLabel('Shortcut').fill('hi');

  await openTab(page, 'Inbox');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Shortcut')).toHaveValue('hi');

  await openTab(page, 'Inbox');
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
});

test('the language and dates follow the device', async ({ team, conversation, phone }) => {
  const page = await phone(team.alice, { locale: 'zh-CN' });
  await row(page, conversation.customerName).click();
  await expect(page.getByText('今天')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('the chosen language and theme persist across a restart', async ({ team, phone }) => {
  const page = await phone(team.alice, { locale: 'zh-CN' });
  await page.getByRole('tab', { name: '我', exact: true }).click();
  await page.getByRole('button', { name: '语言' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

  await page.reload();

  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});
