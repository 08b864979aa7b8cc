import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import type { ChannelAccount } from './context';
import { ChannelFault } from './fault';

// Both platforms hand out the same token until shortly before it ends, so each instance can keep
// its own copy without retiring another's. QQ issues the next one only in the last minute.
const RENEW_BEFORE_MS = 30_000;

/** QQ sends the lifetime as a string. */
export const Grant = v.object({
  access_token: v.pipe(v.string(), v.regex(/^[!-~]+$/)),
  expires_in: v.pipe(v.union([v.number(), v.string()]), v.toNumber(), v.integer()),
});
export type Grant = v.InferOutput<typeof Grant>;

/** The platform no longer takes the token. Said of a new one too, it means wrong credentials. */
export class StaleToken extends ChannelFault {
  constructor(detail: string) {
    super('badCredentials', detail);
  }
}

const tokens = new LRUCache<string, string, () => Promise<Grant>>({
  max: 1000,
  ignoreFetchAbort: true,
  fetchMethod: async (_key, _stale, { context: requestGrant, options }) => {
    const grant = await requestGrant();
    options.ttl = Math.max(1, grant.expires_in * 1000 - RENEW_BEFORE_MS);
    return grant.access_token;
  },
});

/** Makes a call with the cached token, and once more with a new one if that was stale. */
export async function withToken<Account extends ChannelAccount<'wechat' | 'qq'>, Result>(
  account: Account,
  requestGrant: (account: Account) => Promise<Grant>,
  call: (token: string) => Promise<Result>,
): Promise<Result> {
  const key = [account.channel, account.settings.appId, account.secrets.appSecret].join(' ');
  const options = { context: (): Promise<Grant> => requestGrant(account) };
  const token = await tokens.forceFetch(key, options);
  try {
    return await call(token);
  } catch (error) {
    if (!(error instanceof StaleToken)) throw error;
    if (tokens.peek(key) === token) tokens.delete(key);
    return call(await tokens.forceFetch(key, options));
  }
}
