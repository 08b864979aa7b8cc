import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import type { Agent } from '../../domain/agent';
import { paths } from '../../domain/paths';
import { MOST_TAGS } from '../../domain/tags';
import { Workspace } from '../../domain/workspace';
import { db } from '../../functions/src/shared/firebase';
import { requireRecord } from '../../functions/src/shared/records';
import { deleteTag, saveTag, tagConversation } from '../../functions/src/tags';
import { agentAccepts, customerWrites, reread } from '../support/customer';
import { callAs } from '../support/functions';
import { eventsOf } from '../support/stored';
import { newTag } from '../support/tags';
import { newTeam, type Team } from '../support/workspace';

let team: Team;
beforeEach(async () => {
  team = await newTeam();
});

const refusal = (reason: string) => ({ details: { reason } });

async function tagNames() {
  const { data } = await requireRecord(Workspace, paths.workspace(team.workspace.id));
  return data.tags.map(({ name }) => name);
}

it('lets only supervisors keep the list, with no name twice', async () => {
  const { supervisor, alice } = team;
  const [id] = await Promise.all(['Refund', 'Delivery'].map((name) => newTag(supervisor, name)));
  await expect(newTag(supervisor, ' ｒｅｆｕｎｄ')).rejects.toMatchObject(refusal('tagTaken'));
  await expect(newTag(alice, 'Mine')).rejects.toMatchObject(refusal('supervisorsOnly'));
  await expect(callAs(alice, deleteTag, { id })).rejects.toMatchObject(refusal('supervisorsOnly'));
  await callAs((await newTeam()).supervisor, deleteTag, { id });
  expect(await tagNames()).toEqual(['Delivery', 'Refund']);

  await callAs(supervisor, saveTag, { id, name: 'Billing' });
  expect(await tagNames()).toEqual(['Billing', 'Delivery']);
  await callAs(supervisor, deleteTag, { id });
  expect(await tagNames()).toEqual(['Delivery']);
});

it('refuses a new tag, but not a new name, when the list is full', async () => {
  const tags = Array.from({ length: MOST_TAGS }, (_, n) => ({
    id: randomUUID(),
    name: `Tag ${n}`,
  }));
  await db.doc(paths.workspace(team.workspace.id)).update({ tags });
  await expect(newTag(team.supervisor, 'One more')).rejects.toMatchObject(refusal('tooManyTags'));
  await callAs(team.supervisor, saveTag, { ...tags[0], name: 'Renamed' });
  expect(await tagNames()).toContain('Renamed');
});

it('lets the assignee or a supervisor tag, and logs each change once', async () => {
  const { workspace, supervisor, alice, bob } = team;
  const tagId = await newTag(supervisor, 'Refund');
  const conversation = await agentAccepts(alice, await customerWrites(workspace, 'Priya', 'Hello'));
  const tag = (agent: Agent, tagged: boolean, id = tagId) =>
    callAs(agent, tagConversation, { conversationId: conversation.id, tagId: id, tagged });

  await expect(tag(bob, true)).rejects.toMatchObject(refusal('notYours'));
  await expect(tag(alice, true, randomUUID())).rejects.toMatchObject(refusal('notFound'));
  await Promise.all([tag(alice, true), tag(alice, true)]);
  expect(await reread(conversation)).toEqual({ ...conversation, tagIds: [tagId] });
  await tag(supervisor, false);
  expect(await reread(conversation)).toEqual(conversation);

  const events = (await eventsOf(workspace)).filter((event) => event.tagId === tagId);
  expect(events.sort((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'tagged', actorId: alice.id, conversationId: conversation.id, channel: 'web' },
    { type: 'untagged', actorId: supervisor.id, agentId: alice.id },
  ]);
});
