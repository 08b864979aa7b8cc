import { deleteField, serverTimestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { Agent, AGENT_STATUSES } from '../../domain/agent';
import { paths } from '../../domain/paths';
import {
  get,
  isAllowed,
  list,
  owner,
  remove,
  set,
  SHOP,
  signedIn,
  supervisor,
  TEAM,
  update,
  whoMay,
} from './world';

const record = paths.agent(SHOP, 'owner');

describe('an agent’s record', () => {
  const change = (fields: object) => update(record, { updatedAt: serverTimestamp(), ...fields });
  const OWN_FIELDS = ['status', 'pushClientId', 'updatedAt'];

  it('is read by the team', async () => {
    expect(await whoMay(get(record))).toEqual(TEAM);
    expect(await whoMay(list(paths.agents(SHOP)))).toEqual(TEAM);
  });

  it.each([
    ...AGENT_STATUSES.map((status) => ['status', status]),
    ['pushClientId', 'x'.repeat(512)],
    ['pushClientId', null],
  ])('takes a new %s from its owner alone', async (field, value) => {
    expect(await whoMay(change({ [String(field)]: value }))).toEqual(['owner']);
  });

  it.each([...Object.keys(Agent.entries).filter((field) => !OWN_FIELDS.includes(field)), 'plan'])(
    'keeps %s for the server',
    async (field) => {
      expect(await whoMay(change({ [field]: 'supervisor' }))).toEqual([]);
    },
  );

  it.each([
    ['an unknown status', { status: 'away' }],
    ['no status', { status: deleteField() }],
    ['an empty push binding', { pushClientId: '' }],
    ['too long a push binding', { pushClientId: 'x'.repeat(513) }],
    ['a push binding that is not text', { pushClientId: ['x'] }],
    ['the device’s own time', { updatedAt: new Date() }],
    ['a change with the old time', { status: 'busy', updatedAt: new Date(0) }],
  ])('refuses %s', async (_, fields) => {
    expect(await isAllowed(owner, change(fields))).toBe(false);
  });

  it('is made and removed by the server alone', async () => {
    expect(await whoMay(set(paths.agent(SHOP, 'new'), { status: 'online' }))).toEqual([]);
    expect(await whoMay(remove(record))).toEqual([]);
  });
});

describe('presence', () => {
  const presence = paths.presence(SHOP, 'owner');

  it('is written by its agent', async () => {
    expect(await whoMay(set(presence, { seenAt: serverTimestamp() }))).toEqual(['owner']);
    expect(await whoMay(update(presence, { seenAt: serverTimestamp() }))).toEqual(['owner']);
    expect(await whoMay(remove(presence))).toEqual([]);
  });

  it('is read by its agent and by supervisors', async () => {
    expect(await whoMay(get(presence))).toEqual(['owner', 'supervisor']);
    expect(await whoMay(list(paths.presences(SHOP)))).toEqual(['supervisor']);
  });

  it.each([
    ['the device’s own time', { seenAt: new Date() }],
    ['another field', { seenAt: serverTimestamp(), place: 'home' }],
    ['no time', {}],
  ])('refuses %s', async (_, fields) => {
    expect(await isAllowed(owner, set(presence, fields))).toBe(false);
  });
});

describe('a token', () => {
  it.each([
    ['has not entered a workspace', signedIn('owner', { workspaceId: undefined })],
    ['belongs to another account', signedIn('owner', {}, 'uid-someone-else')],
    ['names an agent who does not exist', signedIn('nobody')],
    ['names this agent in another workspace', signedIn('owner', { workspaceId: 'other' })],
  ])('opens nothing if it %s', async (_, caller) => {
    expect(await isAllowed(caller, get(paths.workspace(SHOP)))).toBe(false);
  });

  it.each([
    ['demoted', supervisor, { role: 'agent' }],
    ['dismissed', supervisor, { active: false }],
    ['promoted after it was issued', owner, { role: 'supervisor' }],
  ])('gives no supervisor’s rights to someone %s', async (_, caller, fields) => {
    const records = { [paths.agent(SHOP, caller.agentId)]: fields };
    expect(await isAllowed(caller, list(paths.events(SHOP)), records)).toBe(false);
  });
});
