import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import { Id, orNull } from '../../../../domain/fields';
import { paths } from '../../../../domain/paths';
import { untilUncontested } from '../../shared/contention';
import { db } from '../../shared/firebase';
import { HttpRefusal } from '../../shared/http';
import { findRecord } from '../../shared/records';

/** Signed into the token, so a visitor who never writes leaves no record. */
const Identity = v.object({ visitorId: Id, displayName: orNull(v.string()) });
export type Identity = v.InferOutput<typeof Identity>;

const IdentityJson = v.pipe(v.string(), v.parseJson(), Identity);
const SigningKey = v.object({ key: v.string() });

// A workspace's key is made once and never changes.
const signingKeys = new Map<string, string>();

async function findOrMakeKey(workspaceId: string): Promise<string> {
  const path = paths.token(workspaceId, 'visitors');
  const stored = await findRecord(SigningKey, path);
  if (stored) return stored.data.key;
  const key = randomBytes(32).toString('base64url');
  await db.doc(path).create({ key });
  return key;
}

async function tokenFor(workspaceId: string, payload: string): Promise<string> {
  const key =
    signingKeys.get(workspaceId) ?? (await untilUncontested(() => findOrMakeKey(workspaceId)));
  signingKeys.set(workspaceId, key);
  return `${payload}.${createHmac('sha256', key).update(payload).digest('base64url')}`;
}

export function issueToken(workspaceId: string, displayName: string | null): Promise<string> {
  const identity: Identity = { visitorId: randomUUID(), displayName };
  return tokenFor(workspaceId, Buffer.from(JSON.stringify(identity)).toString('base64url'));
}

/** Does not verify the signature. Returns null for a malformed payload. */
export function decodeToken(token: string): Identity | null {
  const [payload = ''] = token.split('.');
  const result = v.safeParse(IdentityJson, Buffer.from(payload, 'base64url').toString());
  return result.success ? result.output : null;
}

export async function readToken(workspaceId: string, token: string): Promise<Identity> {
  const [payload = ''] = token.split('.');
  const given = Buffer.from(token);
  const expected = Buffer.from(await tokenFor(workspaceId, payload));
  const identity = decodeToken(token);
  if (!identity || given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new HttpRefusal(401, 'invalid_token', 'Send a token from POST /web/visitors');
  }
  return identity;
}
