import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import { paths } from '../../domain/paths';
import { Workspace } from '../../domain/workspace';
import { auth } from '../../functions/src/shared/firebase';
import { workspaceIdOf } from '../../functions/src/shared/ids';
import { requireRecord } from '../../functions/src/shared/records';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { passwordLinkFor, setPasswordAt } from '../support/accounts';
import { clickAndConfirm, downloadFile, openFromMe } from '../support/controls';
import { documentsMentioning } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { button, storedText } from '../support/inbox';
import { signIn } from '../support/pages';
import { agentsOf } from '../support/stored';
import { openShopChat } from '../support/visitor';

const CODE = 'lantern';
const SUPERVISOR_EMAIL = 'lin@lantern.example';
const AGENT_EMAIL = 'kai@lantern.example';
const CUSTOMER_TEXT_PATTERN = /quokka/i;

/** The inherited emulator environment variables point the command at the local project. */
async function runCreateWorkspace() {
  const options = {
    project: PROJECT_ID,
    code: CODE,
    name: 'Lantern',
    email: SUPERVISOR_EMAIL,
    supervisor: 'Lin',
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const { stdout } = await promisify(execFile)('npm', ['run', 'workspace:create', '--', ...flags]);
  const workspace = await requireRecord(Workspace, paths.workspace(workspaceIdOf(CODE)));
  return { workspace: workspace.data, link: /http\S+/.exec(stdout)?.[0] };
}

test('a team goes from an empty project to a report, a dismissal and an erasure', async ({
  desktop,
  phone,
}) => {
  expect((await auth.listUsers()).users).toEqual([]);
  const { workspace, link } = await runCreateWorkspace();
  const [supervisorPage, agentPage, shopPage] = await Promise.all([desktop(), phone(), phone()]);

  async function acceptInvitation(page: Page, email: string, passwordLink: string | undefined) {
    await setPasswordAt(passwordLink, `chosen by ${email}`);
    const agent = (await agentsOf(workspace)).find((candidate) => candidate.email === email);
    await signIn(page, agent!, `chosen by ${email}`);
  }
  async function setStatusOnline(page: Page) {
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await page.getByRole('tab', { name: 'Online' }).click();
    await expect(page.getByRole('tab', { name: 'Online', selected: true })).toBeVisible();
  }

  await test.step('the supervisor invites an agent, who sets a password', async () => {
    await acceptInvitation(supervisorPage, SUPERVISOR_EMAIL, link);
    await openFromMe(supervisorPage, 'Team');
    await button(supervisorPage, 'Invite an agent').click();
    await supervisorPage.getByRole('textbox', { name: 'Name' }).fill('Kai');
    await supervisorPage.getByRole('textbox', { name: 'Email' }).fill(AGENT_EMAIL);
    await button(supervisorPage, 'Send invitation').click();
    await expect(supervisorPage.getByRole('button', { name: `Kai ${AGENT_EMAIL}` })).toBeVisible();
    await acceptInvitation(agentPage, AGENT_EMAIL, await passwordLinkFor(AGENT_EMAIL));
    await setStatusOnline(agentPage);
  });

  const chat = await test.step('the widget is connected', async () => {
    await openFromMe(supervisorPage, 'Channels');
    await supervisorPage.getByRole('button', { name: 'Website chat' }).click();
    await supervisorPage
      .getByRole('textbox', { name: 'Allowed origins' })
      .fill(local.playgroundUrl);
    const saved = supervisorPage.waitForResponse(
      (response) =>
        response.url().endsWith('/saveChannel') && response.request().method() === 'POST',
    );
    await button(supervisorPage, 'Save').click();
    await saved;
    return openShopChat(shopPage, workspace);
  });

  await test.step('the agent holds a conversation, and it is in the report', async () => {
    await chat.write('Is the quokka lamp in stock?');
    await agentPage.getByRole('tab', { name: 'Inbox' }).click();
    await agentPage.getByRole('button', { name: CUSTOMER_TEXT_PATTERN }).click();
    await agentPage.getByRole('textbox', { name: 'Reply' }).fill('Yes, one quokka lamp is left');
    await button(agentPage, 'Send').click();
    await expect(chat.thread).toContainText('one quokka lamp is left');

    await sweepWorkspace(workspace, new Date());
    await openFromMe(supervisorPage, 'Reports');
    await expect(
      supervisorPage.getByRole('group', { name: 'Conversations: 1', exact: true }),
    ).toBeVisible();
    await expect(
      supervisorPage.getByRole('group', { name: /^Median first response: \d/ }),
    ).toBeVisible();
    const csv = String(await downloadFile(supervisorPage, 'Export CSV'));
    expect(csv).toContain('\r\nAgent,Kai,1,');
    expect(csv).toContain('\r\nChannel,Web,1,');
  });

  await test.step('deactivation shuts the agent out and hands the customer on', async () => {
    await setStatusOnline(supervisorPage);
    await openFromMe(supervisorPage, 'Team');
    await supervisorPage.getByRole('button', { name: `Kai ${AGENT_EMAIL}` }).click();
    await clickAndConfirm(supervisorPage, 'Deactivate');
    await expect(agentPage.getByText('Account not active in this workspace')).toBeVisible();
    await expect.poll(() => storedText(agentPage)).not.toMatch(CUSTOMER_TEXT_PATTERN);

    await supervisorPage.getByRole('tab', { name: 'Inbox' }).click();
    await supervisorPage.getByRole('button', { name: CUSTOMER_TEXT_PATTERN }).click();
    await supervisorPage
      .getByRole('textbox', { name: 'Reply' })
      .fill('Lin here, I will hold it for you');
    await button(supervisorPage, 'Send').click();
    await expect(chat.thread).toContainText('Lin here');
  });

  await test.step('erasure leaves the customer’s words nowhere', async () => {
    expect(await documentsMentioning(CUSTOMER_TEXT_PATTERN)).not.toEqual([]);
    await expect.poll(() => storedText(supervisorPage)).toMatch(CUSTOMER_TEXT_PATTERN);

    await clickAndConfirm(supervisorPage, 'Erase customer', 'Erase for good');

    await expect(supervisorPage.getByText('Customer erased').first()).toBeVisible();
    expect(await documentsMentioning(CUSTOMER_TEXT_PATTERN)).toEqual([]);
    await expect.poll(() => storedText(supervisorPage)).not.toMatch(CUSTOMER_TEXT_PATTERN);
    await expect(supervisorPage.getByText(CUSTOMER_TEXT_PATTERN)).toHaveCount(0);
  });
});
