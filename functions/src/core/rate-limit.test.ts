import { expect, test } from 'vitest';
import { rateLimit } from './rate-limit';

test('a key gets its burst, then its rate, and never spends the share of another', () => {
  let now = 0;
  const spend = rateLimit({ burst: 3, perSecond: 2 }, () => now);

  spend('a', 3);
  expect(() => spend('a')).toThrow(expect.objectContaining({ status: 429 }));
  expect(() => spend('b')).not.toThrow();

  now = 500;
  spend('a');
  expect(() => spend('a')).toThrow();

  now = 3_600_000;
  expect(() => spend('a', 4)).toThrow();
  expect(() => spend('a', 3)).not.toThrow();
});
