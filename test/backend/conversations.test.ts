import { describe, expect, test } from 'vitest';
import { paths } from '../../domain/paths';
import {
  acceptConversation as accept,
  closeConversation as close,
  dismissOwedReply,
  reopenConversation as reopen,
  transferConversation as transfer,
} from '../../functions/src/conversations/callables';
import { closeIdle } from '../../functions/src/routing/closeIdle';
import { db } from '../../functions/src/shared/firebase';
import { agentAccepts, agentWrites, customerWrites, messagesOf, reread } from '../support/customer';
import { callAs } from '../support/functions';
import { backdate, eventsOf, inMinutes, rereadAgent } from '../support/stored';
import { newTeam, updateAgent } from '../support/workspace';

/** `ok`, or the reason for the refusal. */
function attempt(agent, handler, { id, version }, more = {}) {
  return callAs(agent, handler, { conversationId: id, version, ...more }).then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

async function withAlice(settings = {}) {
  const team = await newTeam({ autoAssign: false, ...settings });
  await updateAgent(team.bob, { status: 'online' });
  const waiting = await customerWrites(team.workspace, 'Lin', 'Hello');
  return { ...team, waiting, held: await agentAccepts(team.alice, waiting) };
}

const loadOf = async (agent) => (await rereadAgent(agent)).activeCount;

describe('accept', () => {
  test('of two at once, one wins and the other is told so', async () => {
    const { workspace, alice, bob } = await newTeam();
    const { id: conversationId, version } = await customerWrites(workspace, 'Lin', 'Hello');
    const results = await Promise.allSettled(
      [alice, bob].map((agent) => callAs(agent, accept, { conversationId, version })),
    );
    const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
    expect(refusals).toEqual(['Already taken by another agent']);
    expect((await loadOf(alice)) + (await loadOf(bob))).toBe(1);
  });

  test('the cap holds when one agent accepts many at once', async () => {
    const { workspace, alice } = await newTeam({ maxConcurrentPerAgent: 2 });
    const queue = await Promise.all(
      [...'ABCD'].map((name) => customerWrites(workspace, name, 'Hi')),
    );
    const results = await Promise.all(queue.map((waiting) => attempt(alice, accept, waiting)));
    expect(results.sort()).toEqual(['atCapacity', 'atCapacity', 'ok', 'ok']);
    expect(await loadOf(alice)).toBe(2);
  });

  test('the version is checked before capacity, and a repeat succeeds', async () => {
    const { workspace, alice, bob, waiting } = await withAlice({ maxConcurrentPerAgent: 1 });
    await agentAccepts(bob, await customerWrites(workspace, 'Tom', 'Hi'));
    expect(await attempt(bob, accept, waiting)).toBe('alreadyTaken');
    expect(await attempt(bob, accept, await reread(waiting))).toBe('alreadyTaken');
    expect(await attempt(alice, accept, waiting)).toBe('ok');
    expect(await loadOf(alice)).toBe(1);
  });
});

describe('transfer', () => {
  test('moves the load once, and leaves a note, a record and an event', async () => {
    const { workspace, alice, bob, held } = await withAlice();
    const request = { toAgentId: bob.id, note: ' Wants a refund ' };
    expect(await attempt(alice, transfer, held, request)).toBe('ok');
    expect(await attempt(alice, transfer, held, request)).toBe('ok');

    const { preview, lastMessageAt } = held;
    expect(await reread(held)).toMatchObject({
      agentId: bob.id,
      version: 3,
      preview,
      lastMessageAt,
    });
    expect([await loadOf(alice), await loadOf(bob)]).toEqual([0, 1]);
    expect((await messagesOf(held)).at(-1)).toMatchObject({
      text: 'Wants a refund',
      systemNote: { type: 'transferred', by: 'Alice', from: 'Alice', to: 'Bob' },
      customerId: null,
      queued: false,
    });
    const records = await db
      .doc(paths.conversation(workspace.id, held.id))
      .collection('transfers')
      .get();
    expect(records.docs.map((record) => record.data())).toMatchObject([
      { fromAgentId: alice.id, toAgentId: bob.id, note: 'Wants a refund' },
    ]);
    const events = (await eventsOf(workspace)).filter(({ conversationId }) => conversationId);
    expect(events.map(({ type }) => type).sort()).toEqual(['accepted', 'opened', 'transferred']);
    expect(JSON.stringify(events)).not.toContain('refund');
  });

  test('needs another agent who is online and has room', async () => {
    const { alice, bob, supervisor, held } = await withAlice();
    const stranger = await updateAgent((await newTeam()).bob, { status: 'online' });
    await updateAgent(supervisor, { status: 'busy' });
    await updateAgent(bob, { activeCount: 8 });
    const to = ({ id }) => attempt(alice, transfer, held, { toAgentId: id });
    expect(await to(alice)).toBe('sameAgent');
    expect(await to(supervisor)).toBe('targetUnavailable');
    expect(await to(stranger)).toBe('targetUnavailable');
    expect(await to(bob)).toBe('atCapacity');
  });

  test('a supervisor takes over, after which the last agent’s view is stale', async () => {
    const { alice, supervisor, held } = await withAlice();
    expect(await attempt(supervisor, transfer, held, { toAgentId: supervisor.id })).toBe('ok');
    expect(await attempt(alice, close, held)).toBe('alreadyTaken');
    expect((await reread(held)).lastChange.type).toBe('tookOver');
  });
});

describe('close and reopen', () => {
  test('close is refused if the customer wrote after the last message seen', async () => {
    const { workspace, alice, held } = await withAlice();
    const closeAfter = (lastSeenMessageId) => attempt(alice, close, held, { lastSeenMessageId });
    await customerWrites(workspace, 'Lin', 'One more thing');
    expect(await closeAfter(held.lastCustomerMessageId)).toBe('customerWroteAgain');
    expect(await closeAfter((await agentWrites(alice, held, 'Done')).id)).toBe('ok');
    expect(await reread(held)).toMatchObject({
      state: 'closed',
      agentId: alice.id,
      unreadForAgent: 0,
    });
    expect(await loadOf(alice)).toBe(0);
  });

  test('reopen goes to whoever asks, within the cap and 72 hours', async () => {
    const { alice, bob, supervisor, held } = await withAlice();
    await attempt(alice, close, held);
    const closed = await reread(held);
    await updateAgent(supervisor, { activeCount: 8 });
    expect(await attempt(supervisor, reopen, closed)).toBe('atCapacity');
    expect(await attempt(bob, reopen, held)).toBe('conversationChanged');
    await backdate(held, { closedAt: inMinutes(-72 * 60 - 1) });
    expect(await attempt(bob, reopen, closed)).toBe('reopenExpired');
    await backdate(held, { closedAt: inMinutes(-72 * 60 + 1) });
    expect(await attempt(bob, reopen, closed)).toBe('ok');
    expect(await reread(held)).toMatchObject({ state: 'active', agentId: bob.id, closedAt: null });
  });

  test('only the customer’s latest conversation reopens', async () => {
    const { workspace, alice, held } = await withAlice();
    await attempt(alice, close, held);
    await backdate(held, { closedAt: inMinutes(-72 * 60 - 1) });
    await customerWrites(workspace, 'Lin', 'New question');
    await backdate(held, { closedAt: new Date() });
    expect(await attempt(alice, reopen, await reread(held))).toBe('newerConversation');
  });

  test('an owed reply is dismissed by its agent and not by a colleague', async () => {
    const { workspace, alice, bob, held } = await withAlice();
    await closeIdle(workspace, inMinutes(31));
    expect(await attempt(bob, dismissOwedReply, held)).toBe('notYours');
    expect((await reread(held)).owedReply).toBe(true);
    expect(await attempt(alice, dismissOwedReply, held)).toBe('ok');
    expect((await reread(held)).owedReply).toBe(false);
  });
});

test('nobody changes a conversation that is not theirs, whatever their token says', async () => {
  const { alice, bob, supervisor, held } = await withAlice();
  const stranger = (await newTeam()).supervisor;
  await updateAgent(supervisor, { role: 'agent' });
  await updateAgent(alice, { active: false });
  for (const handler of [transfer, close]) {
    const as = (agent) => attempt(agent, handler, held, { toAgentId: bob.id });
    expect(await as(bob)).toBe('notYours');
    expect(await as(supervisor)).toBe('notYours');
    expect(await as(stranger)).toBe('notFound');
    expect(await as(alice)).toBe('notActive');
    expect(await as(null)).toBe('notActive');
  }
  expect(await reread(held)).toEqual(held);
});
