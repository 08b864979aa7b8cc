import type { FailureReason } from '../../../domain/channelFailures';
import { Conversation } from '../../../domain/conversation';
import type { Channel } from '../../../domain/fields';
import { HOUR_MS, MINUTE_MS } from '../../../domain/limits';
import { imageUrlOf, Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { adapterOf } from '../channels/adapters';
import { findAccount, type ChannelAccount } from '../channels/context';
import { ChannelFault } from '../channels/fault';
import { noteFailure } from '../channels/health';
import { inWords } from '../channels/inWords';
import { PLATFORM_FORMATS } from '../images/check';
import { storeImage } from '../images/store';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { findRecord, queryRecords } from '../shared/records';
import { eachApart, messagesOf } from './leftovers';

const PATIENCE_MS = 24 * HOUR_MS;
const SLOW_PACE_MINUTES = 10;

/** Faults that time or a supervisor may mend while the platform still has the image. */
const MENDABLE: FailureReason[] = ['unreachable', 'badCredentials', 'ipNotAllowed', 'notPermitted'];

/** The agent is told that a photo came, and gets its link where there is one. */
function asLost(source: string): Partial<Message> {
  return { kind: 'text', text: inWords('lostPhoto', source.startsWith('https://') ? source : '') };
}

/** What the message becomes, or null to try again later. */
async function copied(
  account: ChannelAccount<Channel>,
  { id: messageId, conversationId, sentAt }: Message,
  source: string,
  now: Date,
): Promise<Partial<Message> | null> {
  try {
    const bytes = await adapterOf(account.channel).fetchImage?.(account, source);
    if (!bytes) return asLost(source);
    const place = { workspaceId: account.workspaceId, conversationId, messageId, agentId: null };
    const imageSize = await storeImage(place, bytes, PLATFORM_FORMATS);
    return { imageUrl: imageUrlOf(conversationId, messageId), imageSize };
  } catch (error) {
    if (error instanceof HttpRefusal) return asLost(source);
    if (!(error instanceof ChannelFault)) throw error;
    if (!MENDABLE.includes(error.failure.reason)) return asLost(source);
    await noteFailure(account, error.failure);
    return now.getTime() - sentAt.getTime() < PATIENCE_MS ? null : asLost(source);
  }
}

/** Copies a customer's image from its platform, before the platform lets go of it. */
export async function copyImage(
  workspaceId: string,
  message: Message,
  now = new Date(),
): Promise<void> {
  const { id, conversationId, imageSource } = message;
  if (!imageSource) return;
  const conversation = await findRecord(
    Conversation,
    paths.conversation(workspaceId, conversationId),
  );
  const account = conversation && (await findAccount(workspaceId, conversation.data.channel));
  const patch = account ? await copied(account, message, imageSource, now) : asLost(imageSource);
  if (!patch) return;

  await untilUncontested(async () => {
    const current = await findRecord(Message, paths.message(workspaceId, conversationId, id));
    // The customer was erased during the download.
    if (!current) await db.recursiveDelete(db.doc(paths.image(workspaceId, conversationId, id)));
    if (!current?.data.imageSource) return;
    await current.ref.update({ ...patch, imageSource: null }, current.unchanged);
  });
}

/** Tries again every minute at first, then every ten, for a day. */
export async function copyLeftoverImages({ id }: Workspace, now: Date): Promise<void> {
  const uncopied = messagesOf(id).where('kind', '==', 'image').where('imageUrl', '==', null);
  const due = (await queryRecords(Message, uncopied)).filter(({ data }) => {
    const ageMs = now.getTime() - data.sentAt.getTime();
    const minutes = Math.floor(ageMs / MINUTE_MS);
    return minutes < SLOW_PACE_MINUTES || minutes % SLOW_PACE_MINUTES === 0 || ageMs >= PATIENCE_MS;
  });
  await eachApart(due, ({ data }) => copyImage(id, data, now));
}
