import { isIPv6 } from 'node:net';

import type { CallableRequest } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** Returns the caller's IPv4 address or IPv6 /64 prefix, as a key for rate limits. */
export function getClientNetwork({
  headers,
  ip,
}: Pick<CallableRequest['rawRequest'], 'headers' | 'ip'>): string {
  // Google's front end appends the peer address; the client controls all earlier entries.
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  const address = forwardedAddress ?? ip ?? '';
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
