import { Router } from 'express';
import { wechatParts } from '../../../../domain/replyBudget';
import { rawBody } from '../../shared/http';
import type { ChannelAdapter, Outbound, OutboundContent } from '../adapter';
import { atMostOnce } from '../atMostOnce';
import { loadChannelContext, type ChannelAccount } from '../context';
import { ChannelFault } from '../fault';
import { receiveOn } from '../receiveOn';
import { withToken } from '../tokens';
import { downloadImage, postMessage, requestGrant, uploadImage } from './api';
import { answerHandshake, openPush } from './envelope';
import { toInbound } from './toInbound';
import { parseXml } from './xml';

type Account = ChannelAccount<'wechat'>;

const routes = Router({ mergeParams: true });

routes.get('/', async (request, response) => {
  const { secrets } = await loadChannelContext(request, 'wechat');
  const echo = answerHandshake(secrets.token, request.query);
  response.type('text/plain').set('x-content-type-options', 'nosniff').send(echo);
});

routes.post('/', async (request, response) => {
  const body = rawBody(request).toString();
  const context = await loadChannelContext(request, 'wechat', request.query.openid);
  const message = openPush({ ...context.settings, ...context.secrets }, request.query, body);
  const inbound = toInbound(parseXml(message));
  if (inbound) await receiveOn(context, inbound);
  response.type('text/plain').send('success');
});

async function partsOf(account: Account, content: OutboundContent): Promise<object[]> {
  if (content.kind === 'image') {
    return [{ msgtype: 'image', image: { media_id: await uploadImage(account, content.image) } }];
  }
  const parts = content.kind === 'text' ? wechatParts(content.text) : [];
  if (parts.length === 0) throw new ChannelFault('contentRefused');
  return parts.map((part) => ({ msgtype: 'text', text: { content: part } }));
}

async function send(account: Account, outbound: Outbound): Promise<void> {
  const { channelUserId: touser, content, progress } = outbound;
  for (const part of (await partsOf(account, content)).slice(progress.partsSent)) {
    await withToken(account, requestGrant, (token) =>
      atMostOnce(outbound, () => postMessage(token, { touser, ...part })),
    );
    progress.partsSent += 1;
  }
}

export const wechatAdapter: ChannelAdapter<'wechat'> = {
  routes,
  send,
  testConnection: async (account) => {
    await requestGrant(account);
  },
  fetchImage: downloadImage,
};
