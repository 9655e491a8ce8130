import ipaddr from 'ipaddr.js';

/** What limits count an address under. One IPv6 subscriber holds a whole /64. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
