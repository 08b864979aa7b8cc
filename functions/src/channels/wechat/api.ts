import * as v from 'valibot';
import { LIMITS } from '../../../../domain/limits';
import type { StoredImage } from '../../images/store';
import { expectJson, faultOfStatus, jsonOf, succeeded, type Answer } from '../../outbound/answer';
import { jsonRequest, requestPlatform, type OutboundRequest } from '../../outbound/request';
import { settings as operator } from '../../shared/settings';
import type { ChannelAccount } from '../context';
import { ChannelFault } from '../fault';
import { Grant, withToken } from '../tokens';
import { wechatFault } from './errors';

type Account = ChannelAccount<'wechat'>;

const Outcome = v.object({
  errcode: v.optional(v.number(), 0),
  errmsg: v.optional(v.string(), ''),
});

/** WeChat reports a failure with HTTP 200, also in place of a file. */
async function callWeChat(
  path: string,
  query: Record<string, string>,
  request: OutboundRequest,
): Promise<Answer> {
  const url = `${operator.wechatApiUrl()}/cgi-bin/${path}?${new URLSearchParams(query).toString()}`;
  const answer = await requestPlatform(url, request);
  if (!succeeded(answer)) throw faultOfStatus(answer);
  const outcome = jsonOf(Outcome, answer);
  if (outcome?.errcode) throw wechatFault(outcome.errcode, outcome.errmsg);
  return answer;
}

export async function requestGrant({ settings, secrets }: Account): Promise<Grant> {
  const body = {
    grant_type: 'client_credential',
    appid: settings.appId,
    secret: secrets.appSecret,
  };
  return expectJson(Grant, await callWeChat('stable_token', {}, jsonRequest(body)));
}

function callWithToken(
  account: Account,
  path: string,
  query: Record<string, string>,
  request: OutboundRequest,
): Promise<Answer> {
  return withToken(account, requestGrant, (token) =>
    callWeChat(path, { access_token: token, ...query }, request),
  );
}

export async function postMessage(token: string, message: object): Promise<void> {
  const query = { access_token: token };
  expectJson(Outcome, await callWeChat('message/custom/send', query, jsonRequest(message)));
}

export async function uploadImage(account: Account, image: StoredImage): Promise<string> {
  const form = new FormData();
  const name = image.contentType === 'image/png' ? 'photo.png' : 'photo.jpg';
  form.set('media', new Blob([new Uint8Array(image.bytes)], { type: image.contentType }), name);
  // Encoded beforehand, since WeChat wants a Content-Length.
  const encoded = new Response(form);
  const request = {
    headers: Object.fromEntries(encoded.headers),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
  const answer = await callWithToken(account, 'media/upload', { type: 'image' }, request);
  return expectJson(v.object({ media_id: v.string() }), answer).media_id;
}

export async function downloadImage(account: Account, mediaId: string): Promise<Buffer> {
  const request = { mostBytes: LIMITS.imageBytes };
  const { body } = await callWithToken(account, 'media/get', { media_id: mediaId }, request);
  if (!body) throw new ChannelFault('imageRefused');
  return body;
}
