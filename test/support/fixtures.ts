import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Agent } from '../../domain/agent';
import { DESKTOP, PHONE } from './chromium';
import { abortNonLocalRequests, newDevice, signIn } from './pages';
import { newTeam, type Team } from './workspace';

/** Opens a new device signed in as the agent, or with no agent, on a blank page. */
type OpenDevice = (agent?: Agent | null, options?: BrowserContextOptions) => Promise<Page>;

interface Fixtures {
  team: Team;
  /** Uncaught errors of every page. Any that are left at the end fail the test. */
  pageErrors: Error[];
  device: OpenDevice;
  phone: OpenDevice;
  desktop: OpenDevice;
}

export const test = base.extend<Fixtures>({
  team: async ({}, provide) => provide(await newTeam()),

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors.map((error) => error.stack || error.message)).toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await abortNonLocalRequests(context);
    await provide(context.on('weberror', (event) => pageErrors.push(event.error())));
  },

  device: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (agent, options = {}) => {
      const page = await newDevice(browser, options);
      contexts.push(page.context().on('weberror', (event) => pageErrors.push(event.error())));
      if (agent) await signIn(page, agent);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  phone: ({ device }, provide) =>
    provide((agent, options) => device(agent, { ...PHONE, ...options })),

  desktop: ({ device }, provide) =>
    provide((agent, options) => device(agent, { ...DESKTOP, ...options })),
});

export { expect };
