import { faultOfStatus, succeeded } from '../../outbound/answer';
import { requestGuarded } from '../../outbound/request';
import { signedHeaders } from '../../shared/signedHeaders';
import type { Outbound, OutboundContent } from '../adapter';
import type { ChannelAccount } from '../context';
import { ChannelFault } from '../fault';

/** `id` stays the same over retries, so the business can drop a repeat. */
export async function postToCallback(
  { settings, secrets }: ChannelAccount<'app'>,
  id: string,
  event: object,
): Promise<void> {
  const body = JSON.stringify(event);
  const headers = signedHeaders(secrets.secret, id, body);
  const answer = await requestGuarded(settings.callbackUrl, { headers, body });
  if (answer.status === 401) throw new ChannelFault('badCredentials', 'HTTP 401');
  if (!succeeded(answer)) throw faultOfStatus(answer);
}

function fieldsOf(content: OutboundContent, sender: 'agent' | 'system'): object {
  if (content.kind === 'closed') return { type: 'closed' };
  if (content.kind === 'text') return { type: 'message', sender, ...content };
  const { bytes, contentType, width, height } = content.image;
  const imageBase64 = bytes.toString('base64');
  return { type: 'message', sender, kind: 'image', imageBase64, contentType, width, height };
}

export function sendToApp(account: ChannelAccount<'app'>, outbound: Outbound): Promise<void> {
  const { messageId: id, conversationId, channelUserId: userId, sentAt } = outbound;
  const fields = fieldsOf(outbound.content, outbound.automatic ? 'system' : 'agent');
  return postToCallback(account, id, { ...fields, id, conversationId, userId, sentAt });
}
