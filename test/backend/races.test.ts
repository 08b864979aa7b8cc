import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as callables from '../../functions/src/conversations/callables';
import { handOverConversations } from '../../functions/src/routing/handOverConversations';
import { sweepWorkspace } from '../../functions/src/triggers/sweep';
import { customerWrites, messagesOf } from '../support/customer';
import { callAs } from '../support/functions';
import { agentsOf, backdate, conversationsOf, inMinutes } from '../support/stored';
import { fireMessageTrigger, withAgentTrigger } from '../support/triggers';
import { newTeam, updateAgent } from '../support/workspace';

const CAP = 2;
const LANES = 6;
const STEPS = 25;

const pick = (list, number) => list[number % list.length];

test.each([41, 42])(
  'nothing is lost, doubled or over the cap in a race (seed %i)',
  async (seed) => {
    const { workspace, supervisor, alice, bob } = await newTeam({
      maxConcurrentPerAgent: CAP,
      autoAssign: seed % 2 === 1,
    });
    const agents = [supervisor, alice, bob];
    await Promise.all(agents.map((agent) => updateAgent(agent, { status: 'online' })));
    const acknowledged = new Set();
    const succeeded = new Set();

    // Few ids, so that some messages are repeats.
    async function write({ number }) {
      const text = `customer ${number % 8} message ${number % 7}`;
      await customerWrites(workspace, `customer ${number % 8}`, text, { channelMessageId: text });
      acknowledged.add(text);
    }

    const ask =
      (name, state, byHolder) =>
      async ({ number, agent }) => {
        const all = await conversationsOf(workspace);
        const fitting = all.filter((conversation) => conversation.state === state);
        const { id, version, agentId } = pick(fitting, number) ?? pick(all, number);
        const caller = (byHolder && agents.find((one) => one.id === agentId)) || agent;
        try {
          await callAs(caller, callables[name], {
            conversationId: id,
            version,
            toAgentId: agent.id,
          });
          succeeded.add(name);
        } catch (error) {
          if (error.code !== 'failed-precondition' && error.details?.reason !== 'notYours')
            throw error;
        }
      };

    const moves = [
      write,
      write,
      write,
      ask('acceptConversation', 'waiting'),
      ask('transferConversation', 'active', true),
      ask('closeConversation', 'active', true),
      ask('closeConversation', 'active', true),
      ask('reopenConversation', 'closed'),
      ({ number }) => sweepWorkspace(workspace, inMinutes(pick([0, 0, 0, 31], number))),
      ({ agent }) =>
        withAgentTrigger(agent, async () => {
          await callAs(agent, handOverConversations);
          await updateAgent(agent, { status: 'online' });
        }),
      async ({ number }) => {
        const conversation = pick(await conversationsOf(workspace), number);
        const message = pick(await messagesOf(conversation), number);
        await Promise.all([1, 2].map(() => fireMessageTrigger(workspace.id, message)));
        if (conversation.closedAt) await backdate(conversation, { closedAt: inMinutes(-73 * 60) });
      },
    ];

    const steps = fc.record({
      move: fc.constantFrom(...moves),
      agent: fc.constantFrom(...agents),
      number: fc.nat(10_000),
    });
    const lanes = fc.array(fc.noBias(steps), { minLength: STEPS, maxLength: STEPS });
    await write({ number: 0 });
    await Promise.all(
      fc.sample(lanes, { seed, numRuns: LANES }).map(async (lane) => {
        for (const step of lane) {
          await step.move(step);
          const loads = (await agentsOf(workspace)).map(({ activeCount }) => activeCount);
          expect(Math.max(...loads)).toBeLessThanOrEqual(CAP);
        }
      }),
    );

    const conversations = await conversationsOf(workspace);
    const open = conversations.filter(({ state }) => state !== 'closed');
    for (const { id, activeCount } of await agentsOf(workspace)) {
      expect(activeCount).toBe(open.filter(({ agentId }) => agentId === id).length);
    }
    expect(new Set(open.map(({ customerId }) => customerId)).size).toBe(open.length);
    const stored = (await Promise.all(conversations.map(messagesOf)))
      .flat()
      .flatMap(({ sender, text }) => (sender === 'customer' ? text : []));
    expect(stored.sort()).toEqual([...acknowledged].sort());
    expect(succeeded.size).toBeGreaterThan(1);
  },
);
