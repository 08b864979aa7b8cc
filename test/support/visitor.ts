import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { local } from '../../dev/stack/local';
import { DEFAULT_WEB_SETTINGS, type ChannelSettings } from '../../domain/channels';
import type { ChatFeed } from '../../domain/webChat';
import type { Workspace } from '../../domain/workspace';
import { storeChannel } from '../../functions/src/channels/storeChannel';

/** Switches the web channel on for the demo shop's origin. */
export function connectWidget(workspace: Workspace, changes: Partial<ChannelSettings<'web'>> = {}) {
  const settings = { ...DEFAULT_WEB_SETTINGS, allowedOrigins: [local.playgroundUrl], ...changes };
  return storeChannel(workspace.id, { channel: 'web', enabled: true, settings });
}

/** A visitor who uses the web API with no browser. `ingestUrl` is the ingest function's address. */
export async function newVisitor(
  workspace: Pick<Workspace, 'code'>,
  displayName?: string,
  ingestUrl = `${local.functionsUrl}/ingest`,
) {
  let token = '';
  const request = (route: string, body?: unknown) =>
    fetch(`${ingestUrl}/${workspace.code}/web/${route}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  async function succeed<Answer>(route: string, body?: unknown) {
    const response = await request(route, body);
    if (!response.ok) throw new Error(`${route}: ${response.status} ${await response.text()}`);
    return (await response.json()) as Answer;
  }

  ({ token } = await succeed<{ token: string }>('visitors', { displayName }));
  return {
    token,
    request,
    write: (text: string, id: string = randomUUID()) => succeed('messages', { id, text }),
    /** With a cursor it waits for news. `more` holds further query parameters. */
    read: (after?: number, more = '') =>
      succeed<ChatFeed>(after === undefined ? 'messages' : `messages?after=${after}&${more}`),
  };
}

/** The widget on a page, in either language. */
export function widgetOn(page: Page) {
  const launcher = page.locator('magpie-chat #launcher');
  const panel = page.locator('magpie-chat dialog');
  const field = panel.getByRole('textbox', { name: /Write a message|输入消息/ });
  async function write(text: string) {
    await field.fill(text);
    await field.press('Enter');
  }
  return { launcher, panel, field, thread: panel.getByRole('log'), write };
}

export function shopUrl({ code }: Pick<Workspace, 'code'>) {
  return `${local.playgroundUrl}/shop?workspace=${code}`;
}

/** Opens the chat in the demo shop. The workspace must allow it: see `connectWidget`. */
export async function openShopChat(page: Page, workspace: Pick<Workspace, 'code'>) {
  await page.goto(shopUrl(workspace));
  const widget = widgetOn(page);
  await widget.launcher.click();
  await widget.field.waitFor();
  return widget;
}
