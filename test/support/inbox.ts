import type { Page } from '@playwright/test';

/** The rows on show in Inbox, History or the owed list. */
export const rows = (page: Page) => page.getByTestId('conversation-row').filter({ visible: true });

export const row = (page: Page, name: string) =>
  rows(page).filter({ has: page.getByText(name, { exact: true }) });

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Opens a tab or a segment, whatever count follows its name. */
export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();

/** Customers from top to bottom. The list recycles its rows, so their order in the page differs. */
export function listedNames(page: Page) {
  return rows(page).evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.innerText.split('\n')[0]),
  );
}

export function setForeground(page: Page, foreground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    foreground ? 'visible' : 'hidden',
  );
}

/** Every key and value that the app has stored. */
export const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
