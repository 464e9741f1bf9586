import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { rangeFault } from '@schemas/call-stats';
import { answerRate, daysOf, rangeOf } from './periods';

afterEach(() => vi.unstubAllEnvs());

function bounds(zone, period, now) {
  vi.stubEnv('TZ', zone);
  const { from, to } = rangeOf(daysOf(period, Date.parse(now)));
  return [from, to].map((at) => new Date(at).toISOString().slice(0, 16));
}

it.each([
  ['Europe/Moscow', 'today', '2026-06-10T20:59:59Z', '2026-06-09T21:00', '2026-06-10T21:00'],
  ['Europe/Moscow', 'today', '2026-06-10T21:00:00Z', '2026-06-10T21:00', '2026-06-11T21:00'],
  ['Europe/Moscow', 'month', '2026-06-10T12:00:00Z', '2026-05-11T21:00', '2026-06-10T21:00'],
  // A day of 23 hours, one of 25, and a week that holds the change.
  ['Europe/Berlin', 'yesterday', '2026-03-29T22:10:00Z', '2026-03-28T23:00', '2026-03-29T22:00'],
  ['Europe/Berlin', 'today', '2026-10-25T22:30:00Z', '2026-10-24T22:00', '2026-10-25T23:00'],
  ['Europe/Berlin', 'week', '2026-10-27T12:00:00Z', '2026-10-20T22:00', '2026-10-27T23:00'],
  // Here the clocks skip midnight itself.
  ['America/Santiago', 'today', '2024-09-08T15:00:00Z', '2024-09-08T04:00', '2024-09-09T03:00'],
])('counts days in %s: %s at %s', (zone, period, now, from, to) => {
  expect(bounds(zone, period, now)).toEqual([from, to]);
});

it('allows 366 days across clock changes, and refuses more or a reversed pair', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const fault = (first, last) =>
    rangeFault(rangeOf({ first: Date.parse(`${first}T12:00`), last: Date.parse(`${last}T09:00`) }));
  expect(fault('2025-10-25', '2025-10-25')).toBeNull();
  expect(fault('2025-10-25', '2026-10-25')).toBeNull();
  expect(fault('2025-03-28', '2026-03-29')).toBe('range-too-long');
  expect(fault('2025-10-25', '2025-10-24')).toBe('range-reversed');
});

it('never rounds a missed call or an answered one out of the rate', () => {
  expect(answerRate({ accepted: 2, missed: 1 })).toBe(67);
  const count = fc.oneof(fc.nat(2), fc.nat(100_000));
  fc.assert(
    fc.property(count, count, (accepted, missed) => {
      const rate = answerRate({ accepted, missed });
      expect(rate === 0).toBe(accepted === 0);
      expect(rate === 100).toBe(accepted > 0 && missed === 0);
    }),
  );
});
