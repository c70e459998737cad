import { IPv6 } from 'ipaddr.js';

/** ISPs commonly delegate a /56 to one subscriber, who can send from any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns the rate limit key for `ipAddress`: the address for IPv4, the network prefix for IPv6. */
export function getRateLimitKey(ipAddress: string): string {
  if (!IPv6.isValid(ipAddress)) {
    return ipAddress;
  }
  const ipv6Address = IPv6.parse(ipAddress);
  if (ipv6Address.isIPv4MappedAddress()) {
    return ipv6Address.toIPv4Address().toString();
  }
  const cidr = `${ipAddress}/${IPV6_PREFIX_LENGTH}`;
  return IPv6.networkAddressFromCIDR(cidr).toString();
}
