import { createPublicKey } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { verifiedWebhookId } from './app/signature';
import * as qq from './qq/signature';
import vectors from './vectors.test.json';
import * as wechat from './wechat/envelope';
import { toInbound } from './wechat/toInbound';
import { parseXml } from './wechat/xml';

const setClock = (unixSeconds: string, laterBy = 0) =>
  vi.setSystemTime((Number(unixSeconds) + laterBy) * 1000);
const wrapped = (encrypted: string) => `<xml><Encrypt><![CDATA[${encrypted}]]></Encrypt></xml>`;

afterEach(() => vi.useRealTimers());

describe('WeChat’s published examples', () => {
  test('URL verification echoes, for five minutes', () => {
    const { token, query, expected } = vectors['wechat-url-verification'];
    setClock(query.timestamp, 300);
    expect(wechat.answerHandshake(token, query)).toBe(expected.responseBody);
    expect(() => wechat.answerHandshake('BBBBB', query)).toThrow('signature');
    setClock(query.timestamp, 301);
    expect(() => wechat.answerHandshake(token, query)).toThrow('timestamp');
  });

  test('a plaintext push has a good signature, sorted as strings, and is still refused', () => {
    const { token, query } = vectors['wechat-plaintext-push'];
    setClock(query.timestamp);
    expect(wechat.answerHandshake(token, { ...query, echostr: 'good' })).toBe('good');
    const keys = vectors['wechat-safe-mode-push'];
    expect(() => wechat.openPush(keys, query, '<xml><Content>Hi</Content></xml>')).toThrow(
      'safe mode',
    );
  });

  test('a safe-mode push with over 16 bytes of padding opens, for its own AppID only', () => {
    const { query, encrypt, expected, ...keys } = vectors['wechat-safe-mode-push'];
    setClock(query.timestamp);
    expect(wechat.openPush(keys, query, wrapped(encrypt))).toBe(expected.plaintext);
    expect(() => wechat.openPush({ ...keys, appId: 'wx0' }, query, wrapped(encrypt))).toThrow(
      'AppID',
    );
  });

  test('the encrypted reply opens to its plaintext', () => {
    const { timestamp, nonce, plaintext, expected, ...keys } = vectors['wechat-encrypted-reply'];
    setClock(timestamp);
    const query = { timestamp, nonce, msg_signature: expected.msgSignature };
    expect(wechat.openPush(keys, query, wrapped(expected.encrypt))).toBe(plaintext);
  });

  test('an XML push keeps every digit of its MsgId', () => {
    const { query, body, expected, ...keys } = vectors['wecom-safe-mode-xml-push'];
    setClock(query.timestamp);
    const xml = wechat.openPush(keys, query, body);
    expect(xml).toBe(expected.plaintext);
    expect(toInbound(parseXml(xml))).toEqual({
      channelUserId: expected.fields.FromUserName,
      channelMessageId: expected.fields.MsgId,
      content: { kind: 'text', text: expected.fields.Content },
    });
  });
});

describe('QQ’s published examples', () => {
  function verify({ secret, headers, body }: (typeof vectors)['qq-event-signature']) {
    setClock(headers['X-Signature-Timestamp']);
    qq.requireSigned(secret, Object.fromEntries(new Headers(headers)), Buffer.from(body));
  }

  test('the key comes from the repeated secret', () => {
    const { secret, expected } = vectors['qq-key-derivation'];
    const { x = '' } = createPublicKey(qq.botKey(secret)).export({ format: 'jwk' });
    expect(Buffer.from(x, 'base64url').toString('hex')).toBe(expected.publicKeyHex);
  });

  test('the handshake is answered', () => {
    const { secret, body, expected } = vectors['qq-op13-validation'];
    expect(qq.answerHandshake(secret, JSON.parse(body).d)).toEqual(expected.response);
  });

  // The page prints the body on one line, but what was signed is indented.
  test('a signature covers the bytes, so the same JSON laid out otherwise is refused', () => {
    expect(() => verify(vectors['qq-event-signature'])).not.toThrow();
    expect(() => verify(vectors['qq-event-signature-as-printed'])).toThrow('signature');
  });
});

test('the Standard Webhooks example verifies', () => {
  const { secret, headers, body } = vectors['standard-webhooks-v1'];
  setClock(headers['webhook-timestamp']);
  expect(verifiedWebhookId(secret, headers, Buffer.from(body))).toBe(headers['webhook-id']);
  expect(() => verifiedWebhookId(secret, headers, Buffer.from(`${body} `))).toThrow('signature');
});
