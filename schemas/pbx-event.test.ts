import { expect, test } from 'vitest';
import { pbxEventSchema } from './pbx-event';

const incoming = { event: 'incoming', callId: '1736.42@pbx', extension: '101' };

test.each([1800000000, '1800000000.0', 1800000000000, '2027-01-15T11:00:00+03:00'])(
  'the time %j is read as the same moment',
  (at) => expect(pbxEventSchema.parse({ ...incoming, at }).at).toBe(1_800_000_000_000),
);

test('an extension may be a JSON number, and only `ended` may leave it out', () => {
  expect(pbxEventSchema.parse({ ...incoming, extension: 101 })).toEqual({ ...incoming, from: '' });
  expect(pbxEventSchema.safeParse({ event: 'ended', callId: 'c' }).success).toBe(true);
  expect(pbxEventSchema.safeParse({ event: 'answered', callId: 'c' }).success).toBe(false);
});
