import type { Page } from '@playwright/test';
import { local } from '../../dev/stack/local';
import { expect, test } from '../support/fixtures';
import { shot } from '../support/pages';
import { connectWidget, openShopChat, shopUrl, widgetOn } from '../support/visitor';
import { servedWidgetSize, WIDGET_BUDGET } from '../support/widgetSize';
import { newTeam } from '../support/workspace';

/** Records each request at the moment the page makes it. Reading the list empties it. */
async function recordFetches(page: Page) {
  await page.addInitScript(`{
    const fetchFirst = fetch;
    window.fetched = [];
    window.fetch = (url, init) => (fetched.push(url.split('/web/')[1]), fetchFirst(url, init));
  }`);
  return () => page.evaluate<string[]>('fetched.splice(0)');
}

function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, hidden);
}

test('the widget is small, and asks for nothing that nobody is looking at', async ({
  team: { workspace },
  desktop,
}) => {
  await connectWidget(workspace);
  const size = await servedWidgetSize(workspace.code);
  expect(size.loader).toBeLessThanOrEqual(WIDGET_BUDGET.loader);
  expect(size.all).toBeLessThanOrEqual(WIDGET_BUDGET.all);

  const page = await desktop();
  const fetched = await recordFetches(page);
  const caching: string[] = [];
  page.on('response', (response) => {
    if (response.url().includes('.js')) caching.push(response.headers()['cache-control']!);
  });
  await page.clock.install();
  await page.goto(shopUrl(workspace));
  const { launcher, thread, write } = widgetOn(page);
  await launcher.waitFor();
  await page.clock.fastForward('05:00');
  expect(await fetched()).toEqual([]);
  expect(caching).toEqual(['public, max-age=300']);

  await launcher.click();
  await expect(thread).toContainText('How can we help?');
  expect(await fetched()).toEqual(['settings']);
  expect(caching[1]).toContain('immutable');
  await shot(page, 'widget-empty');
  await write('Hello');
  await expect(thread).toContainText('You’re next in line');

  await setHidden(page, true);
  expect((await fetched()).at(-1)).toContain('wait=1');
  await page.clock.fastForward('05:00');
  expect(await fetched()).toEqual([]);
  await setHidden(page, false);
  await expect.poll(async () => String(await fetched())).toContain('wait=1');

  await launcher.click();
  await expect(launcher).toHaveAccessibleName('Open chat');
  expect((await fetched()).at(-1)).toContain('wait=0');
});

test('it speaks Chinese on a small phone, waits for pinyin, and ignores the page’s styles', async ({
  phone,
}) => {
  const closedAllWeek = Array<null>(7).fill(null);
  const awayMessage = '我们已下班，明早九点回复您。';
  const { workspace } = await newTeam({ businessHours: closedAllWeek, awayMessage });
  await connectWidget(workspace);
  const viewport = { width: 320, height: 568 };
  const page = await phone(null, { locale: 'zh-CN', viewport, reducedMotion: 'reduce' });
  const { panel, field, thread } = await openShopChat(page, workspace);
  await expect(panel).toContainText('客服不在线，请留言');

  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', {
    text: 'nihao',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await input.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await expect(field).toHaveValue('nihao');
  await input.send('Input.insertText', { text: '你好' });
  await field.press('Enter');
  await expect(thread.locator('.mine .bubble')).toHaveText(['你好']);
  await expect(thread).toContainText(awayMessage);

  const looks = () =>
    thread.getByText('你好').evaluate((bubble) => {
      const style = getComputedStyle(bubble);
      return Array.from(style, (name) => `${name}: ${style.getPropertyValue(name)}`);
    });
  const before = await looks();
  await page.addStyleTag({
    content: `* { font: italic 40px/3 cursive !important; color: red !important; direction: rtl;
      letter-spacing: 9px !important; text-transform: uppercase; --color: red !important }
      body > *, dialog, button { display: none !important; opacity: 0.1 !important }`,
  });
  expect(await looks()).toEqual(before);
  expect(await panel.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
  await shot(page, 'widget-chinese');
});

test('a site that is not allowed cannot chat', async ({ team: { workspace }, desktop }) => {
  await connectWidget(workspace);
  const visitors = `${local.functionsUrl}/ingest/${workspace.code}/web/visitors`;
  const page = await desktop();
  await page.goto(shopUrl(workspace).replace('127.0.0.1', 'localhost'));
  const { launcher, panel } = widgetOn(page);
  await launcher.click();
  await expect(panel.getByRole('alert')).toHaveText('Chat isn’t available here right now');
  await shot(page, 'widget-unavailable');
  const asked = page.evaluate((url) => fetch(url, { method: 'POST' }), visitors);
  await expect(asked).rejects.toThrow('Failed to fetch');

  // Playwright answers a browser's preflights itself.
  const preflight = async (Origin: string) =>
    Object.fromEntries((await fetch(visitors, { method: 'OPTIONS', headers: { Origin } })).headers);
  expect(await preflight(new URL(page.url()).origin)).not.toHaveProperty(
    'access-control-allow-origin',
  );
  expect(await preflight(local.playgroundUrl)).toMatchObject({
    'access-control-allow-origin': local.playgroundUrl,
    'access-control-allow-headers': 'Authorization, Content-Type',
  });
});
