import { getButtonByPrefix, getTextbox } from '../support/controls';
import { getReplyTexts } from '../support/conversations';
import { agentWrites, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { storedText } from '../support/inbox';
import { seedLibrary } from '../support/library';
import type { ThreadPage } from '../support/ThreadPage';

const LONG_BODY = Array.from({ length: 150 }, (_, index) => `This is clause ${index}.`).join(' ');

test.beforeEach(async ({ team }) => {
  await seedLibrary(team.alice, 'personal', [
    { shortcut: 'hi', text: 'Hi {customer}, I am {agent}.' },
    { shortcut: 'hold', text: 'One moment.' },
  ]);
  await seedLibrary(team.supervisor, 'public', [
    { title: '退款流程', body: '三个工作日内原路退款。', category: '' },
    { title: 'Terms', body: LONG_BODY, category: '' },
  ]);
});

async function insertPhrase(thread: ThreadPage, shortcut: string) {
  const dialog = thread.page.getByRole('dialog');
  await thread.getButton('Canned phrases').click();
  await dialog.getByText(shortcut, { exact: true }).click();
  await expect(dialog).toHaveCount(0);
}

test('two phrases are inserted at the cursor while offline', async ({ thread }) => {
  await expect.poll(() => storedText(thread.page)).toContain('One moment.');
  await thread.page.context().setOffline(true);
  await thread.input.fill('Yes. OK');
  await thread.input.press('ArrowLeft');
  await thread.input.press('ArrowLeft');

  await insertPhrase(thread, '/hi');
  await insertPhrase(thread, '/hold');

  await expect(thread.input).toHaveValue('Yes. Hi Lin, I am Alice. One moment. OK');
});

test('Enter completes a shortcut without sending', async ({ thread }) => {
  const completions = thread.page.getByRole('group', { name: 'Matching phrases' });
  await thread.input.pressSequentially('Sure. /h');
  await expect(completions.getByRole('button')).toHaveCount(2);

  await thread.input.press('ArrowDown');
  await thread.input.press('Enter');

  await expect(thread.input).toHaveValue('Sure. One moment.');
});

test('an entry is suggested only for a matching question', async ({ team, thread }) => {
  const suggestions = thread.page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
  await expect.poll(() => storedText(thread.page)).toContain('退款流程');
  await expect(suggestions).toHaveCount(0);

  await customerWrites(team.workspace, 'Lin', '我想申请退款谢谢');
  await expect(suggestions).toHaveText(['退款流程']);
  await suggestions.click();

  await expect(thread.input).toHaveValue('三个工作日内原路退款。');
});

test('a long press saves a reply as a phrase', async ({ team, conversation, thread }) => {
  const { page } = thread;
  await agentWrites(team.alice, conversation, '请放心');

  await thread.openMessageMenu('请放心');
  await thread.getButton('Save as phrase').click();
  await getTextbox(page, 'Shortcut').fill('放心');
  await thread.getButton('Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await thread.input.pressSequentially('/放');
  await expect(getButtonByPrefix(page, '/放心')).toContainText('请放心');
});

test('a long knowledge body is inserted whole and sent in parts', async ({
  conversation,
  thread,
}) => {
  const { page } = thread;
  await thread.getButton('Knowledge').click();
  await getTextbox(page, 'Search knowledge').fill('clauses');
  await page.getByRole('dialog').getByText('Terms').click();
  await expect(thread.input).toHaveValue(LONG_BODY);

  await thread.getButton('Send in 2 parts').click();

  await expect.poll(async () => (await getReplyTexts(conversation)).join(' ')).toBe(LONG_BODY);
});
