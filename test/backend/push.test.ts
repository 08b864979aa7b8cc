import { expect, test, vi } from 'vitest';
import { transferConversation } from '../../functions/src/conversations/callables';
import { agentAccepts, customerWrites, messagesOf } from '../support/customer';
import { callAs } from '../support/functions';
import { listPushes } from '../support/pushes';
import { fireMessageTrigger } from '../support/triggers';
import { newTeam, updateAgent } from '../support/workspace';

async function pushedAfter(conversation, lastMessages) {
  for (const message of (await messagesOf(conversation)).slice(-lastMessages)) {
    await fireMessageTrigger(conversation.workspaceId, message);
  }
  return (await listPushes(conversation.workspaceId)).map(({ pushClientId }) => pushClientId);
}

test('assignment, a message and a transfer push once each, with nothing of the customer', async () => {
  const { workspace, alice, bob } = await newTeam();
  await updateAgent(alice, { status: 'online', pushClientId: 'alice' });
  const conversation = await customerWrites(workspace, 'Lin Xiaoyu', 'My card ends in 4242x');
  expect(await pushedAfter(conversation, 2)).toEqual(['alice']);

  await customerWrites(workspace, 'Lin Xiaoyu', 'Hello?');
  expect(await pushedAfter(conversation, 1)).toEqual(['alice', 'alice']);

  await updateAgent(bob, { status: 'online', pushClientId: 'bob' });
  const { id: conversationId, version } = conversation;
  const request = { conversationId, version, toAgentId: bob.id, note: 'Billing' };
  await callAs(alice, transferConversation, request);
  expect(await pushedAfter(conversation, 1)).toEqual(['alice', 'alice', 'bob']);

  const pushes = await listPushes(workspace.id);
  expect(new Set(pushes.map(({ title }) => title))).toEqual(new Set(['New message']));
  expect(JSON.stringify(pushes)).not.toMatch(/Xiaoyu|4242x|Hello|Billing/);
});

test('an agent’s own Accept brings no push, and none comes once the binding is gone', async () => {
  const { workspace, alice } = await newTeam();
  await updateAgent(alice, { pushClientId: 'alice' });
  const conversation = await agentAccepts(alice, await customerWrites(workspace, 'Lin', 'Hi'));
  expect(await pushedAfter(conversation, 2)).toEqual([]);

  await updateAgent(alice, { pushClientId: null });
  expect(await pushedAfter(await customerWrites(workspace, 'Lin', 'Hello?'), 1)).toEqual([]);
});

test.for([
  ['PUSH_RELAY_URL', 'not an address'],
  ['PUSH_RELAY_SECRET', `whsec_${btoa('a secret that the relay does not know')}`],
])('a wrong %s fails nothing', async ([name, value], context) => {
  vi.stubEnv(name, value);
  context.onTestFinished(() => vi.unstubAllEnvs());
  const { workspace, alice } = await newTeam();
  await updateAgent(alice, { status: 'online', pushClientId: 'alice' });
  const conversation = await customerWrites(workspace, 'Lin', 'Hi');
  expect(await pushedAfter(conversation, 2)).toEqual([]);
  expect(conversation.agentId).toBe(alice.id);
});
