import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { DESKTOP, PHONE } from './chromium';
import { agentAccepts, customerWrites } from './customer';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { abortNonLocalRequests, newDevice, signIn } from './pages';
import { openThread, type ThreadPage } from './ThreadPage';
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
  /** Alice's active conversation with the web customer Lin, who has sent one message. */
  conversation: Conversation;
  /** `conversation`, open on Alice's desktop. */
  thread: ThreadPage;
  faultProxy: FaultProxy;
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

  conversation: async ({ team }, provide) => {
    const waiting = await customerWrites(team.workspace, 'Lin', 'My kettle leaks');
    await provide(await agentAccepts(team.alice, waiting));
  },

  thread: async ({ team, conversation, desktop }, provide) =>
    provide(await openThread(await desktop(team.alice), conversation.customerName)),

  faultProxy: async ({}, provide) => {
    const proxy = await startFaultProxy();
    await provide(proxy);
    await proxy.stop();
  },
});

/** Opens `thread` on a phone whose traffic passes through `faultProxy`. */
export const testWithFaults = test.extend({
  thread: async ({ team, conversation, faultProxy, phone }, provide) => {
    const page = await phone(team.alice, { proxy: { server: faultProxy.url } });
    await provide(await openThread(page, conversation.customerName));
  },
});

export { expect };
