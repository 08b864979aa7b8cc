import type { OutboundContent } from '../channels/adapter';
import { adapterOf } from '../channels/adapters';
import { ChannelFault } from '../channels/fault';
import { readImage } from '../images/store';
import { db } from '../shared/firebase';
import type { Stored } from '../shared/records';
import type { Claim } from './claim';
import type { Outgoing } from './records';

/** The allow-list: replies, and of a note only the fact that the conversation closed. */
async function contentOf(workspaceId: string, message: Outgoing): Promise<OutboundContent | null> {
  const { id: messageId, conversationId, kind, text, systemNote } = message;
  if (kind === 'note') {
    const closes = systemNote?.type === 'closed' || systemNote?.type === 'autoClosed';
    return closes ? { kind: 'closed' } : null;
  }
  if (kind === 'text') return { kind, text: text ?? '' };
  const image = await readImage({ workspaceId, conversationId, messageId });
  if (!image) throw new ChannelFault('imageRefused');
  return { kind, image };
}

/** One attempt at one message. */
export async function send(claim: Claim, { data: message, ref }: Stored<Outgoing>): Promise<void> {
  const { account, channelUserId, lease } = claim;
  if (!account?.enabled) throw new ChannelFault('channelOff');
  const content = await contentOf(account.workspaceId, message);
  if (!content) return;

  const { sending } = message;
  await adapterOf(account.channel).send?.(account, {
    messageId: message.id,
    conversationId: message.conversationId,
    channelUserId,
    automatic: message.sender === 'system',
    sentAt: message.sentAt,
    content,
    answers: { channelMessageId: sending.answers, seq: message.seq },
    progress: sending,
    saveProgress: () => lease.keep(db.batch().update(ref, { sending })),
  });
}
