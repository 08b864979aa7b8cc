import type { Locator, Page } from '@playwright/test';
import { uploadFile } from './controls';
import { button, row } from './inbox';

/** Page object for the conversation screen, in English. */
export class ThreadPage {
  readonly messageList: Locator;
  readonly input: Locator;

  constructor(readonly page: Page) {
    this.messageList = page.getByRole('group', { name: 'Messages' });
    this.input = page.getByRole('textbox', { name: /^(Reply|Private note)$/ });
  }

  getButton(name: string) {
    return button(this.page, name);
  }

  getMessage(text: string | RegExp) {
    return this.messageList.getByText(text, { exact: true });
  }

  async sendMessage(text: string) {
    await this.input.fill(text);
    await this.getButton('Send').or(this.getButton('Add note')).click();
  }

  async sendPhoto(mimeType: string, buffer: Buffer) {
    await uploadFile(this.page, 'Choose a photo', mimeType, buffer);
    await this.page.getByRole('img', { name: 'Photo to send' }).waitFor();
    await this.getButton('Send photo').click();
  }

  async openMessageMenu(text: string) {
    await this.getMessage(text).hover();
    await this.page.mouse.down();
    await this.getButton('Copy').waitFor();
    await this.page.mouse.up();
  }

  /** Sorts by position, because the list recycles elements and their DOM order differs. */
  getTextsInOrder(pattern: RegExp) {
    return this.getMessage(pattern).evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
  }
}

/** Opens the customer's row in the visible list. */
export async function openThread(page: Page, customerName: string) {
  await row(page, customerName).getByText(customerName, { exact: true }).click();
  await page.getByRole('heading', { name: customerName }).first().waitFor();
  return new ThreadPage(page);
}
