import { paths } from '../../domain/paths';
import type { Filter, QuerySpec, Session } from '../sync';
import type { ListName } from './store';

/** Owed replies pile up if nobody tends them, and must not make each start cost more. */
export const OWED_LISTED = 50;

/** Rules are not filters, so each query asks only for what its reader may see. */
export function inboxQueries(session: Session): Record<ListName, QuerySpec | null> {
  const { workspaceId, agentId, isSupervisor } = session;
  const path = paths.conversations(workspaceId);
  const mine: Filter = ['agentId', '==', agentId];

  return {
    mine: { path, where: [['state', '==', 'active'], mine] },
    waiting: { path, where: [['state', '==', 'waiting']] },
    all: isSupervisor ? { path, where: [['state', 'in', ['waiting', 'active']]] } : null,
    owed: {
      path,
      where: [
        ['state', '==', 'closed'],
        ['owedReply', '==', true],
        ...(isSupervisor ? [] : [mine]),
      ],
      orderBy: [['closedAt', 'desc']],
      limit: OWED_LISTED,
    },
  };
}
