import { createPrivateKey, sign, verify, type KeyObject } from 'node:crypto';
import * as v from 'valibot';
import { checked } from '../../shared/http';
import { badSignature, requireFresh } from '../proof';

const PKCS8_ED25519_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

const SignedHeaders = v.object({
  'x-signature-timestamp': v.string(),
  'x-signature-ed25519': v.pipe(v.string(), v.regex(/^[0-9a-f]{128}$/i)),
});

// The handshake signs its caller's text with the key that proves events. These shapes leave no
// room for a brace, so nothing that it signs can pass as an event.
const Challenge = v.object({
  event_ts: v.pipe(v.string(), v.regex(/^\d{1,20}$/, 'must be digits')),
  plain_token: v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/, 'must be letters and digits')),
});

/** The seed is the secret, repeated to 32 bytes. */
export function botKey(appSecret: string): KeyObject {
  const key = Buffer.concat([PKCS8_ED25519_PREFIX, Buffer.alloc(32, appSecret)]);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
}

export function requireSigned(appSecret: string, headers: unknown, body: Buffer): void {
  const proof = v.safeParse(SignedHeaders, headers);
  if (!proof.success) throw badSignature();
  const { 'x-signature-timestamp': timestamp, 'x-signature-ed25519': signature } = proof.output;
  const signed = Buffer.concat([Buffer.from(timestamp), body]);
  if (!verify(null, signed, botKey(appSecret), Buffer.from(signature, 'hex'))) throw badSignature();
  requireFresh(timestamp);
}

export function answerHandshake(
  appSecret: string,
  challenge: unknown,
): { plain_token: string; signature: string } {
  const { event_ts, plain_token } = checked(Challenge, challenge);
  const signature = sign(null, Buffer.from(event_ts + plain_token), botKey(appSecret));
  return { plain_token, signature: signature.toString('hex') };
}
