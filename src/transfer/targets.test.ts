import { expect, test } from 'vitest';
import { transferTargets } from './targets';

const createAgent = (id: string, activeCount: number, fields = {}) =>
  ({ id, activeCount, active: true, status: 'online', ...fields }) as const;

test('lists online colleagues, least loaded first', () => {
  const agents = [
    createAgent('full', 8),
    createAgent('me', 0),
    createAgent('busy', 0, { status: 'busy' }),
    createAgent('dismissed', 0, { active: false }),
    createAgent('free', 1),
  ];
  expect(transferTargets(agents, ['me', null]).map(({ id }) => id)).toEqual(['free', 'full']);
});
