import * as v from 'valibot';
import { Agent, Claims } from '../../domain/agent';
import { enterWorkspace } from '../../domain/callables';
import { paths } from '../../domain/paths';
import { Refusal } from '../../domain/refusals';
import { Workspace } from '../../domain/workspace';
import { call } from './call';
import { listenToQuery, listenToRecord, reviveListeners } from './listen';
import { readRecord } from './read';
import { defineCopy } from './savedCopy';
import { firebase } from './services';
import { useSessionStore } from './session';
import { stopAll, type Stop } from './signal';

const RECHECK_MS = 5000;

/** All that the app must know about an account before it can draw anything. */
const Profile = v.object({
  claims: Claims,
  agent: Agent,
  workspace: Workspace,
  agents: v.array(Agent),
});
export type Profile = v.InferOutput<typeof Profile>;

export const savedProfile = defineCopy('profile', 1, Profile);

/** Has the server set the claims, and takes a token that carries them. */
export async function enter(code: string): Promise<Claims> {
  const claims = await call(enterWorkspace, { code });
  await firebase().auth.currentUser?.getIdToken(true);
  return claims;
}

export async function readProfile(claims: Claims): Promise<Profile> {
  const [agent, workspace] = await Promise.all([
    readRecord(Agent, paths.agent(claims.workspaceId, claims.agentId)),
    readRecord(Workspace, paths.workspace(claims.workspaceId)),
  ]);
  if (!agent || !workspace) throw new Refusal('notActive');
  return { claims, agent, workspace, agents: [agent] };
}

function publish(profile: Profile): void {
  const { claims, agent, workspace, agents } = profile;
  const isSupervisor = claims.role === 'supervisor' && agent.role === 'supervisor';
  const { session: last } = useSessionStore.getState();
  const same =
    last?.agent === agent && last.workspace === workspace && last.isSupervisor === isSupervisor;
  const next = { workspaceId: workspace.id, agentId: agent.id, agent, workspace, isSupervisor };

  useSessionStore.setState({ agents, session: same ? last : next });
  savedProfile.save(profile, { keep: true });
}

/** Keeps the session live: follows the team and the workspace, a new role, and a dismissal. */
export function followProfile(first: Profile, onDeactivated: () => void): Stop {
  const { workspaceId, agentId } = first.claims;
  let profile = first;
  let denied = false;
  let checking = false;
  let stopped = false;

  function update(changes: Partial<Profile>): void {
    if (stopped) return;
    profile = { ...profile, ...changes };
    publish(profile);
    void checkClaims();
  }

  async function checkClaims(): Promise<void> {
    const stale = denied || profile.agent.role !== profile.claims.role || !profile.agent.active;
    if (!stale || checking || stopped) return;
    checking = true;
    try {
      const claims = await enter(profile.workspace.code);
      denied = false;
      update({ claims });
      reviveListeners();
    } catch (error) {
      if (!stopped && error instanceof Refusal && error.reason === 'notActive') onDeactivated();
    }
    setTimeout(() => {
      checking = false;
      void checkClaims();
    }, RECHECK_MS);
  }

  function onError(): void {
    denied = true;
    void checkClaims();
  }

  function onAgents(found: Agent[]): void {
    const agents = [...found].sort((a, b) => a.displayName.localeCompare(b.displayName));
    update({ agents, agent: agents.find(({ id }) => id === agentId) ?? profile.agent });
  }

  publish(profile);
  return stopAll(
    () => (stopped = true),
    listenToQuery(Agent, { path: paths.agents(workspaceId) }, { onData: onAgents, onError }),
    listenToRecord(Workspace, paths.workspace(workspaceId), {
      onData: (workspace) => workspace && update({ workspace }),
      onError,
    }),
  );
}
