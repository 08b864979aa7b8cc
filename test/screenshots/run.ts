import '../setup/environment';
import { mkdirSync } from 'node:fs';
import { chromium, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import demo from '../../dev/demo.json';
import { loadDemo } from '../../dev/demo/load';
import { startBackend } from '../../dev/stack/backend';
import { local } from '../../dev/stack/local';
import { startTogether } from '../../dev/stack/service';
import { withoutTriggers } from '../../dev/stack/upkeep';
import type { Agent } from '../../domain/agent';
import { paths } from '../../domain/paths';
import { Workspace } from '../../domain/workspace';
import { summarizeEvents } from '../../functions/src/reports/summarizeEvents';
import { workspaceIdOf } from '../../functions/src/shared/ids';
import { requireRecord } from '../../functions/src/shared/records';
import { runCommand } from '../../scripts/command';
import { fromRoot } from '../../scripts/paths';
import { serveApp } from '../setup/serveApp';
import { DESKTOP, launchOptions, PHONE } from '../support/chromium';
import { openFromMe } from '../support/controls';
import { button, openTab } from '../support/inbox';
import { newDevice, signIn } from '../support/pages';
import { agentsOf } from '../support/stored';
import { openThread } from '../support/ThreadPage';

const OUTPUT_DIRECTORY = fromRoot('docs/images');
const FEATURED_CUSTOMER = '陈晓雨';
const ANIMATION_WAIT_MS = 1000;
const GAP_PIXELS = 24;
const [SUPERVISOR_LOGIN] = demo.logins;

async function captureScreen(page: Page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  return page.screenshot();
}

async function savePhoneImage(browser: Browser, supervisor: Agent) {
  const page = await newDevice(browser, PHONE);
  await signIn(page, supervisor, SUPERVISOR_LOGIN.password);
  await openTab(page, 'All');
  const inbox = await captureScreen(page);
  await openThread(page, FEATURED_CUSTOMER);
  const thread = await captureScreen(page);
  await button(page, 'Transfer').click();
  const transfer = await captureScreen(page);
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await openFromMe(page, 'Reports');
  const reports = await captureScreen(page);

  const screens = [inbox, thread, transfer, reports];
  await sharp(screens, {
    join: { across: screens.length, shim: GAP_PIXELS, background: '#2c3240' },
  })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/phone.png`);
}

async function saveDesktopImage(browser: Browser, supervisor: Agent) {
  const page = await newDevice(browser, DESKTOP);
  await signIn(page, supervisor, SUPERVISOR_LOGIN.password);
  await openTab(page, 'All');
  await openThread(page, FEATURED_CUSTOMER);
  await sharp(await captureScreen(page))
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/desktop.png`);
}

async function loadDemoSupervisor() {
  await withoutTriggers(() => loadDemo([local.playgroundUrl]));
  const workspacePath = paths.workspace(workspaceIdOf(demo.workspaceCode));
  const { data: workspace } = await requireRecord(Workspace, workspacePath);
  await summarizeEvents(workspace);
  return (await agentsOf(workspace)).find(({ email }) => email === SUPERVISOR_LOGIN.email);
}

runCommand(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const stopServices = await startTogether([startBackend({ name: 'screenshots' }), serveApp()]);
  const browser = await chromium.launch(launchOptions);
  try {
    const supervisor = await loadDemoSupervisor();
    await savePhoneImage(browser, supervisor);
    await saveDesktopImage(browser, supervisor);
  } finally {
    await browser.close();
    await stopServices();
  }
});
