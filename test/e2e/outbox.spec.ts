import { clickAndConfirm } from '../support/controls';
import { closeConversation, getReplyTexts, takeOverConversation } from '../support/conversations';
import { customerWrites, messagesOf } from '../support/customer';
import type { FaultProxy } from '../support/faultProxy';
import { expect, testWithFaults as test } from '../support/fixtures';
import { setForeground, storedText } from '../support/inbox';
import { openThread, ThreadPage } from '../support/ThreadPage';

const COMMIT_REQUEST = /:commit/;
const TRANSACTION_REQUEST = /:batchGet|:commit/;

async function waitForEmptyOutbox(thread: ThreadPage) {
  await expect(thread.input).toHaveValue('');
  await expect.poll(() => storedText(thread.page)).not.toContain('/outbox/');
  await expect(thread.getMessage(/Sending$/)).toBeHidden();
}

async function sendWithStalledCommit(thread: ThreadPage, faultProxy: FaultProxy, text: string) {
  faultProxy.inject('stall', COMMIT_REQUEST);
  await thread.sendMessage(text);
  await expect.poll(faultProxy.hits).toBeGreaterThan(0);
}

test('replies queued offline are sent once and in order', async ({
  team,
  conversation,
  phone,
  faultProxy,
}) => {
  const page = await phone(team.alice, { proxy: { server: faultProxy.url } });
  await expect.poll(() => storedText(page)).toContain('/thread/');
  await page.context().setOffline(true);
  faultProxy.inject('drop');
  const thread = await openThread(page, 'Lin');
  for (const text of ['one', 'two', 'three']) await thread.sendMessage(text);
  await expect(thread.getMessage(/Sending$/)).toBeVisible();
  await customerWrites(team.workspace, 'Lin', 'hello');

  faultProxy.heal();
  await page.context().setOffline(false);
  await waitForEmptyOutbox(thread);

  const expected = ['hello', 'one', 'two', 'three'];
  await expect.poll(() => thread.getTextsInOrder(/^(hello|one|two|three)$/)).toEqual(expected);
  expect((await messagesOf(conversation)).slice(-4).map(({ text }) => text)).toEqual(expected);
});

test('five taps on Send make one message', async ({ conversation, thread, faultProxy }) => {
  faultProxy.inject('stall', COMMIT_REQUEST);
  await thread.input.fill('one');
  await thread.getButton('Send').evaluate((element: HTMLElement) => {
    for (let index = 0; index < 5; index += 1) element.click();
  });
  await expect.poll(faultProxy.hits).toBe(1);

  faultProxy.heal();
  await waitForEmptyOutbox(thread);

  expect(await getReplyTexts(conversation)).toEqual(['one']);
});

test('a commit whose response is lost makes one message', async ({
  conversation,
  thread,
  faultProxy,
}) => {
  faultProxy.inject('cutAnswer', COMMIT_REQUEST);

  await thread.sendMessage('one');
  await expect.poll(faultProxy.hits).toBe(1);
  await waitForEmptyOutbox(thread);

  expect(await getReplyTexts(conversation)).toEqual(['one']);
});

test('a pending reply is sent after a restart', async ({ conversation, thread, faultProxy }) => {
  await expect.poll(() => storedText(thread.page)).toContain('/thread/');
  faultProxy.inject('drop');
  await thread.sendMessage('one');
  await expect(thread.input).toHaveValue('');

  await thread.page.reload();
  await expect(thread.getMessage('one')).toBeVisible();
  faultProxy.heal();
  await waitForEmptyOutbox(thread);

  expect(await getReplyTexts(conversation)).toEqual(['one']);
});

test('two tabs that send the same item make one message', async ({
  conversation,
  thread,
  faultProxy,
}) => {
  const secondTab = new ThreadPage(await thread.page.context().newPage());
  await secondTab.page.goto(thread.page.url());
  await expect(secondTab.getMessage(conversation.subject)).toBeVisible();
  await sendWithStalledCommit(thread, faultProxy, 'one');
  await expect.poll(faultProxy.hits).toBeGreaterThanOrEqual(2);

  faultProxy.heal();
  await waitForEmptyOutbox(thread);

  await expect(secondTab.getMessage('one')).toHaveCount(1);
  expect(await getReplyTexts(conversation)).toEqual(['one']);
});

test('a reply that has used all its attempts can be retried', async ({
  conversation,
  thread,
  faultProxy,
}) => {
  faultProxy.inject('drop', TRANSACTION_REQUEST);
  await thread.sendMessage('one');
  // Returning to the foreground skips the current backoff delay.
  await expect(async () => {
    await setForeground(thread.page, false);
    await setForeground(thread.page, true);
    await expect(thread.getMessage(/could not be reached/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  faultProxy.heal();
  await thread.getButton('Retry').click();

  await expect.poll(() => getReplyTexts(conversation)).toEqual(['one']);
});

test('a reply to a conversation that has closed offers Reopen and send', async ({
  team,
  conversation,
  thread,
  faultProxy,
}) => {
  await sendWithStalledCommit(thread, faultProxy, 'one');
  await closeConversation(team.supervisor, conversation);
  faultProxy.heal();
  await expect(thread.getMessage('The conversation was closed first.')).toBeVisible();

  await thread.getButton('Reopen and send').click();

  await expect.poll(() => getReplyTexts(conversation)).toEqual(['one']);
});

test('a reply to a conversation that has moved is kept until discarded', async ({
  team,
  conversation,
  thread,
  faultProxy,
}) => {
  const { page } = thread;
  await sendWithStalledCommit(thread, faultProxy, 'one');
  await takeOverConversation(team.supervisor, conversation);
  faultProxy.heal();

  await thread.getButton('Back to the list').click();
  await thread.getButton('1 reply was not sent').click();
  await expect(page.getByText('The conversation is no longer yours.')).toBeVisible();
  await expect(page.getByText('one', { exact: true })).toBeVisible();
  await clickAndConfirm(page, 'Discard');

  await expect.poll(() => storedText(page)).not.toContain('/outbox/');
  expect(await getReplyTexts(conversation)).toEqual([]);
});
