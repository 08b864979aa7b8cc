import { posix } from 'node:path';
import { describe, expect, it } from 'vitest';
import { paths } from '../../domain/paths';
import { get, list, remove, set, SHOP, TEAM, THREAD, update, whoMay } from './world';

const SUPERVISOR = ['supervisor'];

const READERS: [path: string, readers: string[]][] = [
  [paths.customer(SHOP, 'one'), TEAM],
  [`${paths.erasures(SHOP)}/one`, TEAM],
  [paths.transfer(SHOP, THREAD, 'one'), ['owner', 'supervisor']],
  [paths.channel(SHOP, 'wechat'), SUPERVISOR],
  [paths.event(SHOP, 'one'), SUPERVISOR],
  [`${paths.reports(SHOP)}/one`, SUPERVISOR],
  [paths.sweepStatus(SHOP), SUPERVISOR],
  [paths.image(SHOP, THREAD, 'one'), []],
  [`${paths.image(SHOP, THREAD, 'one')}/chunks/0`, []],
  [paths.secret(SHOP, 'wechat'), []],
  [paths.token(SHOP, 'wechat'), []],
  [paths.receipt(SHOP, 'one'), []],
  [paths.lease(SHOP, THREAD), []],
  [paths.shelf(SHOP, 'one'), []],
  [paths.rateCounter(SHOP, 'one'), []],
  [`${paths.searchIndex(SHOP)}/one`, []],
  [`${paths.workspace(SHOP)}/unknown/one`, []],
  ['unknown/one', []],
];

async function expectNobodyWrites(path: string, record: object) {
  const records = { [path]: record };
  expect(await whoMay(set(`${path}-new`, record))).toEqual([]);
  expect(await whoMay(update(path, { changed: true }), records)).toEqual([]);
  expect(await whoMay(remove(path), records)).toEqual([]);
}

describe.each(READERS)('%s', (path, readers) => {
  const record = { agentId: 'owner' };

  it(`is read by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoMay(get(path), { [path]: record })).toEqual(readers);
    expect(await whoMay(list(posix.dirname(path)))).toEqual(readers);
  });

  it('is written by the server alone', () => expectNobodyWrites(path, record));
});

describe('the workspace', () => {
  it('is read by its agents, and listed by nobody', async () => {
    expect(await whoMay(get(paths.workspace(SHOP)))).toEqual(TEAM);
    expect(await whoMay(list('workspaces'))).toEqual([]);
  });

  it('is written by the server alone', () =>
    expectNobodyWrites(paths.workspace(SHOP), { maxConcurrentPerAgent: 99 }));
});

describe.each([paths.phrases(SHOP), paths.knowledge(SHOP)])('%s', (shelf) => {
  it.each([
    ['a personal entry', 'owner', ['owner']],
    ['a public entry', null, TEAM],
  ])('shows %s to its readers, and lets no client write it', async (_, ownerAgentId, readers) => {
    const entry = `${shelf}/${ownerAgentId}`;
    expect(await whoMay(get(entry), { [entry]: { ownerAgentId } })).toEqual(readers);
    expect(
      await whoMay((db) => db.collection(shelf).where('ownerAgentId', '==', ownerAgentId).get()),
    ).toEqual(readers);
    await expectNobodyWrites(entry, { ownerAgentId });
  });

  it('cannot be listed whole', async () => {
    expect(await whoMay(list(shelf))).toEqual([]);
  });
});

it.each(['messages', 'conversations', 'agents', 'secrets'])(
  'lets nobody query %s across workspaces',
  async (group) => {
    expect(await whoMay((db) => db.collectionGroup(group).get())).toEqual([]);
  },
);
