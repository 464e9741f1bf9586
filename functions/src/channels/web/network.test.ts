import { expect, test } from 'vitest';
import { networkOf } from './network';

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:a:b:c:d', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['198.51.100.9, 192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s share a limit: %s', (one, other, shared) => {
  expect(networkOf(one) === networkOf(other)).toBe(shared);
});
