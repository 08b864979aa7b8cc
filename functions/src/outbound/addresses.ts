import ipaddr from 'ipaddr.js';

const GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local and every other range with a special purpose. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_UNICAST));
}

/**
 * `trusted` is an origin that the operator listed. `public` is HTTPS to a public address, or to a
 * name, whose addresses are checked as the connection is made.
 */
export function judgeUrl(
  address: string,
  trustedOrigins: string[],
): 'trusted' | 'public' | 'refused' {
  if (!URL.canParse(address)) return 'refused';
  const { origin, protocol, hostname, username, password } = new URL(address);
  if (username || password) return 'refused';
  if (trustedOrigins.includes(origin)) return 'trusted';
  if (protocol !== 'https:') return 'refused';

  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  const isPublic = ipaddr.isValid(host)
    ? isPublicAddress(host)
    : host.includes('.') && !/\.(localhost|local|internal)$/.test(host);
  return isPublic ? 'public' : 'refused';
}
