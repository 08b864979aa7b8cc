import type { Agent } from '../../domain/agent';

type Candidate = Pick<Agent, 'id' | 'active' | 'status' | 'activeCount'>;

/** Online colleagues, least loaded first. Full ones stay listed, so it is clear who is about. */
export function transferTargets<A extends Candidate>(agents: A[], except: (string | null)[]): A[] {
  return agents
    .filter(({ id, active, status }) => active && status === 'online' && !except.includes(id))
    .sort((a, b) => a.activeCount - b.activeCount);
}
