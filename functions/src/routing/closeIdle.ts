import { Conversation } from '../../../domain/conversation';
import { LIMITS } from '../../../domain/limits';
import type { Workspace } from '../../../domain/workspace';
import { commitChanges, type Change } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { queryRecords } from '../shared/records';
import { conversationsIn } from './queries';

const ROUND_SIZE = 50;

export async function closeIdle(workspace: Workspace, now: Date): Promise<void> {
  const idle = conversationsIn(workspace, 'active')
    .where('idleSince', '<=', new Date(now.getTime() - LIMITS.idleCloseMs))
    .limit(ROUND_SIZE);

  const closeRound = async (): Promise<number> => {
    const changes = (await queryRecords(Conversation, idle)).map((conversation): Change => ({
      type: 'autoClosed',
      conversation,
    }));
    await commitChanges(changes, now);
    return changes.length;
  };
  while ((await untilUncontested(closeRound)) === ROUND_SIZE);
}
