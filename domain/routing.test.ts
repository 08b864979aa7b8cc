import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canReceive } from './agent';
import { nextInTurn } from './routing';

const workspace = { maxConcurrentPerAgent: 4 };
const online = { active: true, status: 'online', activeCount: 0, lastAssignedAt: null };

const teams = fc
  .array(
    fc.record({
      active: fc.boolean(),
      status: fc.constantFrom('online', 'online', 'busy', 'offline'),
      activeCount: fc.nat(5),
      lastAssignedAt: fc.option(fc.nat(1000).map((ms) => new Date(ms))),
    }),
  )
  .map((agents) => agents.map((agent, index) => ({ ...agent, id: `agent ${index}` })));

test('a tie goes to the agent assigned least recently, and then round the team', () => {
  const agents = [
    { ...online, id: 'recent', lastAssignedAt: new Date(2000) },
    { ...online, id: 'earlier', lastAssignedAt: new Date(1000) },
    { ...online, id: 'never' },
  ];
  expect(nextInTurn(agents, workspace, 4)).toEqual(['never', 'earlier', 'recent', 'never']);
});

test('every free slot is used, evenly, and only those of agents who may receive', () => {
  const property = fc.property(teams, fc.nat(20), (agents, count) => {
    const turns = nextInTurn(agents, workspace, count);
    const open = agents.filter((agent) => canReceive(agent, workspace));
    const slots = open.reduce((sum, agent) => sum + 4 - agent.activeCount, 0);
    const loadOf = (agent) => agent.activeCount + turns.filter((id) => id === agent.id).length;

    expect(turns).toHaveLength(Math.min(count, slots));
    for (const agent of agents.filter(({ id }) => turns.includes(id))) {
      expect(open).toContain(agent);
      expect(loadOf(agent)).toBeLessThanOrEqual(Math.min(3, ...open.map(loadOf)) + 1);
    }
  });
  fc.assert(property, { seed: 7 });
});
