import { expect, test } from 'vitest';
import { enterWorkspace } from '../../functions/src/auth/enterWorkspace';
import { auth } from '../../functions/src/shared/firebase';
import { callAs } from '../support/functions';
import { newTeam, updateAgent } from '../support/workspace';

test('the code is taken in any case and spacing, and the claims follow the live record', async () => {
  const { workspace, alice } = await newTeam();
  await updateAgent(alice, { role: 'supervisor' });
  await callAs(alice, enterWorkspace, { code: ` ${workspace.code.toUpperCase()}\u3000` });
  expect((await auth.getUser(alice.authSubject)).customClaims).toEqual({
    workspaceId: workspace.id,
    agentId: alice.id,
    role: 'supervisor',
  });
});

test('an unknown code, a stranger and a deactivated agent all get one answer', async () => {
  const [{ workspace, alice, bob }, other] = await Promise.all([newTeam(), newTeam()]);
  await updateAgent(bob, { active: false });
  const tries = [
    [alice, 'no/such workspace'],
    [other.alice, workspace.code],
    [bob, workspace.code],
    [null, workspace.code],
  ];
  for (const [caller, code] of tries) {
    await expect(callAs(caller, enterWorkspace, { code })).rejects.toMatchObject({
      message: 'Account not active in this workspace',
      details: { reason: 'notActive' },
    });
  }
});
