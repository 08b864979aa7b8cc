import type { FailureReason } from '../../../../domain/channelFailures';
import { NoAnswer } from '../../outbound/answer';
import type { Outbound } from '../adapter';
import { atMostOnce } from '../atMostOnce';
import type { ChannelAccount } from '../context';
import { ChannelFault, faultOf } from '../fault';
import { withToken } from '../tokens';
import { postToUser, requestGrant, uploadImage } from './api';

type Account = ChannelAccount<'qq'>;

const HIGHEST_MSG_SEQ = 65_535;
const NO_REPLY_LEFT: FailureReason[] = ['windowClosed', 'allowanceUsed'];
const NO_PROACTIVE_SENDING: FailureReason[] = ['notPermitted', 'refused'];

async function bodyOf(account: Account, { content, channelUserId }: Outbound): Promise<object> {
  if (content.kind === 'closed') throw new ChannelFault('contentRefused');
  if (content.kind === 'text') return { msg_type: 0, content: content.text };
  const fileInfo = await uploadImage(account, channelUserId, content.image.bytes);
  return { msg_type: 7, media: { file_info: fileInfo } };
}

/** QQ drops a repeat of the same `msg_id` and `msg_seq`, so this is safe to send again. */
async function reply(account: Account, outbound: Outbound, body: object): Promise<void> {
  const { channelUserId, answers, progress } = outbound;
  const ids = {
    msg_id: answers.channelMessageId,
    msg_seq: ((answers.seq ?? 0) % HIGHEST_MSG_SEQ) + 1,
  };
  await withToken(account, requestGrant, (token) =>
    postToUser(token, channelUserId, 'messages', { ...body, ...ids }).catch((error: unknown) => {
      if (error instanceof NoAnswer) progress.inDoubt = true;
      throw error;
    }),
  );
}

/** A message that answers none has no ids by which QQ could tell a repeat. */
async function sendProactively(account: Account, outbound: Outbound, body: object): Promise<void> {
  await withToken(account, requestGrant, (token) =>
    atMostOnce(outbound, () => postToUser(token, outbound.channelUserId, 'messages', body)),
  );
}

export async function sendToQq(account: Account, outbound: Outbound): Promise<void> {
  const body = await bodyOf(account, outbound);
  const refusal = await faultOf(() => reply(account, outbound, body));
  if (refusal) {
    if (!NO_REPLY_LEFT.includes(refusal.failure.reason)) throw refusal;
    const fault = await faultOf(() => sendProactively(account, outbound, body));
    // What the agent can act on is the closed window, not the bot's want of a further permission.
    if (fault) throw NO_PROACTIVE_SENDING.includes(fault.failure.reason) ? refusal : fault;
  }
  outbound.progress.partsSent = 1;
}
