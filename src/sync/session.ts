import { create } from 'zustand';
import type { Agent } from '../../domain/agent';
import type { Workspace } from '../../domain/workspace';

export interface Session {
  workspaceId: string;
  agentId: string;
  agent: Agent;
  workspace: Workspace;
  /** True only while both the token and the live record say so, which is what the rules ask. */
  isSupervisor: boolean;
}

export type SessionEnd = 'signedOut' | 'deactivated' | 'expired';

interface State {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** Outlasts a sign-out, so that screens can finish drawing as they leave. */
  session?: Session;
  agents: Agent[];
  endedBy?: SessionEnd;
}

export const useSessionStore = create<State>(() => ({ phase: 'starting', agents: [] }));

function sessionOf({ session }: State): Session {
  if (!session) throw new Error('Nobody is signed in');
  return session;
}

export function currentSession(): Session {
  return sessionOf(useSessionStore.getState());
}

export function useSession(): Session;
export function useSession<Part>(select: (session: Session) => Part): Part;
export function useSession(select = (session: Session): unknown => session): unknown {
  return useSessionStore((state) => select(sessionOf(state)));
}

export function onSessionChange(handler: (now: Session, before: Session) => void): () => void {
  return useSessionStore.subscribe(({ session: now }, { session: before }) => {
    if (now && before && now !== before) handler(now, before);
  });
}

export function useSessionPhase(): State['phase'] {
  return useSessionStore(({ phase }) => phase);
}

/** Everyone who has worked here, by name: old messages name deactivated agents too. */
export function useAgents(): Agent[] {
  return useSessionStore(({ agents }) => agents);
}

export function useAgentName(agentId: string | null): string | undefined {
  return useSessionStore(({ agents }) => agents.find(({ id }) => id === agentId)?.displayName);
}
