import { beforeEach, expect, it } from 'vitest';
import type { Agent } from '../../domain/agent';
import type { Conversation } from '../../domain/conversation';
import { LIMITS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { closeConversation } from '../../functions/src/conversations/callables';
import { searchMessages } from '../../functions/src/search';
import { eraseSearchHits, indexMessage } from '../../functions/src/search/searchIndex';
import { db } from '../../functions/src/shared/firebase';
import { agentAccepts, agentWrites, customerWrites, messagesOf } from '../support/customer';
import { callAs } from '../support/functions';
import { newTeam, updateAgent, type Team } from '../support/workspace';

let team: Team;
beforeEach(async () => {
  team = await newTeam();
});

async function indexed(conversation: Conversation) {
  const messages = await messagesOf(conversation);
  await Promise.all(messages.map((message) => indexMessage(team.workspace.id, message)));
  return conversation;
}

const says = async (name: string, text: string) =>
  indexed(await customerWrites(team.workspace, name, text));

async function whoSaid(query: string, agent: Agent = team.alice) {
  const { hits } = await callAs(agent, searchMessages, { query });
  return hits.map((hit) => hit.customerName);
}

it('finds Chinese, English and order numbers, newest first and once each', async () => {
  await indexed(await says('林小雨', '我想申请退款谢谢，订单号TH202611037731'));
  await says('Priya', 'The constructor kit in order #20418 was never refunded');
  await says('Tom', 'Can I get a refund for the kettle?');

  expect(await whoSaid('退款')).toEqual(['林小雨']);
  expect(await whoSaid('th-202611037731')).toEqual(['林小雨']);
  expect(await whoSaid('7731 退款')).toEqual(['林小雨']);
  expect(await whoSaid('REFUND')).toEqual(['Tom', 'Priya']);
  expect(await whoSaid('constructor 20418')).toEqual(['Priya']);
  expect(await whoSaid('kettle 20418')).toEqual([]);
  expect(await whoSaid('?!')).toEqual([]);
});

it('shows an open conversation, and its notes, only to those who may read it', async () => {
  const { alice, bob, supervisor } = team;
  const waiting = await says('Priya', 'My kettle leaks');
  expect(await whoSaid('kettle', bob)).toHaveLength(1);

  const active = await agentAccepts(alice, waiting);
  await indexMessage(active.workspaceId, await agentWrites(alice, active, 'Third kettle', 'note'));
  expect(await whoSaid('kettle', alice)).toHaveLength(2);
  expect(await whoSaid('kettle', supervisor)).toHaveLength(2);
  expect(await whoSaid('kettle', bob)).toEqual([]);
  await updateAgent(supervisor, { role: 'agent' });
  expect(await whoSaid('kettle', supervisor)).toEqual([]);

  await callAs(alice, closeConversation, { conversationId: active.id, version: active.version });
  expect(await whoSaid('kettle', bob)).toHaveLength(2);
  expect(await whoSaid('kettle', (await newTeam()).supervisor)).toEqual([]);
  await updateAgent(bob, { active: false });
  await expect(whoSaid('kettle', bob)).rejects.toMatchObject({ details: { reason: 'notActive' } });
});

it('pages through every hit, and past those that the agent may not read', async () => {
  await says('Early', 'A parcel');
  const busy = await agentAccepts(team.bob, await customerWrites(team.workspace, 'Busy', 'Hello'));
  await Promise.all(Array.from({ length: 24 }, () => agentWrites(team.bob, busy, 'The parcel')));
  await indexed(busy);

  const first = await callAs(team.bob, searchMessages, { query: 'parcel' });
  const second = await callAs(team.bob, searchMessages, { query: 'parcel', after: first.next });
  expect([first.hits.length, second.hits.length, second.next]).toEqual([20, 5, null]);
  expect(new Set([...first.hits, ...second.hits].map((hit) => hit.messageId)).size).toBe(25);
  expect(await whoSaid('parcel')).toEqual(['Early']);
});

it('indexes the longest message, though it has more tokens than a document may', async () => {
  const filler = Array.from({ length: LIMITS.inboundText - 4 }, (_, n) =>
    String.fromCodePoint(0x4e00 + (((n * n) % 20_011) % 2500)),
  );
  await says('Wordy', `申请退款${filler.join('')}`);
  expect(await whoSaid('申请退款')).toEqual(['Wordy']);
});

it('keeps nothing of an erased conversation, even when its trigger runs late', async () => {
  const { id: workspaceId } = team.workspace;
  const erased = await says('Erased', 'My kettle');
  const kept = await says('Kept', 'Another kettle');
  const [message] = await messagesOf(erased);

  await db.recursiveDelete(db.collection(paths.messages(workspaceId, erased.id)));
  await eraseSearchHits(workspaceId, erased.id);
  await indexMessage(workspaceId, message);

  const { docs } = await db.collection(paths.searchIndex(workspaceId)).get();
  expect(docs.map((entry) => entry.get('conversationId'))).toEqual([kept.id]);
});
