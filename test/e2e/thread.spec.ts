import type { Locator } from '@playwright/test';
import { paths } from '../../domain/paths';
import { db } from '../../functions/src/shared/firebase';
import { getReplies, seedMessageHistory, takeOverConversation } from '../support/conversations';
import { agentWrites, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { storedText } from '../support/inbox';
import { openThread, ThreadPage } from '../support/ThreadPage';

const getSeededMessage = (thread: ThreadPage, index: number) =>
  thread.getMessage(new RegExp(`^#${index}\\b`));

async function scrollUntilVisible(thread: ThreadPage, target: Locator, deltaY: number) {
  await thread.messageList.hover();
  await expect(async () => {
    await thread.page.mouse.wheel(0, deltaY);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a link in Chinese text ends at the punctuation', async ({ team, thread }) => {
  const url = 'https://shop.example.com/order/20418';
  await customerWrites(team.workspace, 'Lin', `请看${url}，谢谢`);
  await expect(thread.messageList.getByRole('link')).toHaveAttribute('href', url);
});

test('the list stays at its end when the last message grows', async ({
  team,
  conversation,
  phone,
}) => {
  await seedMessageHistory(conversation, 15);
  const thread = await openThread(await phone(team.alice), 'Lin');
  const reply = await agentWrites(team.alice, conversation, 'On its way');
  const replyRef = db.doc(paths.message(team.workspace.id, conversation.id, reply.id));
  await expect(thread.getMessage('On its way')).toBeInViewport();
  await expect.poll(async () => (await replyRef.get()).get('queued')).toBe(false);

  await replyRef.update({ deliveryState: 'failed', failure: { reason: 'refused', detail: null } });

  await expect(thread.getMessage('Channel rejected message')).toBeInViewport();
  await expect(thread.getButton('Retry')).toBeInViewport({ ratio: 1 });
});

test('the scroll position holds when older and newer messages arrive', async ({
  team,
  conversation,
  phone,
}) => {
  await seedMessageHistory(conversation, 60);
  const page = await phone(team.alice);
  const thread = await openThread(page, 'Lin');
  await expect(thread.getMessage(conversation.subject)).toBeInViewport();
  // Reaching the top offline delays the next page until the position has been measured.
  await page.context().setOffline(true);
  const loadError = thread.getMessage('Could not load more messages');
  await scrollUntilVisible(thread, loadError, -3000);
  await page.context().setOffline(false);
  await expect(page.getByText('Offline – showing saved data')).toHaveCount(0);
  const getAnchorTop = async () => (await getSeededMessage(thread, 22).boundingBox()).y;
  const expectedTop = await getAnchorTop();

  await loadError.locator('..').getByRole('button').click();
  await expect(getSeededMessage(thread, 21)).toBeVisible();
  await customerWrites(team.workspace, 'Lin', 'Hello?');
  await expect(thread.getButton('1 new message')).toBeVisible();

  await expect.poll(getAnchorTop).toBeCloseTo(expectedTop, 0);
});

test('a link to an old message pages forward to the newest', async ({
  team,
  conversation,
  phone,
}) => {
  const messageIds = await seedMessageHistory(conversation, 100);
  const thread = new ThreadPage(await phone(team.alice));

  await thread.page.goto(`/conversation/${conversation.id}?message=${messageIds[10]}`);

  await expect(getSeededMessage(thread, 10)).toBeInViewport();
  await expect(thread.getButton('Jump to newest')).toBeVisible();
  await scrollUntilVisible(thread, thread.getMessage(conversation.subject), 3000);
});

test('a supervisor can add a note to an agent’s conversation', async ({
  team,
  conversation,
  phone,
}) => {
  const thread = new ThreadPage(await phone(team.supervisor));
  await thread.page.goto(`/conversation/${conversation.id}`);
  await expect(thread.page.getByText('Alice has this conversation')).toBeVisible();

  await thread.getButton('Private note').click();
  await thread.sendMessage('Offer a refund');

  await expect
    .poll(() => getReplies(conversation))
    .toMatchObject([{ kind: 'note', text: 'Offer a refund', agentId: team.supervisor.id }]);
});

test('after a takeover the agent keeps the draft but not the messages', async ({
  team,
  conversation,
  thread,
}) => {
  const { page } = thread;
  await thread.input.fill('Let me look');
  await expect.poll(() => storedText(page)).toContain(conversation.subject);

  await takeOverConversation(team.supervisor, conversation);

  await expect(page.getByText('This conversation has moved to someone else')).toBeVisible();
  await expect(page.getByText('Let me look', { exact: true })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(conversation.subject);
});
