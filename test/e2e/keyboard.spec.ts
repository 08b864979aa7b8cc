import { getTextbox } from '../support/controls';
import { getReplyTexts } from '../support/conversations';
import { agentAccepts, customerWrites, reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { listedNames } from '../support/inbox';
import { seedLibrary } from '../support/library';
import { ThreadPage } from '../support/ThreadPage';

test('an agent takes a conversation from Waiting to closed by keyboard', async ({
  team,
  desktop,
}) => {
  const conversation = await customerWrites(team.workspace, 'Ana', 'Where is my order?');
  await seedLibrary(team.alice, 'personal', [{ shortcut: 'thanks', text: 'Thanks for waiting.' }]);
  const page = await desktop(team.alice);
  const thread = new ThreadPage(page);
  await expect(page.getByRole('tab', { name: 'Waiting 1' })).toBeVisible();

  await page.keyboard.press('Alt+a');
  await expect(thread.getMessage('Where is my order?')).toBeVisible();
  await expect(thread.input).toBeFocused();
  await page.keyboard.press('Alt+p');
  await expect(page.getByRole('dialog').getByText('Thanks for waiting.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(thread.input).toBeFocused();
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Is it 20418?\n');
  await expect(thread.getMessage(/Is it 20418/)).toBeVisible();
  await page.keyboard.press('Alt+c');

  await expect(page.getByRole('heading', { name: 'No conversation open' })).toBeVisible();
  expect((await reread(conversation)).state).toBe('closed');
  expect(await getReplyTexts(conversation)).toEqual(['Thanks for waiting.\nIs it 20418?']);
});

test('shortcuts move between conversations', async ({ team, conversation, thread }) => {
  const { page } = thread;
  await agentAccepts(team.alice, await customerWrites(team.workspace, 'Ben', 'Ship to Oslo?'));
  await expect.poll(() => listedNames(page)).toEqual(['Ben', 'Lin']);

  for (const [shortcut, expectedMessage] of [
    ['Alt+l', 'Ship to Oslo?'],
    ['Alt+j', conversation.subject],
    ['Alt+k', 'Ship to Oslo?'],
    ['Alt+c', conversation.subject],
  ]) {
    await page.keyboard.press(shortcut);
    await expect(thread.getMessage(expectedMessage)).toBeVisible();
  }
  await page.keyboard.press('Alt+/');
  await expect(getTextbox(page, 'Search by customer name')).toBeFocused();
});

test('a dialog traps the focus and returns it on Escape', async ({ thread }) => {
  const { page } = thread;
  const dialog = page.getByRole('dialog');
  await expect(thread.input).toBeFocused();

  for (const shortcut of ['Alt+r', 'Alt+o']) {
    await page.keyboard.press(shortcut);
    await expect(dialog).toBeVisible();
    for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Alt+c']) {
      await page.keyboard.press(key);
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');
    await expect(thread.input).toBeFocused();
  }
});

test('? lists the shortcuts', async ({ team, desktop }) => {
  const page = await desktop(team.alice);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.keyboard.press('?');
  await expect(page.getByRole('dialog')).toContainText('Accept the oldest waiting');
});
