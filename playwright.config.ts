import './test/setup/environment';
import { defineConfig } from '@playwright/test';
import { local } from './dev/stack/local';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.work/e2e',
  globalSetup: './test/setup/e2e.ts',
  workers: 1,
  // With one worker, projects run in this order. The first one needs empty emulators.
  projects: [
    { name: 'first-run', testMatch: 'firstRun.spec.ts' },
    { name: 'app', testIgnore: 'firstRun.spec.ts' },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous limits: the first call of each function starts an emulator process.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: local.appUrl,
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
