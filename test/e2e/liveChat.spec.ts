import type { Locator } from '@playwright/test';
import { agentAccepts } from '../support/customer';
import { test as base, expect } from '../support/fixtures';
import { conversationsOf } from '../support/stored';
import { openThread } from '../support/ThreadPage';
import { connectWidget, openShopChat } from '../support/visitor';

/** Replaces `thread` with Alice's side of a conversation that a visitor started in `widget`. */
const test = base.extend<{ widget: Awaited<ReturnType<typeof openShopChat>> }>({
  widget: async ({ team, phone }, provide) => {
    await connectWidget(team.workspace);
    await provide(await openShopChat(await phone(), team.workspace));
  },
  thread: async ({ team, widget, desktop }, provide) => {
    await widget.write('Is it on its way?');
    await expect.poll(() => conversationsOf(team.workspace)).toHaveLength(1);
    const [conversation] = await conversationsOf(team.workspace);
    await agentAccepts(team.alice, conversation);
    await provide(await openThread(await desktop(team.alice), conversation.customerName));
  },
});

/** A typing signal is not retried, so one keystroke is not guaranteed to show the indicator. */
async function typeUntilVisible(input: Locator, indicator: Locator) {
  await expect(async () => {
    await input.press('a');
    await expect(indicator).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
}

test('each side sees the other typing', async ({ widget, thread }) => {
  await typeUntilVisible(widget.field, thread.page.getByText('typing…'));
  await typeUntilVisible(thread.input, widget.panel.getByRole('img', { name: 'Agent is typing' }));
});

test('a private note does not reach the widget', async ({ widget, thread }) => {
  await thread.getButton('Private note').click();
  await thread.sendMessage('Second parcel lost');
  await expect(thread.getMessage('Private note')).toBeVisible();
  await expect(thread.input).toHaveValue('');
  await thread.getButton('Back to reply').click();
  await thread.sendMessage('It ships today');

  await expect(thread.getMessage(/Delivered$/)).toBeVisible();
  await expect(widget.thread).toContainText('It ships today');
  await expect(widget.thread).not.toContainText('parcel lost');
});

test('a rating from the widget appears in the closed thread', async ({ widget, thread }) => {
  await expect(thread.getMessage('Is it on its way?')).toBeVisible();
  await thread.getButton('Close').click();

  await widget.panel.getByLabel('4 out of 5').click();
  await widget.panel.getByRole('button', { name: 'Send rating' }).click();

  await expect(thread.getMessage('Rated 4 of 5')).toBeInViewport();
});
