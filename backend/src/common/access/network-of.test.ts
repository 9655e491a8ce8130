import { expect, it } from 'vitest';
import { networkOf } from './network-of.ts';

it('two addresses in one IPv6 /64 are one network', () => {
  expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:db8:1:2:ffff::9'));
});

it('an IPv4 address is the same network however the socket writes it', () => {
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});
