import { randomUUID } from 'node:crypto';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import * as v from 'valibot';
import { HOUR_MS } from '../../domain/limits';
import { jsonBody } from './body';
import type { Customer } from './customer';
import { imagePath, imageType, type Business, type World } from './world';

const WINDOW_MS = HOUR_MS;
const REPLIES = 4;

/** The HTTP status, `code` and, where it differs, `err_code`. */
const ERRORS = {
  'invalid appid or secret': [200, 100016],
  'token not exist or expire': [401, 11244],
  'source ip not in whitelist': [401, 11298, 40023002],
  'invalid request': [400, 40011000],
  'send failed': [500, 50055002],
  'not a friend': [400, 40054004],
  'no permission to send proactively': [400, 40034105],
  'invalid msg_id': [400, 40034024],
  'msg_id expired': [400, 40034005],
  'too many replies': [400, 40034128],
  'duplicate msg_seq': [400, 40054005],
  'invalid file_info': [400, 304080],
  'unsupported file format': [400, 850019],
} as const;

const TokenRequest = v.object({ appId: v.string(), clientSecret: v.string() });

const replyIds = {
  msg_id: v.optional(v.string()),
  msg_seq: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 32 - 1)), 1),
};

const BotMessage = v.variant('msg_type', [
  v.object({ msg_type: v.literal(0), content: v.pipe(v.string(), v.nonEmpty()), ...replyIds }),
  v.object({ msg_type: v.literal(7), media: v.object({ file_info: v.string() }), ...replyIds }),
]);

const Upload = v.object({
  file_type: v.literal(1),
  srv_send_msg: v.literal(false),
  file_data: v.string(),
});

type Refusal = keyof typeof ERRORS;
type Result = Refusal | object;
type Call = { world: World; business: Business; request: Request; response: Response };

function accessToken(world: World, request: Request): Result {
  const body = jsonBody(TokenRequest, request);
  const business = body && world.withAppId('qq', body.appId);
  if (!business || business.registration.credentials.qq.appSecret !== body.clientSecret) {
    return 'invalid appid or secret';
  }
  const { token, seconds } = business.grant('qq');
  return { access_token: token, expires_in: String(seconds) };
}

function spendReply(customer: Customer, messageId: string, seq: number): Refusal | null {
  const allowance = customer.allowances.get(messageId);
  if (!allowance) return 'invalid msg_id';
  if (Date.now() - allowance.at > WINDOW_MS) return 'msg_id expired';
  if (allowance.usedSeqs.has(seq)) return 'duplicate msg_seq';
  if (allowance.replies >= REPLIES) return 'too many replies';
  allowance.usedSeqs.add(seq);
  allowance.replies += 1;
  return null;
}

async function send({ world, business, request, response }: Call): Promise<Result> {
  const message = jsonBody(BotMessage, request);
  if (!message) return 'invalid request';
  if (message.msg_type === 7 && !world.images.has(message.media.file_info))
    return 'invalid file_info';
  const customer = business.customer('qq', String(request.params.openId));
  const mood = await customer.meet(response);
  if (mood !== 'take') return mood === 'busy' ? 'send failed' : 'not a friend';

  if (!message.msg_id && !business.proactive) return 'no permission to send proactively';
  const refusal = message.msg_id && spendReply(customer, message.msg_id, message.msg_seq);
  if (refusal) return refusal;
  customer.show(
    message.msg_type === 0
      ? { from: 'business', kind: 'text', text: message.content }
      : { from: 'business', kind: 'image', imageUrl: imagePath(message.media.file_info) },
  );
  return { id: `ROBOT1.0_${randomUUID()}`, timestamp: new Date() };
}

function upload({ world, request }: Call): Result {
  const file = jsonBody(Upload, request);
  if (!file) return 'invalid request';
  const bytes = Buffer.from(file.file_data, 'base64');
  if (!imageType(bytes)) return 'unsupported file format';
  return { file_uuid: randomUUID(), file_info: world.keepImage(bytes), ttl: 86_400 };
}

function answer(response: Response, result: Result): void {
  if (typeof result !== 'string') return void response.json(result);
  const [status, code, errCode = code] = ERRORS[result];
  response
    .status(status)
    .json({ message: result, code, err_code: errCode, trace_id: randomUUID() });
}

/** Stands in for api.bot.qq.com. */
export function qqApi(world: World): Router {
  function withToken(handle: (call: Call) => Result | Promise<Result>): RequestHandler {
    return async (request, response) => {
      const business = world.withToken(
        'qq',
        /^QQBot (.+)/.exec(request.get('authorization') ?? '')?.[1],
      );
      if (typeof business !== 'object') return answer(response, 'token not exist or expire');
      if (!business.ipAllowed) return answer(response, 'source ip not in whitelist');
      answer(response, await handle({ world, business, request, response }));
    };
  }

  return Router()
    .post('/app/getAppAccessToken', (request, response) =>
      answer(response, accessToken(world, request)),
    )
    .get(
      '/users/@me',
      withToken(({ business }) => ({ username: business.code, bot: true })),
    )
    .post('/v2/users/:openId/messages', withToken(send))
    .post('/v2/users/:openId/files', withToken(upload));
}
