import { describe, expect, test } from 'vitest';
import { paths } from '../../domain/paths';
import { closeByServer } from '../../functions/src/conversations/closeByServer';
import { drainQueue } from '../../functions/src/routing/drainQueue';
import { handOverConversations } from '../../functions/src/routing/handOverConversations';
import { db } from '../../functions/src/shared/firebase';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { agentAccepts, customerWrites, messagesOf, reread } from '../support/customer';
import { callAs } from '../support/functions';
import { agentsOf, backdate, conversationsOf, inMinutes, rereadAgent } from '../support/stored';
import { withAgentTrigger } from '../support/triggers';
import { newTeam, updateAgent } from '../support/workspace';

const goOnline = (agent) => updateAgent(agent, { status: 'online' });
const holders = (threads) => Promise.all(threads.map(async (one) => (await reread(one)).agentId));
const seen = (agent, seenAt) => db.doc(paths.presence(agent.workspaceId, agent.id)).set({ seenAt });

async function queueUp(workspace, names) {
  const queue = [];
  for (const name of names) queue.push(await customerWrites(workspace, name, 'Hi'));
  return queue;
}

describe('assignment', () => {
  test('a rush is shared evenly among those online, and none goes to a busy agent', async () => {
    const { workspace, alice, bob, supervisor } = await newTeam();
    await Promise.all([
      goOnline(alice),
      goOnline(bob),
      updateAgent(supervisor, { status: 'busy' }),
    ]);
    await Promise.all([...'ABCDEFGHIJKL'].map((name) => customerWrites(workspace, name, 'Hi')));
    const loads = (await agentsOf(workspace)).map((agent) => [
      agent.displayName,
      agent.activeCount,
    ]);
    expect(Object.fromEntries(loads)).toEqual({ Alice: 6, Bob: 6, Sam: 0 });
  });

  test('one free slot goes to the oldest, however many assignments race', async () => {
    const { workspace, alice } = await newTeam({ maxConcurrentPerAgent: 1 });
    const [oldest] = await queueUp(workspace, 'AB');
    await goOnline(alice);
    await Promise.all(
      [...'CDE'].flatMap((name) => [customerWrites(workspace, name, 'Hi'), drainQueue(workspace)]),
    );
    const active = (await conversationsOf(workspace)).filter(({ state }) => state === 'active');
    expect(active).toMatchObject([{ id: oldest.id }]);
    expect((await rereadAgent(alice)).activeCount).toBe(1);
  });

  test('the backlog drains oldest first when an agent comes online or frees a slot', async () => {
    const { workspace, alice } = await newTeam({ maxConcurrentPerAgent: 6 });
    const queue = await queueUp(workspace, 'ABCDEFGH');
    await withAgentTrigger(alice, () => goOnline(alice));
    expect(await holders(queue)).toEqual([...Array(6).fill(alice.id), null, null]);
    await withAgentTrigger(alice, () => closeByServer(workspace.id, queue[0].id, alice));
    expect(await holders(queue.slice(6))).toEqual([alice.id, null]);
  });

  test('with auto-assign off, customers wait however long it takes', async () => {
    const { workspace, alice } = await newTeam({ autoAssign: false });
    await goOnline(alice);
    const conversation = await customerWrites(workspace, 'Lin', 'Hi');
    await sweepWorkspace(workspace, inMinutes(600));
    expect(await reread(conversation)).toMatchObject({ state: 'waiting' });
  });

  test('a returning customer gets the last agent, else someone online, else Waiting', async () => {
    const { workspace, alice, bob } = await newTeam();
    const first = await agentAccepts(alice, await customerWrites(workspace, 'Lin', 'Hi'));
    await Promise.all([goOnline(alice), goOnline(bob)]);
    const comeBack = async () => {
      await closeByServer(workspace.id, first.id, null);
      return customerWrites(workspace, 'Lin', 'Me again');
    };

    expect(await comeBack()).toMatchObject({ id: first.id, agentId: alice.id, unreadForAgent: 1 });
    await updateAgent(alice, { status: 'offline' });
    expect(await comeBack()).toMatchObject({ id: first.id, agentId: bob.id });
    await updateAgent(bob, { status: 'offline' });
    const waiting = await comeBack();
    expect(waiting).toMatchObject({ state: 'waiting', agentId: null, createdAt: first.createdAt });
    expect(waiting.waitingSince.getTime()).toBeGreaterThan(first.createdAt.getTime());
  });
});

describe('auto-close', () => {
  test('counts 30 minutes from the assignment, and leaves an unanswered customer owed', async () => {
    const { workspace, alice } = await newTeam();
    const conversation = await customerWrites(workspace, 'Lin', 'Hi');
    await backdate(conversation, { idleSince: inMinutes(-120) });
    await agentAccepts(alice, conversation);

    await sweepWorkspace(workspace, inMinutes(29));
    expect(await reread(conversation)).toMatchObject({ state: 'active' });
    await Promise.all([1, 2].map(() => sweepWorkspace(workspace, inMinutes(30))));
    expect(await reread(conversation)).toMatchObject({
      state: 'closed',
      owedReply: true,
      version: 3,
    });
    expect((await rereadAgent(alice)).activeCount).toBe(0);
  });
});

describe('handover', () => {
  test('a silent agent loses an unread customer only to a colleague who has been seen', async () => {
    const { workspace, alice, bob } = await newTeam();
    await goOnline(alice);
    const [unread, read] = await queueUp(workspace, 'AB');
    await backdate(read, { unreadSince: null });
    await goOnline(bob);
    const holdersAt = async (minutes) => {
      await sweepWorkspace(workspace, inMinutes(minutes));
      return holders([unread, read]);
    };

    expect(await holdersAt(11)).toEqual([alice.id, alice.id]);
    await Promise.all([seen(alice, inMinutes(5)), seen(bob, inMinutes(12))]);
    expect(await holdersAt(12)).toEqual([alice.id, alice.id]);
    expect(await holdersAt(16)).toEqual([bob.id, alice.id]);

    const { systemNote } = (await messagesOf(unread)).at(-1);
    expect(systemNote).toEqual({ type: 'handedOver', by: null, from: 'Alice', to: 'Bob' });
    expect(await rereadAgent(alice)).toMatchObject({
      status: 'busy',
      activeCount: 1,
      autoBusyAt: expect.any(Date),
    });
    await withAgentTrigger(alice, () => goOnline(alice));
    expect((await rereadAgent(alice)).autoBusyAt).toBeNull();
  });

  test('going offline routes every conversation again, to Waiting if need be', async () => {
    const { workspace, alice, bob } = await newTeam({ maxConcurrentPerAgent: 2 });
    await goOnline(alice);
    const queue = await queueUp(workspace, 'ABC');
    await withAgentTrigger(bob, () => goOnline(bob));
    await callAs(alice, handOverConversations);
    expect(await holders(queue)).toEqual([bob.id, null, bob.id]);
    expect(await rereadAgent(alice)).toMatchObject({ status: 'offline', activeCount: 0 });
  });

  test('the sweep finishes a deactivation that was cut short', async () => {
    const { workspace, alice } = await newTeam();
    await goOnline(alice);
    const conversation = await customerWrites(workspace, 'Lin', 'Hi');
    await updateAgent(alice, { active: false });
    await sweepWorkspace(workspace, new Date());
    expect(await reread(conversation)).toMatchObject({ state: 'waiting', version: 3 });
  });
});
