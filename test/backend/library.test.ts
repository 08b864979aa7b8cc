import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Agent } from '../../domain/agent';
import { ENTRY_SCHEMAS, type Draft, type EntryKind, type Scope } from '../../domain/library';
import { IMPORT_BATCH } from '../../domain/libraryImport';
import { LIMITS } from '../../domain/limits';
import { paths } from '../../domain/paths';
import { deleteEntry, importEntries, previewImport, saveEntry } from '../../functions/src/library';
import { db } from '../../functions/src/shared/firebase';
import { queryRecords } from '../../functions/src/shared/records';
import { callAs } from '../support/functions';
import { newTeam, updateAgent, type Team } from '../support/workspace';

const HI = { shortcut: 'hi', text: 'Hello' };

let team: Team;
beforeEach(async () => {
  team = await newTeam();
});

async function save(agent: Agent, scope: Scope, draft: Draft, id: string = randomUUID()) {
  await callAs(agent, saveEntry, { id, scope, draft });
  return id;
}

const remove = (agent: Agent, scope: Scope, id: string) =>
  callAs(agent, deleteEntry, { id, scope, kind: 'phrases' });

async function stored(kind: EntryKind = 'phrases') {
  const entries = db.collection(paths[kind](team.workspace.id));
  return (await queryRecords(ENTRY_SCHEMAS[kind], entries)).map(({ data }) => data);
}

const outcome = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'done',
    (error) => error.details?.reason ?? error,
  );

describe('who may write', () => {
  it('lets nobody but its owner change a personal entry', async () => {
    const id = await save(team.alice, 'personal', HI);
    const before = await stored();
    for (const [agent, scope] of [
      [team.bob, 'personal'],
      [team.supervisor, 'personal'],
      [team.supervisor, 'public'],
    ] as const) {
      expect(await outcome(save(agent, scope, HI, id))).toBe('notYours');
      expect(await outcome(remove(agent, scope, id))).toBe('notYours');
    }
    expect(await stored()).toEqual(before);
    expect(before).toMatchObject([{ ...HI, ownerAgentId: team.alice.id }]);
  });

  it('lets only a present supervisor of the workspace change a public entry', async () => {
    const { alice, supervisor } = team;
    const id = await save(supervisor, 'public', HI);
    expect(await outcome(save(alice, 'public', HI))).toBe('supervisorsOnly');
    expect(await outcome(save(alice, 'personal', HI, id))).toBe('notYours');
    expect(await outcome(remove(alice, 'public', id))).toBe('supervisorsOnly');
    expect(await outcome(callAs(alice, importEntries, { scope: 'public', drafts: [HI] }))).toBe(
      'supervisorsOnly',
    );
    expect(await outcome(remove((await newTeam()).supervisor, 'public', id))).toBe('notFound');

    await updateAgent(supervisor, { role: 'agent' });
    expect(await outcome(remove(supervisor, 'public', id))).toBe('supervisorsOnly');
    await updateAgent(alice, { active: false });
    expect(await outcome(save(alice, 'personal', HI))).toBe('notActive');
    expect(await stored()).toMatchObject([{ id, ownerAgentId: null, deletedAt: null }]);
  });
});

describe('a shortcut', () => {
  it('is unique to its owner whatever its case, width or spaces, until it is deleted', async () => {
    const { alice, bob, supervisor } = team;
    const id = await save(alice, 'personal', HI);
    for (const shortcut of ['HI', 'ｈｉ', '\u3000hi ']) {
      expect(await outcome(save(alice, 'personal', { ...HI, shortcut }))).toBe('shortcutTaken');
    }
    await save(alice, 'personal', { ...HI, shortcut: 'Hi' }, id);
    await save(bob, 'personal', HI);
    await save(supervisor, 'public', HI);

    await remove(alice, 'personal', id);
    await save(alice, 'personal', HI);
    expect(await outcome(save(alice, 'personal', HI, id))).toBe('shortcutTaken');
  });

  it('goes to one of two devices that ask at once', async () => {
    const attempts = ['hi', 'HI'].map((shortcut) =>
      save(team.alice, 'personal', { ...HI, shortcut }),
    );
    expect((await Promise.all(attempts.map(outcome))).sort()).toEqual(['done', 'shortcutTaken']);
    expect(await stored()).toHaveLength(1);
  });
});

it('deletes softly, and lets the last write win with a later updatedAt', async () => {
  const id = await save(team.alice, 'personal', HI);
  const [created] = await stored();
  await remove(team.alice, 'personal', id);
  const [deleted] = await stored();
  await save(team.alice, 'personal', { ...HI, text: 'Back again' }, id);
  const [restored] = await stored();

  expect(deleted).toMatchObject({ ...HI, deletedAt: deleted.updatedAt });
  expect(restored).toMatchObject({ text: 'Back again', deletedAt: null });
  expect(created.updatedAt < deleted.updatedAt && deleted.updatedAt < restored.updatedAt).toBe(
    true,
  );
});

it('holds each limit, counting an emoji as one character', async () => {
  const article = { title: 'Title', body: 'Body', category: '' };
  for (const [draft, field, limit] of [
    [HI, 'shortcut', 20],
    [HI, 'text', 500],
    [article, 'title', 100],
    [article, 'body', 5000],
  ] as const) {
    const saving = (text: string) =>
      outcome(save(team.alice, 'personal', { ...draft, [field]: text }));
    expect(await saving(' \n')).toBe('invalidInput');
    expect(await saving('😀'.repeat(limit + 1))).toBe('invalidInput');
    expect(await saving('😀'.repeat(limit))).toBe('done');
  }
});

describe('an import', () => {
  const preview = (agent: Agent, file: string) =>
    callAs(agent, previewImport, {
      scope: 'personal',
      kind: 'phrases',
      fileBase64: Buffer.from(file).toString('base64'),
    });
  const add = (drafts: Draft[]) => callAs(team.alice, importEntries, { scope: 'personal', drafts });

  it('previews without writing, changes no entry, and adds nothing the second time', async () => {
    const file = 'short_code,content\nHI,Another greeting\nbye,Goodbye';
    await save(team.alice, 'personal', HI);
    const { additions, problems } = await preview(team.alice, file);
    expect(problems).toMatchObject([{ row: 2, reason: 'shortcutTaken' }]);
    expect(await stored()).toHaveLength(1);

    expect(await add(additions)).toEqual({ added: 1 });
    expect(await add([...additions, { shortcut: 'HI', text: 'Replaced' }])).toEqual({ added: 0 });
    expect(await preview(team.alice, file)).toMatchObject({ additions: [], duplicates: 1 });
    expect(await preview(team.bob, file)).toMatchObject({ duplicates: 0, problems: [] });
  });

  it('takes a full batch of the longest entries, once', async () => {
    const drafts = Array.from({ length: IMPORT_BATCH }, (_, n) => ({
      title: `Entry ${n}`,
      body: '😀'.repeat(LIMITS.knowledgeBody),
      category: '',
    }));
    expect([await add(drafts), await add(drafts)]).toEqual([{ added: IMPORT_BATCH }, { added: 0 }]);
    expect(await stored('knowledge')).toHaveLength(IMPORT_BATCH);
  });

  it('refuses a file over 5 MB', async () => {
    expect(await outcome(preview(team.alice, 'x'.repeat(LIMITS.importBytes + 1)))).toBe(
      'fileTooLarge',
    );
  });
});
