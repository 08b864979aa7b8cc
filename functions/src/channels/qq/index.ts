import { Router } from 'express';
import * as v from 'valibot';
import { checkedJson, rawBody } from '../../shared/http';
import type { ChannelAdapter } from '../adapter';
import { loadChannelContext } from '../context';
import { receiveOn } from '../receiveOn';
import { downloadImage, testConnection } from './api';
import { sendToQq } from './send';
import { answerHandshake, requireSigned } from './signature';
import { toInbound } from './toInbound';

const OP = { event: 0, heartbeat: 1, heartbeatAck: 11, ack: 12, handshake: 13 };

const Any = v.optional(v.unknown());
const Envelope = v.object({ op: Any, t: Any, d: Any });

const routes = Router({ mergeParams: true });

routes.post('/', async (request, response) => {
  const body = rawBody(request);
  const context = await loadChannelContext(request, 'qq', request.body?.d?.author?.user_openid);
  const { appSecret } = context.secrets;
  const { op, t: type, d: data } = checkedJson(Envelope, body);

  // QQ may leave its handshake unsigned, and nothing else.
  if (op !== OP.handshake || 'x-signature-ed25519' in request.headers) {
    requireSigned(appSecret, request.headers, body);
  }
  if (op === OP.handshake) return response.json(answerHandshake(appSecret, data));
  if (op === OP.heartbeat && typeof data === 'number') {
    return response.json({ op: OP.heartbeatAck, d: data });
  }
  if (op === OP.event && type === 'C2C_MESSAGE_CREATE') {
    for (const inbound of toInbound(data)) await receiveOn(context, inbound);
  }
  return response.json({ op: OP.ack, d: 0 });
});

export const qqAdapter: ChannelAdapter<'qq'> = {
  routes,
  send: sendToQq,
  testConnection,
  fetchImage: (_account, url) => downloadImage(url),
};
