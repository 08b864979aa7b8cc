import { randomUUID } from 'node:crypto';
import { Router, type Request, type RequestHandler, type Response as Reply } from 'express';
import { Response } from 'undici';
import * as v from 'valibot';
import { HOUR_MS } from '../../domain/limits';
import { jsonBody } from './body';
import { unixSeconds } from './pushes';
import { imagePath, imageType, type Business, type World } from './world';

const WINDOW_MS = 48 * HOUR_MS;
const REPLIES = 5;
const TEXT_BYTES = 2048;
const IMAGE_BYTES = 10 * 1024 * 1024;

const ERRORS = {
  [-1]: 'system error',
  40001: 'invalid credential, access_token is invalid or not latest',
  40003: 'invalid openid',
  40005: 'invalid file type',
  40007: 'invalid media_id',
  40013: 'invalid appid',
  40033: 'invalid charset',
  40125: 'invalid appsecret',
  40164: 'invalid ip 203.0.113.7 ipv6 ::ffff:203.0.113.7, not in whitelist',
  41005: 'media data missing',
  42001: 'access_token expired',
  43004: 'require subscribe',
  45001: 'media size out of limit',
  45002: 'content size out of limit',
  45015: 'response out of time limit or subscription is canceled',
  45047: 'out of response count limit',
  47001: 'data format error',
};

const TokenRequest = v.object({
  grant_type: v.literal('client_credential'),
  appid: v.string(),
  secret: v.string(),
});

const CustomMessage = v.variant('msgtype', [
  v.object({
    msgtype: v.literal('text'),
    touser: v.string(),
    text: v.object({ content: v.pipe(v.string(), v.nonEmpty()) }),
  }),
  v.object({
    msgtype: v.literal('image'),
    touser: v.string(),
    image: v.object({ media_id: v.string() }),
  }),
]);

/** An error code, a JSON answer or a file. Each goes out with HTTP 200. */
type Result = keyof typeof ERRORS | object;
type Call = { world: World; business: Business; request: Request; reply: Reply };

function stableToken(world: World, request: Request): Result {
  const body = jsonBody(TokenRequest, request);
  if (!body) return 47001;
  const business = world.withAppId('wechat', body.appid);
  if (!business) return 40013;
  if (business.registration.credentials.wechat.appSecret !== body.secret) return 40125;
  if (!business.ipAllowed) return 40164;
  const { token, seconds } = business.grant('wechat');
  return { access_token: token, expires_in: seconds };
}

async function send({ world, business, request, reply }: Call): Promise<Result> {
  const message = jsonBody(CustomMessage, request);
  if (!message) return 47001;
  if (String(request.body).replaceAll('\\\\', '').includes('\\u')) return 40033;
  const customer = business.customer('wechat', message.touser);
  const mood = await customer.meet(reply);
  if (mood !== 'take') return mood === 'busy' ? -1 : 43004;

  const allowance = [...customer.allowances.values()].at(-1);
  if (!allowance) return 40003;
  if (Date.now() - allowance.at > WINDOW_MS) return 45015;
  if (allowance.replies >= REPLIES) return 45047;
  if (message.msgtype === 'text') {
    if (Buffer.byteLength(message.text.content) > TEXT_BYTES) return 45002;
    customer.show({ from: 'business', kind: 'text', text: message.text.content });
  } else {
    if (!world.images.has(message.image.media_id)) return 40007;
    customer.show({ from: 'business', kind: 'image', imageUrl: imagePath(message.image.media_id) });
  }
  allowance.replies += 1;
  return { errcode: 0, errmsg: 'ok' };
}

async function upload({ world, request }: Call): Promise<Result> {
  const headers = { 'content-type': request.get('content-type') ?? '' };
  const form = await new Response(request.body, { headers }).formData();
  const file = form.get('media');
  if (!file || typeof file === 'string' || !request.get('content-length')) return 41005;
  const bytes = Buffer.from(await file.arrayBuffer());
  const named = /\.(\w+)$/.exec(file.name)?.[1]?.replace('jpg', 'jpeg');
  if (request.query.type !== 'image' || !named || imageType(bytes) !== named) return 40005;
  if (bytes.length > IMAGE_BYTES) return 45001;
  return { type: 'image', media_id: world.keepImage(bytes), created_at: Number(unixSeconds()) };
}

function download({ world, request }: Call): Result {
  return world.images.get(String(request.query.media_id)) ?? 40007;
}

function answer(reply: Reply, result: Result): void {
  reply.send(
    typeof result === 'number'
      ? { errcode: result, errmsg: `${ERRORS[result]} rid: ${randomUUID()}` }
      : result,
  );
}

/** Stands in for api.weixin.qq.com. */
export function wechatApi(world: World): Router {
  function withToken(handle: (call: Call) => Result | Promise<Result>): RequestHandler {
    return async (request, reply) => {
      const business = world.withToken('wechat', request.query.access_token);
      if (typeof business !== 'object') return answer(reply, business ? 42001 : 40001);
      answer(reply, business.ipAllowed ? await handle({ world, business, request, reply }) : 40164);
    };
  }

  return Router()
    .post('/cgi-bin/stable_token', (request, reply) => answer(reply, stableToken(world, request)))
    .post('/cgi-bin/message/custom/send', withToken(send))
    .post('/cgi-bin/media/upload', withToken(upload))
    .get('/cgi-bin/media/get', withToken(download));
}
