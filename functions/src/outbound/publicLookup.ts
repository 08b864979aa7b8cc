import type { LookupAddress } from 'node:dns';
import type { LookupFunction } from 'node:net';
import { isPublicAddress } from './addresses';

export class PrivateAddressError extends Error {}

/**
 * A socket's look-up that refuses a name with any address that is not public. The socket connects
 * to the very addresses that were checked, so a name cannot change its answer in between.
 */
export function publicLookup(
  resolve: (hostname: string) => Promise<LookupAddress[]>,
): LookupFunction {
  return (hostname, _options, callback) => {
    resolve(hostname).then(
      (found) =>
        found.every(({ address }) => isPublicAddress(address))
          ? callback(null, found)
          : callback(new PrivateAddressError(), []),
      (error: Error) => callback(error, []),
    );
  };
}
