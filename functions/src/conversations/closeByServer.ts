import type { Agent } from '../../../domain/agent';
import { Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { canChange } from '../../../domain/transitions';
import { untilUncontested } from '../shared/contention';
import { findRecord } from '../shared/records';
import { commitChanges } from './applyChanges';

/** Closes a conversation whatever its version. One that is closed or gone is left alone. */
export function closeByServer(
  workspaceId: string,
  conversationId: string,
  actor: Agent | null,
): Promise<void> {
  const path = paths.conversation(workspaceId, conversationId);
  return untilUncontested(async () => {
    const conversation = await findRecord(Conversation, path);
    if (!conversation || !canChange(conversation.data, 'closed')) return;
    await commitChanges([{ type: 'closed', conversation, actor }], new Date());
  });
}
