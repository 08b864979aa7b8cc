import { randomUUID } from 'node:crypto';
import type { Platform } from '../../dev/standins/api';
import { standInCustomer } from '../../dev/standins/client';
import { connectStandIns } from '../../dev/standins/connect';
import { sendPush, type Push } from '../../dev/standins/pushes';
import type { Conversation } from '../../domain/conversation';
import { Customer } from '../../domain/customer';
import { agentMessage, Message } from '../../domain/message';
import { paths } from '../../domain/paths';
import type { Workspace } from '../../domain/workspace';
import { retryReply } from '../../functions/src/delivery';
import { storeImage } from '../../functions/src/images/store';
import { db } from '../../functions/src/shared/firebase';
import { customerIdOf } from '../../functions/src/shared/ids';
import { requireRecord } from '../../functions/src/shared/records';
import { agentAccepts, agentWrites, reread } from './customer';
import { callAs } from './functions';
import { fireMessageTrigger } from './triggers';
import { newTeam } from './workspace';

export async function conversationWith(
  { id: workspaceId }: Workspace,
  platform: Platform,
  userId: string,
): Promise<Conversation> {
  const path = paths.customer(workspaceId, customerIdOf(workspaceId, platform, userId));
  return reread({
    workspaceId,
    id: (await requireRecord(Customer, path)).data.latestConversationId,
  });
}

/** A new team whose WeChat, QQ and app channels lead to the stand-ins. */
export async function connectedTeam(ingestUrl: string) {
  const team = await newTeam();
  const connected = await connectStandIns({ workspace: team.workspace, ingestUrl });
  return {
    ...team,
    ...connected,
    push: (push: Push) => sendPush(ingestUrl, team.workspace.code, push),
  };
}

/** Alice has accepted a customer of this platform. Each reply resolves as its trigger leaves it. */
export async function openChat(ingestUrl: string, platform: Platform, minutesAgo = 0) {
  const team = await connectedTeam(ingestUrl);
  const { workspace, alice } = team;
  const customer = standInCustomer(workspace, platform, 'lin');
  await customer.write({ text: 'Hello', minutesAgo });
  const thread = await agentAccepts(alice, await conversationWith(workspace, platform, 'lin'));
  const conversationId = thread.id;

  const pathOf = (id: string) => paths.message(workspace.id, conversationId, id);
  const stateOf = async ({ id }: { id: string }) => (await requireRecord(Message, pathOf(id))).data;
  const fire = (message: Message) =>
    fireMessageTrigger(workspace.id, message).then(() => stateOf(message));

  return {
    ...team,
    customer,
    thread,
    stateOf,
    fire,
    texts: async () => (await customer.received()).map(({ kind, text }) => text ?? kind),
    reply: async (text: string) => fire(await agentWrites(alice, thread, text)),
    async replyWithPhoto(bytes: Buffer) {
      const id = randomUUID();
      const place = { workspaceId: workspace.id, conversationId, messageId: id, agentId: alice.id };
      const content = { kind: 'image', imageSize: await storeImage(place, bytes) } as const;
      await db
        .doc(pathOf(id))
        .create({ ...agentMessage({ ...place, clientId: id }, content), sentAt: new Date() });
      return fire(await stateOf({ id }));
    },
    async retry({ id }: Message, agent = alice) {
      await callAs(agent, retryReply, { conversationId, messageId: id });
      return stateOf({ id });
    },
  };
}
