import { Agent } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import { MINUTE_MS } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { applyChanges, type Change } from '../conversations/applyChanges';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { queryRecords } from '../shared/records';
import { conversationsIn, shareOut } from './queries';

/** Moves customers who sit unread with an agent whose app has gone quiet to one who is there. */
export function relieveSilentAgents(workspace: Workspace, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - workspace.handoverMinutes * MINUTE_MS);
  const longUnread = conversationsIn(workspace, 'active').where('unreadSince', '<=', cutoff);

  return untilUncontested(async () => {
    const unread = await queryRecords(Conversation, longUnread);
    if (unread.length === 0) return;
    const [agents, presence] = await Promise.all([
      queryRecords(Agent, db.collection(paths.agents(workspace.id))),
      db.collection(paths.presences(workspace.id)).where('seenAt', '>', cutoff).get(),
    ]);
    const seen = new Set<string | null>(presence.docs.map(({ id }) => id));
    const stranded = unread.filter(({ data }) => !seen.has(data.agentId));
    const present = agents.filter(({ data }) => seen.has(data.id));

    const changes = shareOut(stranded, present, workspace).map((pair): Change => {
      const from = agents.find(({ data }) => data.id === pair.conversation.data.agentId)?.data;
      return { type: 'handedOver', from, ...pair };
    });
    if (changes.length === 0) return;

    const batch = db.batch();
    for (const { data, ref, unchanged } of agents) {
      if (data.status !== 'offline' && changes.some(({ from }) => from === data)) {
        batch.update(ref, { status: 'busy', autoBusyAt: now, updatedAt: now }, unchanged);
      }
    }
    applyChanges(batch, changes, now);
    await batch.commit();
  });
}
