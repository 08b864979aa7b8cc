import { timingSafeEqual } from 'node:crypto';
import { decrypt, getSignature } from '@wecom/crypto';
import * as v from 'valibot';
import type { ChannelSecrets } from '../../../../domain/channels';
import { checked, HttpRefusal } from '../../shared/http';
import { badSignature, requireFresh } from '../proof';
import { parseXml } from './xml';

type Keys = Pick<ChannelSecrets<'wechat'>, 'token' | 'encodingAesKey'> & { appId: string };
type Query = Record<string, unknown>;

const Proof = v.object({
  timestamp: v.string(),
  nonce: v.string(),
  signature: v.pipe(v.string(), v.regex(/^[0-9a-f]{40}$/)),
});

function requireSigned(token: string, query: Query, encrypted: string): void {
  const proof = v.safeParse(Proof, query);
  if (!proof.success) throw badSignature();
  const { timestamp, nonce, signature } = proof.output;
  const expected = getSignature(token, timestamp, nonce, encrypted);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) throw badSignature();
  requireFresh(timestamp);
}

/** The text that proves to WeChat that this address knows the account's token. */
export function answerHandshake(token: string, query: Query): string {
  requireSigned(token, query, '');
  return checked(v.object({ echostr: v.pipe(v.string(), v.maxLength(256)) }), query).echostr;
}

function decrypted({ encodingAesKey, appId }: Keys, encrypted: string): string | null {
  try {
    // A wrong key, length or padding garbles the AppID that ends the frame.
    const { id, message } = decrypt(encodingAesKey, encrypted);
    return id === appId ? message : null;
  } catch {
    return null;
  }
}

/** The message inside a push. A plaintext push is refused: its signature does not cover its body. */
export function openPush(keys: Keys, query: Query, body: string): string {
  const encrypted = parseXml(body).Encrypt;
  if (typeof encrypted !== 'string' || !encrypted) {
    throw new HttpRefusal(400, 'not_encrypted', 'Set the account’s message mode to safe mode');
  }
  requireSigned(keys.token, { ...query, signature: query.msg_signature }, encrypted);
  const message = decrypted(keys, encrypted);
  if (message === null) {
    throw new HttpRefusal(400, 'undecryptable', 'The EncodingAESKey or the AppID does not match');
  }
  return message;
}
