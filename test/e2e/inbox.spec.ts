import type { Page } from '@playwright/test';
import { agentAccepts, customerWrites, reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button, listedNames, openTab, row, rows } from '../support/inbox';
import { backdate, inMinutes } from '../support/stored';
import { connectWidget, openShopChat } from '../support/visitor';

async function swipeLeft(page: Page, name: string) {
  const { y, height } = (await row(page, name).boundingBox())!;
  await page.mouse.move(240, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a shop visitor and an agent on the phone talk', async ({ team, phone, desktop }) => {
  const { workspace } = team;
  await connectWidget(workspace);
  const [alice, sam, chat] = await Promise.all([
    phone(team.alice),
    desktop(team.supervisor),
    phone().then((page) => openShopChat(page, workspace)),
  ]);
  await expect(alice.getByText('No conversations yet')).toBeVisible();
  await expect(alice.getByRole('tab', { name: 'All' })).toHaveCount(0);

  await test.step('a new message waits, with one unread', async () => {
    await Promise.all([openTab(alice, 'Waiting'), openTab(sam, 'Waiting')]);
    await chat.write('Does the kettle ship to Singapore?');
    await expect(rows(alice)).toContainText([/Visitor .*Waiting \d+s.*Does the kettle/]);
    await expect(rows(sam).getByLabel('1 unread')).toBeVisible();
  });

  await test.step('accepting moves it to Mine, and out of a colleague’s queue', async () => {
    await alice.getByRole('button', { name: /^Accept/ }).click();
    await expect(rows(sam)).toHaveCount(0);
    await openTab(sam, 'All');
    await expect(rows(sam)).toContainText(['Alice']);
    await openTab(alice, 'Mine');
    await expect(rows(alice)).toContainText(['Active']);
  });

  await test.step('the answer reaches the shop, and the row follows the thread', async () => {
    await rows(alice).click();
    const reply = alice.getByRole('textbox', { name: 'Reply' });
    await reply.fill('Yes, in five days.');
    await button(alice, 'Back').click();
    await expect(rows(alice)).toContainText(['Draft: Yes, in five days.']);
    await rows(alice).click();
    await button(alice, 'Send').click();
    await expect(chat.thread).toContainText('Yes, in five days.');
    await button(alice, 'Back').click();
    await expect(rows(alice)).toContainText(['You: Yes, in five days.']);
    await expect(rows(sam)).toContainText(['Alice: Yes, in five days.']);
    await expect(rows(alice).getByLabel('unread')).toHaveCount(0);
  });

  await test.step('an unread conversation comes first, though it is older', async () => {
    const older = await agentAccepts(team.alice, await customerWrites(workspace, 'Zoë', 'Hello?'));
    await backdate(older, { lastMessageAt: new Date('2020-03-04T12:00') });
    await expect(row(alice, 'Zoë')).toContainText('4 Mar 2020');
    await expect.poll(() => listedNames(alice)).toEqual(['Zoë', expect.stringMatching(/^Visitor/)]);
  });

  await test.step('search narrows the list by name', async () => {
    await button(alice, 'Search').click();
    await alice.getByLabel('Search by customer name').fill(' ZOE');
    await expect.poll(() => listedNames(alice)).toEqual(['Zoë']);
    await alice.getByLabel('Search by customer name').fill('nobody');
    await expect(alice.getByText('No customer matches')).toBeVisible();
  });
});

test('two agents work one queue, up to the cap', async ({ team, phone }) => {
  const { workspace } = team;
  const [alice, bob] = await Promise.all([phone(team.alice), phone(team.bob)]);
  const both = [alice, bob];
  const lin = await customerWrites(workspace, 'Lin', 'Is anyone there?');
  await backdate(lin, { waitingSince: inMinutes(-6) });
  await customerWrites(workspace, 'Omar', 'I need an invoice');
  await Promise.all(both.map((page) => openTab(page, 'Waiting')));
  await expect.poll(() => listedNames(bob)).toEqual(['Lin', 'Omar']);
  await expect(row(alice, 'Lin')).toContainText('Waiting 6m');

  await test.step('of two who accept at once, one is told that it is taken', async () => {
    const held = both.map(
      (page) =>
        new Promise<() => Promise<void>>((hold) => {
          void page.route('**/acceptConversation', (route) => hold(() => route.continue()), {
            times: 1,
          });
        }),
    );
    await Promise.all(both.map((page) => button(page, 'Accept Lin').click()));
    const releases = await Promise.all(held);
    await expect(button(alice, 'Accept Lin')).toHaveAttribute('aria-busy', 'true');
    await Promise.all(releases.map((release) => release()));

    const told = (page: Page) => page.getByText('Already taken by another agent').waitFor();
    const loser = await Promise.any(both.map((page) => told(page).then(() => page)));
    expect((await reread(lin)).agentId).toBe(loser === alice ? team.bob.id : team.alice.id);
  });

  await test.step('a swipe accepts, and the colleague who was reading it is told', async () => {
    await row(bob, 'Omar').getByText('Omar').click();
    await expect(bob.getByRole('group', { name: 'Messages' })).toContainText('I need an invoice');
    await expect.poll(() => listedNames(alice)).toEqual(['Omar']);
    await swipeLeft(alice, 'Omar');
    await expect(bob.getByText(/moved/i).first()).toBeVisible();
    await expect(bob.getByText('I need an invoice')).toHaveCount(0);
  });

  await test.step('a swipe closes, asks first if it is unread, and can be undone', async () => {
    await openTab(alice, 'Mine');
    await swipeLeft(alice, 'Omar');
    await expect(alice.getByText('Close without reading?')).toBeVisible();
    await button(alice, 'Close').click();
    await button(alice, 'Undo').click();
    await expect(row(alice, 'Omar').getByLabel('unread')).toHaveCount(0);
    await expect(row(alice, 'Omar')).toContainText('Active');
  });

  await test.step('a ninth conversation is refused', async () => {
    for (let held = await rows(alice).count(); held < 8; held += 1) {
      await agentAccepts(team.alice, await customerWrites(workspace, `Guest ${held}`, 'Hi'));
    }
    await customerWrites(workspace, 'Ninth', 'Hi');
    await expect(alice.getByText('8 of 8')).toBeVisible();
    await openTab(alice, 'Waiting');
    await button(alice, 'Accept Ninth').click();
    await expect(alice.getByText('At capacity')).toBeVisible();
    await expect(button(alice, 'Accept Ninth')).toBeEnabled();
  });
});
