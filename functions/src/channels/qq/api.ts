import * as v from 'valibot';
import { LIMITS } from '../../../../domain/limits';
import { expectJson, faultOfStatus, succeeded, type Answer } from '../../outbound/answer';
import {
  jsonRequest,
  requestGuarded,
  requestPlatform,
  type OutboundRequest,
} from '../../outbound/request';
import { settings as operator } from '../../shared/settings';
import type { ChannelAccount } from '../context';
import { ChannelFault } from '../fault';
import { Grant, withToken } from '../tokens';
import { qqFault } from './errors';

type Account = ChannelAccount<'qq'>;

async function callQq(path: string, request: OutboundRequest): Promise<Answer> {
  const answer = await requestPlatform(`${operator.qqApiUrl()}/${path}`, request);
  const fault = qqFault(answer);
  if (fault) throw fault;
  return answer;
}

function authorized(token: string): Record<string, string> {
  return { authorization: `QQBot ${token}` };
}

export async function requestGrant({ settings, secrets }: Account): Promise<Grant> {
  const body = { appId: settings.appId, clientSecret: secrets.appSecret };
  return expectJson(Grant, await callQq('app/getAppAccessToken', jsonRequest(body)));
}

/** The IP allow-list guards the API and not the token, so the test makes a call of each kind. */
export async function testConnection(account: Account): Promise<void> {
  const grant = await requestGrant(account);
  await callQq('users/@me', { headers: authorized(grant.access_token) });
}

export function postToUser(
  token: string,
  openId: string,
  what: 'messages' | 'files',
  body: object,
): Promise<Answer> {
  return callQq(
    `v2/users/${encodeURIComponent(openId)}/${what}`,
    jsonRequest(body, authorized(token)),
  );
}

export async function uploadImage(
  account: Account,
  openId: string,
  bytes: Buffer,
): Promise<string> {
  const file = { file_type: 1, srv_send_msg: false, file_data: bytes.toString('base64') };
  const answer = await withToken(account, requestGrant, (token) =>
    postToUser(token, openId, 'files', file),
  );
  return expectJson(v.object({ file_info: v.string() }), answer).file_info;
}

export async function downloadImage(url: string): Promise<Buffer> {
  const answer = await requestGuarded(url, { mostBytes: LIMITS.imageBytes });
  if (!succeeded(answer)) throw faultOfStatus(answer);
  if (!answer.body) throw new ChannelFault('imageRefused');
  return answer.body;
}
