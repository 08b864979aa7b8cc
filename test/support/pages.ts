import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { local } from '../../dev/stack/local';
import type { Agent } from '../../domain/agent';
import { paths } from '../../domain/paths';
import { Workspace } from '../../domain/workspace';
import { requireRecord } from '../../functions/src/shared/records';
import { fromWork } from '../../scripts/paths';
import { PASSWORD } from './workspace';

export async function abortNonLocalRequests(context: BrowserContext) {
  await context.route(/^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/, (route) => route.abort());
}

/** A blank page on a device of its own. */
export async function newDevice(browser: Browser, options: BrowserContextOptions) {
  const context = await browser.newContext({ baseURL: local.appUrl, locale: 'en-US', ...options });
  await abortNonLocalRequests(context);
  // tsx wraps named functions in this helper, also in the code that a script sends to the page.
  await context.addInitScript('globalThis.__name = (target) => target');
  return context.newPage();
}

/** Fills in the sign-in form, in whichever language it shows, and waits for it to go. */
export async function signIn(page: Page, agent: Agent, password = PASSWORD) {
  const workspace = await requireRecord(Workspace, paths.workspace(agent.workspaceId));
  await page.goto(local.appUrl);
  const passwordField = page.locator('input[type=password]');
  await page.locator('input').nth(0).fill(workspace.data.code);
  await page.locator('input').nth(1).fill(agent.email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  const refusal = page.locator('main:has(input[type=password])').getByRole('alert');
  const entered = page.locator('body:not(:has(input[type=password]))');
  await entered.or(refusal).first().waitFor({ state: 'attached', timeout: 60_000 });
  const [reason] = await refusal.allInnerTexts();
  if (reason) throw new Error(`${agent.displayName} could not sign in: ${reason}`);
}

/** Saves .work/shots/<name>.png. */
export async function shot(page: Page, name: string) {
  await page.screenshot({ path: fromWork('shots', `${name}.png`), animations: 'disabled' });
}
