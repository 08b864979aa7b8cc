import { readClipboard } from '../support/controls';
import { getReplies, getReplyTexts } from '../support/conversations';
import { agentAccepts, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { row } from '../support/inbox';
import { openThread } from '../support/ThreadPage';

test('Enter sends only after an IME composition has ended', async ({ conversation, thread }) => {
  await thread.input.focus();
  const devtools = await thread.page.context().newCDPSession(thread.page);
  const composition = { text: 'nihao', selectionStart: 5, selectionEnd: 5 };
  await devtools.send('Input.imeSetComposition', composition);
  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devtools.send('Input.insertText', { text: '你好' });
  await expect(thread.input).toHaveValue('你好');

  await thread.input.press('Enter');

  await expect.poll(() => getReplyTexts(conversation)).toEqual(['你好']);
});

test('the 2,000-character limit counts an emoji once', async ({ conversation, thread }) => {
  await thread.input.fill('😀'.repeat(2001));
  await thread.input.press('Enter');
  await expect(thread.page.getByText('Too long for one message')).toBeVisible();

  await thread.input.press('Backspace');
  await expect(thread.page.getByText('2000 / 2000')).toBeVisible();
  await thread.input.press('Enter');

  await expect.poll(() => getReplyTexts(conversation)).toEqual(['😀'.repeat(2000)]);
});

test('a draft note is restored as a note, in its own thread only', async ({
  team,
  conversation,
  thread,
}) => {
  const { page } = thread;
  await agentAccepts(team.alice, await customerWrites(team.workspace, 'Tom', 'Hello'));
  await thread.getButton('Private note').click();
  await thread.input.fill('Second parcel lost');
  await openThread(page, 'Tom');
  await expect(thread.input).toHaveValue('');

  await page.reload();
  await expect(row(page, 'Lin')).toContainText(/Draft.*Second parcel lost/);
  await openThread(page, 'Lin');
  await expect(thread.input).toBeFocused();
  await page.keyboard.type(' today\n');

  await expect
    .poll(() => getReplies(conversation))
    .toMatchObject([{ kind: 'note', text: 'Second parcel lost today' }]);
});

test('the text stays in the composer when storage is full', async ({ thread }) => {
  await thread.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });

  await thread.sendMessage('one');

  await expect(thread.page.getByText('storage is full')).toBeVisible();
  await expect(thread.input).toHaveValue('one');
  await expect(thread.getMessage('one')).toHaveCount(0);
});

test('a long press copies a message', async ({ conversation, thread }) => {
  const { page } = thread;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await thread.openMessageMenu(conversation.subject);
  await thread.getButton('Copy').click();

  await expect.poll(() => readClipboard(page)).toBe(conversation.subject);
});
