import type { SipEngine } from '@/platform/sip-engine';
import { until } from './until';

/**
 * Breaks the line, and measures its first waits from a failure to the next attempt. Each is counted
 * from the last moment known to precede the failure, so a late event only ever lengthens it.
 */
export async function retryWaits(
  engine: SipEngine,
  count: number,
  breakLine: () => Promise<void>,
): Promise<number[]> {
  const waitsMs: number[] = [];
  let heardUpTo = performance.now();
  let failedAfter: number | undefined;
  const unsubscribe = engine.subscribe((event) => {
    if (event.type !== 'line') return;
    const state = event.line.registrationState;
    if (state === 'failed') failedAfter = heardUpTo;
    if (state === 'registering' && failedAfter) waitsMs.push(performance.now() - failedAfter);
  });

  const measured = until(`${count} retries`, async () => {
    const askedAt = performance.now();
    // The reply comes after every event that precedes the question.
    await engine.snapshot();
    heardUpTo = askedAt;
    return waitsMs.length >= count;
  });
  await Promise.all([breakLine(), measured]).finally(unsubscribe);
  return waitsMs;
}
