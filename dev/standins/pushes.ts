import { createHmac, randomInt, randomUUID } from 'node:crypto';
import nacl from 'tweetnacl';
import WechatCrypto from 'wechat-crypto';
import type { Credentials } from './api';

// These share no signing code with the server, so that each checks the other.

/** A request to the ingest function. `path` follows the workspace's code. */
export interface Push {
  path: string;
  headers: Record<string, string>;
  body: string;
}

export function unixSeconds(at = Date.now()): string {
  return String(Math.floor(at / 1000));
}

export function wechatXml(fields: Record<string, string>): string {
  const elements = Object.entries(fields).map(([name, value]) => {
    const isNumber = name === 'MsgId' || name === 'CreateTime';
    const content = isNumber ? value : `<![CDATA[${value.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
    return `<${name}>${content}</${name}>`;
  });
  return `<xml>${elements.join('\n')}</xml>`;
}

export function wechatPush(account: Credentials['wechat'], xml: string, at = Date.now()): Push {
  const cipher = new WechatCrypto(account.token, account.encodingAesKey, account.appId);
  const encrypted = cipher.encrypt(xml);
  const timestamp = unixSeconds(at);
  const nonce = String(randomInt(2 ** 31));
  const query = new URLSearchParams({
    signature: cipher.getSignature(timestamp, nonce, ''),
    timestamp,
    nonce,
    openid: /<FromUserName><!\[CDATA\[(.*?)]]>/.exec(xml)?.[1] ?? '',
    encrypt_type: 'aes',
    msg_signature: cipher.getSignature(timestamp, nonce, encrypted),
  });
  return {
    path: `wechat?${query.toString()}`,
    headers: { 'content-type': 'text/xml' },
    body: wechatXml({ ToUserName: 'gh_standin', Encrypt: encrypted }),
  };
}

export function qqPush(
  { appId, appSecret }: Credentials['qq'],
  body: string,
  at = Date.now(),
): Push {
  const seed = Buffer.from(appSecret.repeat(32)).subarray(0, 32);
  const timestamp = unixSeconds(at);
  const { secretKey } = nacl.sign.keyPair.fromSeed(seed);
  const signature = nacl.sign.detached(Buffer.from(timestamp + body), secretKey);
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'QQBot-Callback',
    'x-bot-appid': appId,
    'x-signature-timestamp': timestamp,
    'x-signature-ed25519': Buffer.from(signature).toString('hex'),
  };
  return { path: 'qq', headers, body };
}

export function appSignature(secret: string, ...idTimestampAndBody: unknown[]): string {
  const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
  return `v1,${createHmac('sha256', key).update(idTimestampAndBody.join('.')).digest('base64')}`;
}

export function appPush({ secret }: Credentials['app'], body: string, at = Date.now()): Push {
  const id = `msg_${randomUUID()}`;
  const timestamp = unixSeconds(at);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': appSignature(secret, id, timestamp, body),
  };
  return { path: 'app', headers, body };
}

export function sendPush(
  ingestUrl: string,
  workspaceCode: string,
  { path, ...request }: Push,
): Promise<Response> {
  return fetch(`${ingestUrl}/${encodeURIComponent(workspaceCode)}/${path}`, {
    method: 'POST',
    ...request,
  });
}
