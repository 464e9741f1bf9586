import { expect, test } from 'vitest';
import { LINE_SCHEDULE } from './schedule';

test('the registration renews every 300 s, and retries after 2, 4, 8 s and so on up to 60 s', () => {
  expect(LINE_SCHEDULE.renewSec).toBe(300);
  expect(LINE_SCHEDULE.backoffMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000]);
});

test('a call stops ringing before the phone would end it as declined', () => {
  expect(LINE_SCHEDULE.ringTimeoutMs).toBeLessThan(60_000);
});
