import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { db } from '../../functions/src/shared/firebase';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { accountRequest } from '../support/accounts';
import { getButtonByPrefix, getTextbox, openFromMe } from '../support/controls';
import { agentAccepts, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button } from '../support/inbox';
import { backdate, inMinutes } from '../support/stored';
import { newTeam, PASSWORD, updateAgent } from '../support/workspace';

const readWorkspace = async ({ id }: Workspace) => (await db.doc(paths.workspace(id)).get()).data();

test('the live view shows the queue and each agent', async ({ phone }) => {
  const { workspace, supervisor, alice } = await newTeam({ autoAssign: false });
  await updateAgent(alice, { status: 'online' });
  await agentAccepts(alice, await customerWrites(workspace, 'Mia', 'Hello'));
  const waiting = await customerWrites(workspace, 'Noa', 'Hello?');
  await backdate(waiting, { waitingSince: inMinutes(-130) });
  await db.doc(paths.presence(workspace.id, alice.id)).set({ seenAt: inMinutes(-180) });
  const page = await phone(supervisor);

  await openFromMe(page, 'Live view');

  await expect(page.getByRole('group', { name: 'Waiting: 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Longest wait: 2h' })).toBeVisible();
  await expect(getButtonByPrefix(page, 'Alice Online Seen 3 hours ago 1 of 8')).toBeVisible();
  await expect(getButtonByPrefix(page, 'Sam Offline In the app now')).toBeVisible();
});

test('the live view warns while the sweep is not running', async ({ team, phone }) => {
  await db.doc(paths.sweepStatus(team.workspace.id)).set({ ranAt: inMinutes(-20) });
  const page = await phone(team.supervisor);
  await openFromMe(page, 'Live view');
  await expect(page.getByText('The sweep has stopped')).toBeVisible();

  await sweepWorkspace(team.workspace, new Date());

  await expect(page.getByText('The sweep has stopped')).toBeHidden();
});

test('a supervisor sets an agent offline and releases their conversations', async ({
  team,
  phone,
}) => {
  await updateAgent(team.alice, { status: 'online' });
  await customerWrites(team.workspace, 'Mia', 'Hello');
  const page = await phone(team.supervisor);
  await openFromMe(page, 'Live view');

  await getButtonByPrefix(page, 'Alice Online').click();
  await button(page, 'Set offline and hand conversations on').click();

  await expect(getButtonByPrefix(page, 'Alice Offline')).toContainText('0 of 8');
  await expect(page.getByRole('group', { name: 'Waiting: 1' })).toBeVisible();
});

test('a setting whose save fails keeps its value for a retry', async ({ team, phone }) => {
  const page = await phone(team.supervisor);
  const capInput = getTextbox(page, 'Conversations per agent');
  await openFromMe(page, 'Settings');
  await page.route('**/updateWorkspace', (route) => route.abort(), { times: 1 });

  await capInput.fill('12');
  await capInput.blur();
  await expect(capInput).toHaveAccessibleDescription(/not saved/);
  await capInput.press('Enter');

  await expect
    .poll(() => readWorkspace(team.workspace))
    .toMatchObject({ maxConcurrentPerAgent: 12 });
});

test('a supervisor sets business hours with an away message', async ({ team, phone }) => {
  const page = await phone(team.supervisor);
  await openFromMe(page, 'Settings');

  await getButtonByPrefix(page, 'Time zone').click();
  await page.getByLabel('Search time zones').fill('tokyo');
  await page.getByRole('radio', { name: 'Asia/Tokyo' }).click();
  await page.getByRole('switch', { name: 'Always open' }).click();
  await button(page, 'Saturday Closed').click();
  await page.getByRole('switch', { name: /^Open/ }).click();
  await page.getByLabel('Closes').fill('13:30');
  await button(page, 'Sun').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Sunday 09:00–13:30')).toBeVisible();
  await getTextbox(page, 'Away message').fill('Back at nine');
  await page.goBack();

  await expect
    .poll(() => readWorkspace(team.workspace))
    .toMatchObject({ timeZone: 'Asia/Tokyo', awayMessage: 'Back at nine' });
});

test('a promotion opens the supervisor screens at once', async ({ team, phone, desktop }) => {
  const [agentPage, page] = await Promise.all([phone(team.alice), desktop(team.supervisor)]);
  await agentPage.goto('/reports');
  await expect(agentPage.getByRole('heading', { name: 'For supervisors' })).toBeVisible();

  await openFromMe(page, 'Team');
  await page.getByRole('button', { name: team.alice.email }).click();
  await page.getByRole('radio', { name: /^Supervisor/ }).click();

  await expect(agentPage.getByRole('heading', { name: 'Nothing to report' })).toBeVisible();
});

test('changing a password requires the current one', async ({ team, phone }) => {
  const credentials = { email: team.alice.email, password: 'a longer secret' };
  const page = await phone(team.alice);
  await openFromMe(page, 'Change password');
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill(credentials.password);
  await page.getByLabel('New password again').fill(credentials.password);
  await button(page, 'Save new password').click();
  await expect(page.getByText('That is not your current password')).toBeVisible();

  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save new password').click();

  await expect(button(page, 'Sign out')).toBeVisible();
  expect((await accountRequest('signInWithPassword', credentials)).ok).toBe(true);
});
