import { seedClosedConversations } from '../support/closedConversations';
import { getTextbox, openFromMe } from '../support/controls';
import { closeConversation } from '../support/conversations';
import { reread } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { button, listedNames, openTab, row } from '../support/inbox';
import { newTag } from '../support/tags';
import { openThread } from '../support/ThreadPage';

test('a supervisor cannot add the same tag twice', async ({ team, phone }) => {
  const page = await phone(team.supervisor);
  const nameInput = getTextbox(page, 'New tag');
  await openFromMe(page, 'Tags');
  await nameInput.fill('Refund');
  await button(page, 'Add').click();
  await expect(nameInput).toHaveValue('');

  await nameInput.fill('REFUND');
  await button(page, 'Add').click();

  await expect(nameInput).toHaveAccessibleDescription(/already exists/);
});

test('History filters by a tag that an agent added', async ({ team, conversation, phone }) => {
  const tagId = await newTag(team.supervisor, 'Refund');
  await seedClosedConversations(team.alice, 1);
  const { page } = await openThread(await phone(team.alice), 'Lin');
  await button(page, 'Add tag').click();
  await page.getByRole('checkbox', { name: 'Refund' }).click();
  await button(page, 'Done').click();
  await expect.poll(async () => (await reread(conversation)).tagIds).toEqual([tagId]);
  await button(page, 'Back').click();
  await closeConversation(team.alice, conversation);
  await openTab(page, 'History');
  await expect.poll(() => listedNames(page)).toEqual(['Lin', 'Past 0']);

  await button(page, 'Tag').click();
  await page.getByRole('radio', { name: 'Refund' }).click();

  await expect.poll(() => listedNames(page)).toEqual(['Lin']);
});

test('an agent’s History follows a tag’s rename and deletion', async ({ team, phone, desktop }) => {
  const tagId = await newTag(team.supervisor, 'Refund');
  await seedClosedConversations(team.alice, 1, () => ({ tagIds: [tagId] }));
  const [agentPage, page] = await Promise.all([phone(team.alice), desktop(team.supervisor)]);
  await openTab(agentPage, 'History');
  await openFromMe(page, 'Tags');

  await button(page, 'Refund').click();
  await getTextbox(page, 'Name').fill('Money back');
  await button(page, 'Save').click();
  await expect(row(agentPage, 'Past 0')).toContainText('Money back');

  await button(page, 'Money back').click();
  await button(page, 'Delete tag').click();
  await button(page, 'Delete').click();
  await expect(row(agentPage, 'Past 0')).not.toContainText('Money back');
});
