import type { Conversation } from './conversation';
import type { ChangeType } from './message';

type State = Conversation['state'];

const MOVES: Record<ChangeType, { from: State[]; to: State }> = {
  assigned: { from: ['waiting'], to: 'active' },
  accepted: { from: ['waiting'], to: 'active' },
  transferred: { from: ['waiting', 'active'], to: 'active' },
  tookOver: { from: ['waiting', 'active'], to: 'active' },
  handedOver: { from: ['active'], to: 'active' },
  released: { from: ['active'], to: 'waiting' },
  closed: { from: ['waiting', 'active'], to: 'closed' },
  autoClosed: { from: ['active'], to: 'closed' },
  reopened: { from: ['closed'], to: 'active' },
  returned: { from: ['closed'], to: 'waiting' },
};

interface Move {
  type: ChangeType;
  actorId: string | null;
  toAgentId: string | null;
  at: Date;
}

export function canChange({ state }: Pick<Conversation, 'state'>, type: ChangeType): boolean {
  return MOVES[type].from.includes(state);
}

/** The agent whose `activeCount` includes this conversation. */
export function holderOf({ state, agentId }: Conversation): string | null {
  return state === 'active' ? agentId : null;
}

/** `now`, or just after the thread's last entry where the servers' clocks disagree. */
export function nextMoment(conversation: Conversation, now: Date): Date {
  const { lastMessageAt, lastChange } = conversation;
  const latest = Math.max(lastMessageAt.getTime(), lastChange?.at.getTime() ?? 0);
  return new Date(Math.max(now.getTime(), latest + 1));
}

/** The fields that a change of state or agent rewrites. */
export function transition(conversation: Conversation, move: Move): Partial<Conversation> {
  const { type, actorId, toAgentId, at } = move;
  const state = MOVES[type].to;
  if (!canChange(conversation, type) || (state === 'active') !== (toAgentId !== null)) {
    throw new Error(`A ${conversation.state} conversation cannot be ${type} like this`);
  }
  const moved = {
    state,
    version: conversation.version + 1,
    lastChange: { type, actorId, at },
    closedAt: null,
    waitingSince: null,
  };

  switch (state) {
    case 'waiting':
      return { ...moved, agentId: null, waitingSince: at };
    case 'active': {
      const unreadSince = conversation.unreadForAgent > 0 ? at : null;
      return { ...moved, agentId: toAgentId, idleSince: at, unreadSince };
    }
    case 'closed': {
      // An agent who closes after "thanks, bye" has judged that no answer is due; a timer has not.
      const unanswered = type === 'autoClosed' && conversation.awaitingReply;
      const owedReply = conversation.owedReply || unanswered || conversation.failedReplies > 0;
      return { ...moved, closedAt: at, unreadForAgent: 0, unreadSince: null, owedReply };
    }
  }
}
