import type { LineSchedule } from '@/platform/sip-engine';

const SECOND = 1000;

export const LINE_SCHEDULE: LineSchedule = {
  renewSec: 300,
  backoffMs: [2, 4, 8, 16, 32, 60].map((seconds) => seconds * SECOND),
  attemptTimeoutMs: 10 * SECOND,
  // A probe also renews the registration, so an idle line wakes the radio this often and no more.
  probeAfterMs: 45 * SECOND,
  probeTimeoutMs: 4 * SECOND,
  refusedRetryMs: 30 * 60 * SECOND,
  // At 60 s, Telecom and CallKit end a ring as if the user had declined it.
  ringTimeoutMs: 55 * SECOND,
  inviteTimeoutMs: 20 * SECOND,
  mediaTimeoutMs: 30 * SECOND,
};
