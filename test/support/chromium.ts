import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findProgram } from '../../scripts/findProgram';

/** With no browser named or on PATH, Playwright uses the one that it installs itself. */
export const launchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    // Keeps the browser's own background requests on this computer too.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

export const DESKTOP: BrowserContextOptions = { viewport: { width: 1360, height: 850 } };
