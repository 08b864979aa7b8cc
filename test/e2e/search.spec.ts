import type { Page } from '@playwright/test';
import type { Agent } from '../../domain/agent';
import { searchMessages } from '../../functions/src/search';
import { getButtonByPrefix, getTextbox } from '../support/controls';
import { agentAccepts, agentWrites, customerWrites } from '../support/customer';
import { expect, test } from '../support/fixtures';
import { callAs } from '../support/functions';
import { button, openTab } from '../support/inbox';
import { ThreadPage } from '../support/ThreadPage';

const QUESTION = '我想申请退款谢谢，订单TH20418';

async function waitUntilIndexed(supervisor: Agent, query: string, hitCount: number) {
  const getHits = async () => (await callAs(supervisor, searchMessages, { query })).hits;
  await expect.poll(getHits).toHaveLength(hitCount);
}

async function submitSearch(page: Page, query: string) {
  await button(page, 'Search').click();
  await getTextbox(page, 'Search by customer name').fill(query);
  await button(page, `Search messages for “${query}”`).click();
}

test('a search hit opens the thread at its message', async ({ team, conversation, phone }) => {
  await customerWrites(team.workspace, 'Lin', QUESTION);
  await agentWrites(team.alice, conversation, 'A step.\n'.repeat(100));
  const page = await phone(team.alice);
  await waitUntilIndexed(team.supervisor, '退款', 1);

  await openTab(page, 'History');
  await submitSearch(page, '退款');
  await getButtonByPrefix(page, 'Lin').click();

  await expect(new ThreadPage(page).getMessage(QUESTION)).toBeInViewport();
});

test('search omits a colleague’s open conversation', async ({ team, conversation, phone }) => {
  await customerWrites(team.workspace, conversation.customerName, QUESTION);
  await agentAccepts(team.bob, await customerWrites(team.workspace, 'Tom', 'Is 20418 refunded?'));
  const page = await phone(team.alice);
  await waitUntilIndexed(team.supervisor, '20418', 2);

  await submitSearch(page, '20418');

  await expect(getButtonByPrefix(page, 'Lin')).toContainText(QUESTION);
  await expect(getButtonByPrefix(page, 'Tom')).toHaveCount(0);
});
