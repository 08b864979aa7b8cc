import type { Agent } from '../../domain/agent';
import type { Message } from '../../domain/message';
import { paths } from '../../domain/paths';
import { db } from '../../functions/src/shared/firebase';
import { onAgentUpdated } from '../../functions/src/triggers/onAgentUpdated';
import { onMessageCreated } from '../../functions/src/triggers/onMessageCreated';

export async function fireMessageTrigger(workspaceId: string, { conversationId, id }: Message) {
  const data = await db.doc(paths.message(workspaceId, conversationId, id)).get();
  await onMessageCreated.run({ params: { workspaceId }, data });
}

/** Makes a change to an agent, then runs the trigger that it would fire. */
export async function withAgentTrigger({ workspaceId, id }: Agent, change: () => Promise<unknown>) {
  const record = db.doc(paths.agent(workspaceId, id));
  const before = await record.get();
  await change();
  await onAgentUpdated.run({
    params: { workspaceId },
    data: { before, after: await record.get() },
  });
}
