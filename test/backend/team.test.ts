import { describe, expect, it } from 'vitest';
import { paths } from '../../domain/paths';
import { supervises } from '../../domain/team';
import { Workspace } from '../../domain/workspace';
import { enterWorkspace } from '../../functions/src/auth/enterWorkspace';
import { requireRecord } from '../../functions/src/shared/records';
import { inviteAgent, updateAgent, updateWorkspace } from '../../functions/src/team';
import { createWorkspace } from '../../functions/src/team/createWorkspace';
import { accountRequest } from '../support/accounts';
import { agentAccepts, customerWrites, reread } from '../support/customer';
import { callAs } from '../support/functions';
import { agentsOf, eventsOf, rereadAgent } from '../support/stored';
import { newTeam, PASSWORD, updateAgent as setAgent } from '../support/workspace';

const refusal = (reason: string) => ({ details: { reason } });
const signsIn = async (email: string, password: string) =>
  (await accountRequest('signInWithPassword', { email, password })).ok;
const rereadWorkspace = async ({ id }: Workspace) =>
  (await requireRecord(Workspace, paths.workspace(id))).data;

describe('who may manage a team', () => {
  it('refuses an agent, and a supervisor whose token has outlived the role', async () => {
    const { workspace, alice } = await newTeam();
    const invitation = {
      email: `eve@${workspace.code}.example`,
      displayName: 'Eve',
      role: 'agent',
    };

    for (const caller of [alice, { ...alice, role: 'supervisor' as const }]) {
      const outcomes = await Promise.allSettled([
        callAs(caller, inviteAgent, invitation),
        callAs(caller, updateAgent, { agentId: alice.id, role: 'supervisor' }),
        callAs(caller, updateWorkspace, { maxConcurrentPerAgent: 99 }),
      ]);
      expect(outcomes).toMatchObject(Array(3).fill({ reason: refusal('supervisorsOnly') }));
    }
  });

  it("keeps another workspace's supervisor away from its accounts and settings", async () => {
    const [{ workspace, alice }, { supervisor: stranger }] = await Promise.all([
      newTeam(),
      newTeam(),
    ]);

    await expect(
      callAs(stranger, updateAgent, { agentId: alice.id, active: false }),
    ).rejects.toMatchObject(refusal('notFound'));
    const invitation = { email: alice.email.toUpperCase(), displayName: 'Mine now', role: 'agent' };
    await expect(callAs(stranger, inviteAgent, invitation)).rejects.toMatchObject(
      refusal('emailTaken'),
    );
    await callAs(stranger, updateWorkspace, { id: workspace.id, name: 'Mine now' });

    expect(await signsIn(alice.email, PASSWORD)).toBe(true);
    expect(await rereadAgent(alice)).toEqual(alice);
    expect(await rereadWorkspace(workspace)).toEqual(workspace);
  });
});

describe('inviting', () => {
  it('gives nothing to whoever registered the address beforehand', async () => {
    const { workspace, supervisor } = await newTeam();
    const early = { email: `eve@${workspace.code}.example`, password: 'chosen-in-advance' };
    const { localId = '' } = await accountRequest('signUp', early);
    expect(await signsIn(early.email, early.password)).toBe(true);

    await callAs(supervisor, inviteAgent, { ...early, displayName: 'Eve', role: 'supervisor' });

    expect(await signsIn(early.email, early.password)).toBe(false);
    const earlySession = { ...supervisor, authSubject: localId };
    await expect(
      callAs(earlySession, enterWorkspace, { code: workspace.code }),
    ).rejects.toMatchObject(refusal('notActive'));
  });

  it('lets one of several invitations to the same address through', async () => {
    const teams = await Promise.all([newTeam(), newTeam()]);
    const email = `eve@${teams[0].workspace.code}.example`;

    await Promise.allSettled(
      [...teams, ...teams].map(({ supervisor }) =>
        callAs(supervisor, inviteAgent, { email, displayName: 'Eve', role: 'agent' }),
      ),
    );

    const agents = await Promise.all(teams.map(({ workspace }) => agentsOf(workspace)));
    expect(agents.flat().filter((agent) => agent.email === email)).toHaveLength(1);
  });

  it('never hands an existing workspace to a new first supervisor', async () => {
    const { workspace } = await newTeam();
    const supervisor = { email: `eve@${workspace.code}.example`, displayName: 'Eve' };
    const again = createWorkspace({
      code: workspace.code.toUpperCase(),
      name: 'Again',
      supervisor,
    });

    await expect(again).rejects.toThrow('already exists');
    expect(await agentsOf(workspace)).toHaveLength(3);
  });
});

describe('changing an agent', () => {
  it('shuts a deactivated agent out, hands their customers on, and can restore them', async () => {
    const { workspace, supervisor, alice, bob } = await newTeam();
    const conversation = await agentAccepts(alice, await customerWrites(workspace, 'Mia', 'Hello'));
    await setAgent(alice, { status: 'online', pushClientId: 'her-phone' });
    await setAgent(bob, { status: 'online' });
    const enter = () => callAs(alice, enterWorkspace, { code: workspace.code });

    await callAs(supervisor, updateAgent, { agentId: alice.id, active: false });

    expect(await rereadAgent(alice)).toMatchObject({
      status: 'offline',
      activeCount: 0,
      pushClientId: null,
    });
    expect(await reread(conversation)).toMatchObject({ state: 'active', agentId: bob.id });
    await expect(enter()).rejects.toMatchObject(refusal('notActive'));

    await callAs(supervisor, updateAgent, { agentId: alice.id, active: true });
    await expect(enter()).resolves.toMatchObject({ agentId: alice.id });
  });

  it('sets someone offline, and takes their conversations only when asked', async () => {
    const { workspace, supervisor, alice } = await newTeam();
    await setAgent(alice, { status: 'online' });
    const conversation = await customerWrites(workspace, 'Mia', 'Hello');
    const offline = { agentId: alice.id, status: 'offline' };

    await callAs(supervisor, updateAgent, offline);
    expect(await rereadAgent(alice)).toMatchObject({ status: 'offline', activeCount: 1 });
    await callAs(supervisor, updateAgent, { ...offline, handOver: true });
    expect(await reread(conversation)).toMatchObject({ state: 'waiting' });
    await expect(
      callAs(supervisor, updateAgent, { ...offline, status: 'online' }),
    ).rejects.toMatchObject(refusal('invalidInput'));
  });

  it('records who made each change, and nothing for a repeat', async () => {
    const { workspace, supervisor } = await newTeam();
    const invitation = {
      email: `eve@${workspace.code}.example`,
      displayName: 'Eve',
      role: 'agent',
    };
    const { agentId } = await callAs(supervisor, inviteAgent, invitation);
    const changes = [
      { displayName: 'Evie' },
      { role: 'supervisor' },
      { role: 'agent' },
      { active: false },
      { active: false },
      { active: true },
    ];
    for (const change of changes) await callAs(supervisor, updateAgent, { agentId, ...change });

    const events = (await eventsOf(workspace)).filter((event) => event.agentId === agentId);
    expect(events.map(({ type }) => type).sort()).toEqual([
      'agentAdded',
      'agentDeactivated',
      'agentDemoted',
      'agentPromoted',
      'agentRenamed',
      'agentRestored',
    ]);
    expect(new Set(events.map(({ actorId }) => actorId))).toEqual(new Set([supervisor.id]));
  });

  it.each([{ role: 'agent' }, { active: false }])(
    'keeps the last supervisor from %o, even with two at once',
    async (removal) => {
      const { workspace, supervisor: sam, alice } = await newTeam();
      await expect(callAs(sam, updateAgent, { agentId: sam.id, ...removal })).rejects.toMatchObject(
        refusal('lastSupervisor'),
      );

      const second = await setAgent(alice, { role: 'supervisor' });
      await Promise.allSettled([
        callAs(sam, updateAgent, { agentId: second.id, ...removal }),
        callAs(second, updateAgent, { agentId: sam.id, ...removal }),
      ]);
      expect((await agentsOf(workspace)).filter(supervises)).toHaveLength(1);
    },
  );
});

describe('workspace settings', () => {
  it('changes only the settings that are given', async () => {
    const { workspace, supervisor } = await newTeam();
    const businessHours = [{ opens: 540, closes: 1080 }, ...Array(6).fill(null)];
    const changes = {
      name: 'Teahouse',
      timeZone: 'Europe/Oslo',
      businessHours,
      awayMessage: 'Back at 9',
    };

    await callAs(supervisor, updateWorkspace, { ...changes, code: 'other', tags: [{}] });
    await callAs(supervisor, updateWorkspace, {});

    expect(await rereadWorkspace(workspace)).toEqual({ ...workspace, ...changes });
  });

  it('refuses values that routing or the reports could not work with', async () => {
    const { supervisor } = await newTeam();
    const unusable = [
      { name: ' ' },
      { maxConcurrentPerAgent: 0 },
      { maxConcurrentPerAgent: 2.5 },
      { handoverMinutes: 30 },
      { timeZone: 'Mars/Olympus' },
      { businessHours: [null] },
      { businessHours: Array(7).fill({ opens: 0, closes: 1440 }) },
      { awayMessage: '😀'.repeat(501) },
    ];
    for (const changes of unusable) {
      await expect(callAs(supervisor, updateWorkspace, changes)).rejects.toMatchObject(
        refusal('invalidInput'),
      );
    }
  });

  it('serves the queue at once when auto-assign or a higher cap makes room', async () => {
    const { workspace, supervisor, alice } = await newTeam({
      autoAssign: false,
      maxConcurrentPerAgent: 1,
    });
    await setAgent(alice, { status: 'online' });
    for (const name of ['Mia', 'Noa']) await customerWrites(workspace, name, 'Hello');

    await callAs(supervisor, updateWorkspace, { autoAssign: true });
    expect((await rereadAgent(alice)).activeCount).toBe(1);
    await callAs(supervisor, updateWorkspace, { maxConcurrentPerAgent: 2 });
    expect((await rereadAgent(alice)).activeCount).toBe(2);
  });
});
