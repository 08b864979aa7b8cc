import { expect, test } from 'vitest';
import { remedyFor } from './remedy';

const now = new Date('2026-11-10');
const heldBy = (agentId: string) => ({ state: 'active', agentId, closedAt: null }) as const;
const closedOn = (day: string) =>
  ({ state: 'closed', agentId: 'me', closedAt: new Date(day) }) as const;

test.each([
  ['that has come back', 'text', heldBy('me'), 'retry'],
  ['that a colleague has', 'text', heldBy('other'), undefined],
  ['that a colleague has', 'note', heldBy('other'), 'retry'],
  ['that can no longer be read', 'text', undefined, undefined],
  ['closed yesterday', 'text', closedOn('2026-11-09'), 'reopen'],
  ['closed last week', 'text', closedOn('2026-11-03'), undefined],
] as const)('in a conversation %s, a supervisor’s %s', (_, kind, conversation, remedy) => {
  const item = { payload: { kind, text: 'hello' }, lastError: 'moved' } as const;
  expect(remedyFor(item, conversation, { agentId: 'me', isSupervisor: true }, now)).toBe(remedy);
});
