import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { fromRoot } from '../../scripts/paths';
import {
  findAxeViolations,
  findOverflowingText,
  findSmallTouchTargets,
} from '../support/accessibility';
import { customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button, openTab } from '../support/inbox';
import { seedLayoutEdgeCases } from '../support/layoutEdgeCases';
import { openThread } from '../support/ThreadPage';

type Screen = [url: string, expectedText: string, ...sheetButtonNames: (string | RegExp)[]];

const NARROW_PHONE = { viewport: { width: 320, height: 720 }, reducedMotion: 'reduce' } as const;

function listRoutePatterns() {
  return readdirSync(fromRoot('app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '').replace(/\[\w+]/, '[^/]+'))
    .map((route) => new RegExp(`^/${route}(\\?|$)`));
}

async function followSystemTheme(page: Page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Follow the system' }).click();
}

async function expectAccessible(page: Page, label: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await findOverflowingText(page), `${label}: overflowing text`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `${label}: small touch targets`).toEqual([]);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect.soft(await findAxeViolations(page), `${label}: axe, ${colorScheme}`).toEqual([]);
  }
}

async function auditScreens(page: Page, screens: Screen[]) {
  await followSystemTheme(page);
  for (const [url, expectedText, ...sheetButtonNames] of screens) {
    // Navigates through the History API, which avoids a page load for each screen.
    await page.evaluate((nextUrl) => {
      history.pushState(null, '', nextUrl);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await expectAccessible(page, url);

    for (const name of sheetButtonNames) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(button(page, 'Dismiss')).toBeInViewport();
      await expectAccessible(page, `${url}, ${name}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
}

test('every route is accessible in both themes at 320 px', async ({ phone }) => {
  test.slow();
  const data = await seedLayoutEdgeCases();
  const screens: Screen[] = [
    ['/?segment=all', '20418'],
    ['/owed', 'Dismiss'],
    [
      `/conversation/${data.active.id}`,
      'Private note',
      'Transfer',
      'Canned phrases',
      'More',
      /^Tags/,
    ],
    [`/conversation/${data.waiting.id}`, 'Waiting for'],
    [`/conversation/${data.closed.id}`, 'closed this conversation'],
    [`/customer/${data.active.customerId}`, 'First seen'],
    ['/search?q=20418', '20418'],
    ['/history', 'Hello?', /^Dates/],
    ['/library', 'WWW'],
    [`/phrase/${data.phraseId}`, 'Edit phrase'],
    [`/knowledge/${data.knowledgeId}`, 'Edit entry'],
    ['/import', 'CSV'],
    ['/me', 'This device'],
    ['/live', 'Longest wait'],
    ['/reports', 'Median wait'],
    ['/team', 'Members'],
    ['/team/invite', 'Send invitation'],
    ['/team/activity', 'added'],
    [`/team/${data.agentId}`, 'Deactivate'],
    ['/channels', 'Your own app'],
    ['/channels/web', 'Script tag'],
    ['/channels/wechat', 'Server URL'],
    ['/tags', 'WWW'],
    ['/settings', 'Routing', /^Time zone/],
    ['/password', 'Current password'],
    ['/no/such/page', 'Nothing at this address'],
  ];
  const urls = screens.map(([url]) => url);
  for (const pattern of listRoutePatterns()) {
    expect(urls).toContainEqual(expect.stringMatching(pattern));
  }

  await auditScreens(await phone(data.supervisor, NARROW_PHONE), screens);
});

test('the desktop panes and dialogs are accessible in both themes', async ({ desktop }) => {
  const { supervisor, active } = await seedLayoutEdgeCases();
  await auditScreens(await desktop(supervisor, { reducedMotion: 'reduce' }), [
    [`/conversation/${active.id}`, 'First seen', 'Knowledge'],
    ['/me', 'This device', 'Keyboard shortcuts'],
  ]);
});

test('the sign-in screen is accessible in both themes', async ({ team, phone }) => {
  const page = await phone(team.alice, NARROW_PHONE);
  await followSystemTheme(page);
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Workspace code')).toBeVisible();
  await expectAccessible(page, 'Sign-in');
});

test('a new message is announced to screen readers', async ({ team, conversation, phone }) => {
  const thread = await openThread(await phone(team.alice), conversation.customerName);
  await expect(thread.getMessage(conversation.subject)).toBeVisible();
  const devtools = await thread.page.context().newCDPSession(thread.page);
  async function getAccessibleNames() {
    const { nodes } = await devtools.send('Accessibility.getFullAXTree');
    return nodes.map(({ name }) => name?.value);
  }

  await customerWrites(team.workspace, 'Lin', 'Are you there?');

  await expect.poll(getAccessibleNames).toContain('Lin: Are you there?');
});
