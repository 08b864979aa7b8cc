import type { Page } from '@playwright/test';
import moment from 'moment';
import { paths } from '../../domain/paths';
import { closeIdle } from '../../functions/src/routing/closeIdle';
import { db } from '../../functions/src/shared/firebase';
import { seedClosedConversations } from '../support/closedConversations';
import { agentAccepts, customerWrites, reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button, listedNames, openTab, row, rows } from '../support/inbox';
import { listPushes } from '../support/pushes';
import { backdate, inMinutes, rereadAgent } from '../support/stored';
import { newAgent, newTeam, updateAgent } from '../support/workspace';

const messages = (page: Page) => page.getByRole('group', { name: 'Messages' });

async function pick(page: Page, control: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${control}`) }).click();
  await page.getByRole('radio', { name: option }).click();
}

test('conversations pass from the queue to an agent, a colleague and a supervisor', async ({
  phone,
  desktop,
}) => {
  const team = await newTeam({ maxConcurrentPerAgent: 2 });
  const { workspace } = team;
  const lin = await customerWrites(workspace, 'Lin', 'Order 20418 has not shipped');
  const omar = await customerWrites(workspace, 'Omar', 'I need an invoice');
  await customerWrites(workspace, 'Priya', 'Where is my refund?');
  await newAgent(workspace, 'Kai', { status: 'online', activeCount: 2 });
  const [alice, sam] = await Promise.all([phone(team.alice), desktop(team.supervisor)]);

  await test.step('coming online serves the backlog, oldest first', async () => {
    await pick(sam, 'Your status', 'Online');
    await expect.poll(() => listedNames(sam)).toEqual(['Omar', 'Lin']);
    await pick(alice, 'Your status', 'Online');
    await expect.poll(() => listedNames(alice)).toEqual(['Priya']);
  });

  await test.step('a transfer leaves a note, and notifies its target', async () => {
    await expect.poll(async () => (await rereadAgent(team.alice)).pushClientId).not.toBeNull();
    await row(sam, 'Lin').click();
    await button(sam, 'Transfer').click();
    await expect(sam.getByRole('radio')).toHaveText([/Alice.*1 of 2/, /Kai.*At capacity/]);
    await expect(sam.getByRole('radio', { name: 'Kai' })).toBeDisabled();
    await sam.getByRole('radio', { name: 'Alice' }).click();
    await sam.getByLabel('Note (optional)').fill('The white one is sold out');
    await button(sam, 'Transfer to Alice').click();

    await expect.poll(() => listedNames(sam)).toEqual(['Omar']);
    await expect(messages(sam)).toHaveCount(0);
    await expect(row(alice, 'Lin')).toContainText('Transferred');
    await expect
      .poll(async () => (await listPushes(workspace.id)).map(({ data }) => data.conversationId))
      .toContain(lin.id);
    await row(alice, 'Lin').click();
    await expect(messages(alice)).toContainText('The white one is sold out');
  });

  await test.step('what is closed on a desktop closes on the phone', async () => {
    await openTab(sam, 'All');
    await row(sam, 'Lin').click();
    await expect(messages(sam)).toContainText('Order 20418');
    await button(sam, 'Close').click();
    await expect(button(alice, 'Reopen')).toBeVisible();
    await button(alice, 'Back').click();
  });

  await test.step('going offline offers to hand over', async () => {
    await pick(sam, 'Your status', 'Offline');
    await button(sam, 'Hand over and go offline').click();
    await expect(row(alice, 'Omar')).toBeVisible();
    await expect(sam.getByText('Offline · 0 of 2')).toBeVisible();
  });

  await test.step('a supervisor takes one over', async () => {
    await row(sam, 'Omar').click();
    await button(sam, 'Transfer').click();
    await sam.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
    await expect(row(alice, 'Omar')).toHaveCount(0);
    expect((await reread(omar)).agentId).toBe(team.supervisor.id);
  });

  await test.step('an agent whom the server set busy is told why', async () => {
    await updateAgent(team.alice, { status: 'busy', autoBusyAt: new Date() });
    await expect(alice.getByText('You were set to Busy')).toBeVisible();
    await button(alice, 'Go online').click();
    await expect(alice.getByText('You were set to Busy')).toHaveCount(0);
  });
});

test('an idle conversation closes, is owed a reply, and ends up in History', async ({
  team: { workspace, supervisor, bob },
  phone,
}) => {
  const first = await agentAccepts(supervisor, await customerWrites(workspace, 'Lin', 'Gift box?'));
  const tag = { id: crypto.randomUUID(), name: 'Refund' };
  await db.doc(paths.workspace(workspace.id)).update({ tags: [tag] });
  const lastMoment = moment('2024-05-02').endOf('day').toDate();
  await seedClosedConversations(bob, 40, (index) => ({
    ...(index === 3 && { channel: 'qq' }),
    ...(index === 4 && { tagIds: [tag.id], rating: { score: 4, comment: null, at: new Date() } }),
    ...(index === 39 && { closedAt: lastMoment }),
  }));
  const page = await phone(supervisor);

  await test.step('after 30 idle minutes it is in History, which follows live', async () => {
    await openTab(page, 'History');
    await expect(row(page, 'Past 0')).toContainText('Bob');
    await closeIdle(workspace, inMinutes(31));
    await expect(row(page, 'Lin')).toContainText('Owed a reply');
  });

  await test.step('History pages to its end', async () => {
    await row(page, 'Past 2').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await row(page, 'Past 39').count()).toBe(1);
    }).toPass();
  });

  await test.step('it filters by agent, channel, tag and days, the last included', async () => {
    const expectOnly = (name: string) => expect.poll(() => listedNames(page)).toEqual([name]);
    await pick(page, 'Agent', 'Sam');
    await expectOnly('Lin');
    await pick(page, 'Channel', 'QQ');
    await expect(page.getByText('Nothing matches')).toBeVisible();
    await pick(page, 'Agent', 'All agents');
    await expectOnly('Past 3');
    await pick(page, 'Tag', 'Refund');
    await pick(page, 'Channel', 'All channels');
    await expectOnly('Past 4');
    await expect(page.getByLabel('Rated 4 of 5')).toBeVisible();

    await pick(page, 'Refund', 'Any tag');
    await page.getByRole('button', { name: /^Dates/ }).click();
    await page.getByLabel('From', { exact: true }).fill('2024-05-01');
    await page.getByLabel('To', { exact: true }).fill('2024-05-02');
    await button(page, 'Apply').click();
    await expectOnly('Past 39');
  });

  await test.step('the owed strip stays until it is dismissed', async () => {
    await openTab(page, 'Inbox');
    await button(page, '1 customer is owed a reply').click();
    await button(page, 'Dismiss Lin').click();
    await expect(page.getByText('Nobody is owed a reply')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByText('customer is owed')).toHaveCount(0);
  });

  await test.step('after 72 hours the customer starts anew, and the old one is read-only', async () => {
    await backdate(first, { closedAt: inMinutes(-73 * 60) });
    const second = await customerWrites(workspace, 'Lin', 'Me again');
    expect(second.id).not.toBe(first.id);
    await button(page, 'See the queue').click();
    await rows(page).getByText('Me again').click();
    await button(page, 'Customer info').click();
    await expect(page.getByText('First seen')).toBeVisible();
    await page.getByRole('button', { name: 'Gift box?' }).click();
    await expect(messages(page)).toContainText('Gift box?');
    await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveCount(0);
    await expect(button(page, 'Reopen')).toHaveCount(0);
  });
});
