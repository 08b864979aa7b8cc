import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import { downloadFile, getButtonByPrefix, getTextbox, uploadFile } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { button, openTab, storedText } from '../support/inbox';
import { seedLibrary } from '../support/library';
import { openThread } from '../support/ThreadPage';

const PHRASE = { shortcut: 'hi', text: 'Hello there' };
const KNOWLEDGE = { title: '售后流程', body: '我想申请退款谢谢', category: '售后' };

async function fillNewPhrase(page: Page, { shortcut, text }: typeof PHRASE) {
  await openTab(page, 'Library');
  await button(page, 'New phrase').click();
  await getTextbox(page, 'Shortcut').fill(shortcut);
  await getTextbox(page, 'Text').fill(text);
}

async function deletePhrase(page: Page) {
  await openTab(page, 'Library');
  await getButtonByPrefix(page, '/hi').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Add your first phrase')).toBeVisible();
}

async function openPublicKnowledge(page: Page) {
  await openTab(page, 'Library');
  await openTab(page, 'Knowledge');
  await getButtonByPrefix(page, 'Public').click();
}

async function previewImport(page: Page, csv: Buffer) {
  await button(page, 'Import and export').click();
  await button(page, 'Import from a spreadsheet').click();
  await uploadFile(page, 'Choose a file', 'text/csv', csv);
}

test('a new phrase appears on the desktop and in the picker', async ({
  team,
  conversation,
  phone,
  desktop,
}) => {
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await openTab(desktopPage, 'Library');
  await expect(desktopPage.getByText('Add your first phrase')).toBeVisible();

  await fillNewPhrase(phonePage, PHRASE);
  await button(phonePage, 'Save').click();

  await expect(getButtonByPrefix(desktopPage, '/hi')).toBeVisible();
  await openTab(phonePage, 'Inbox');
  const thread = await openThread(phonePage, conversation.customerName);
  await thread.getButton('Canned phrases').click();
  await expect(phonePage.getByRole('dialog')).toContainText(PHRASE.text);
});

test('the editor shows each limit at its field', async ({ team, phone }) => {
  const page = await phone(team.alice);
  await fillNewPhrase(page, { shortcut: 'x'.repeat(21), text: '' });

  await button(page, 'Save').click();

  await expect(getTextbox(page, 'Shortcut')).toHaveAccessibleDescription(/at most 20 characters/);
  await expect(getTextbox(page, 'Text')).toHaveAccessibleDescription('This can’t be empty');
});

test('a shortcut is unique regardless of case, width and spaces', async ({ team, phone }) => {
  await seedLibrary(team.alice, 'personal', [PHRASE]);
  const page = await phone(team.alice);
  await fillNewPhrase(page, { shortcut: ' ＨＩ', text: 'Another greeting' });

  await button(page, 'Save').click();

  await expect(getTextbox(page, 'Shortcut')).toHaveAccessibleDescription(/already in use/);
});

test('a save that fails offline keeps the input', async ({ team, phone }) => {
  const page = await phone(team.alice);
  await fillNewPhrase(page, PHRASE);
  await page.context().setOffline(true);

  await button(page, 'Save').click();

  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(getTextbox(page, 'Text')).toHaveValue(PHRASE.text);
});

test('a deletion and its Undo reach another device', async ({ team, phone, desktop }) => {
  await seedLibrary(team.alice, 'personal', [PHRASE]);
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await openTab(desktopPage, 'Library');

  await deletePhrase(phonePage);
  await expect(desktopPage.getByText('Add your first phrase')).toBeVisible();

  await button(phonePage, 'Undo').click();
  await expect(getButtonByPrefix(desktopPage, '/hi')).toBeVisible();
});

test('a restart applies a deletion made while the app was closed', async ({
  team,
  phone,
  desktop,
}) => {
  await seedLibrary(team.alice, 'personal', [PHRASE]);
  const [phonePage, desktopPage] = await Promise.all([phone(team.alice), desktop(team.alice)]);
  await expect.poll(() => storedText(phonePage)).toContain(PHRASE.text);
  await phonePage.goto('about:blank');

  await deletePhrase(desktopPage);
  await phonePage.goto('/library');

  await expect(phonePage.getByText('Add your first phrase')).toBeVisible();
});

test('an agent sees a supervisor’s edit to a public entry read-only', async ({
  team,
  phone,
  desktop,
}) => {
  await seedLibrary(team.supervisor, 'public', [KNOWLEDGE]);
  const pages = await Promise.all([phone(team.alice), desktop(team.supervisor)]);
  const [agentPage, supervisorPage] = pages;
  for (const page of pages) {
    await openPublicKnowledge(page);
    await getButtonByPrefix(page, KNOWLEDGE.title).click();
  }

  await getTextbox(supervisorPage, 'Title').fill('退款流程');
  await button(supervisorPage, 'Save').click();

  await expect(agentPage.getByRole('heading', { name: '退款流程' })).toBeVisible();
  await expect(agentPage.getByRole('button', { name: /Edit|Save|Delete/ })).toHaveCount(0);
  await expect(agentPage.getByRole('textbox')).toHaveCount(0);
});

test('search applies within the selected category', async ({ team, phone }) => {
  const otherEntry = { title: 'Oolong', body: 'In stock', category: 'Products' };
  await seedLibrary(team.supervisor, 'public', [KNOWLEDGE, otherEntry]);
  const page = await phone(team.alice);
  await openPublicKnowledge(page);
  await button(page, 'Category').click();
  await page.getByRole('radio', { name: KNOWLEDGE.category }).click();

  await getTextbox(page, 'Search knowledge').fill('stock');
  await expect(page.getByText('No matches')).toBeVisible();

  await getTextbox(page, 'Search knowledge').fill('退款');
  await expect(getButtonByPrefix(page, KNOWLEDGE.title)).toBeVisible();
});

test('a GBK import reports its invalid row and adds the others', async ({ team, desktop }) => {
  const productRows = Array.from({ length: 120 }, (_, index) => `Tea ${index};In stock;Products`);
  const rows = ['知识库', '标题;正文;分类', '售后流程;我想申请退款谢谢;售后', '', '没有正文;;'];
  const page = await desktop(team.supervisor);
  await openPublicKnowledge(page);

  await previewImport(page, iconv.encode([...rows, ...productRows].join('\r\n'), 'gbk'));
  await expect(page.getByText('Row 5').locator('..')).toContainText('Body is empty');
  await button(page, 'Import 121').click();

  await expect(page.getByText('121 entries added')).toBeVisible();
  await expect(button(page, 'Public 121')).toBeVisible();
});

test('an export with an escaped formula imports back unchanged', async ({ team, desktop }) => {
  await seedLibrary(team.supervisor, 'public', [{ ...KNOWLEDGE, title: '=退款流程' }]);
  const page = await desktop(team.supervisor);
  await openPublicKnowledge(page);
  await expect(getButtonByPrefix(page, '=退款流程')).toBeVisible();

  await button(page, 'Import and export').click();
  const csv = await downloadFile(page, 'Export this list as CSV');
  expect(csv.toString()).toContain("\r\n'=退款流程,我想申请退款谢谢,售后");

  await previewImport(page, csv);
  await expect(page.getByText('This file has nothing new to add.')).toBeVisible();
});
