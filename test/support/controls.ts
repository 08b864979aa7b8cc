import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, openTab } from './inbox';

export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const getButtonByPrefix = (page: Page, prefix: string) =>
  page.getByRole('button', { name: new RegExp(`^${prefix}`) });

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Opens a screen from the Me tab. On a phone, the tab bar must be visible. */
export async function openFromMe(page: Page, name: string) {
  await openTab(page, 'Me');
  await button(page, name).click();
}

export async function clickAndConfirm(page: Page, name: string, confirmName = name) {
  await button(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmName, exact: true }).click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path());
}

export async function uploadFile(page: Page, buttonName: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}
