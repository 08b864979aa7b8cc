import { expect, test } from 'vitest';
import { callerNetwork } from './callerNetwork';

test('the last forwarded address counts, whatever the caller claims before it', () => {
  expect(callerNetwork('198.51.100.1, 203.0.113.9', '127.0.0.1')).toBe('203.0.113.9');
  expect(callerNetwork(undefined, '::ffff:127.0.0.1')).toBe('127.0.0.1');
  expect(callerNetwork('not an address')).toBe('unknown');
});

test('IPv6 addresses count by their /64', () => {
  expect(callerNetwork('2001:db8:0:1::5')).toBe(callerNetwork('2001:db8:0:1:ffff::6'));
  expect(callerNetwork('2001:db8:0:1::5')).not.toBe(callerNetwork('2001:db8:0:2::5'));
});
