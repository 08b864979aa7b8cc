import ipaddr from 'ipaddr.js';

/**
 * The address that a limit counts against. Google's front end appends the caller's own to
 * X-Forwarded-For, so earlier entries are the caller's claims. An IPv6 subscriber has a whole /64.
 */
export function callerNetwork(forwardedFor: string | undefined, socketAddress = ''): string {
  const text = forwardedFor?.split(',').at(-1)?.trim() ?? socketAddress;
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}
