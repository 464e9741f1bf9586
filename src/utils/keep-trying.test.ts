import { afterEach, expect, it, vi } from 'vitest';
import { keepTrying } from './keep-trying';

afterEach(() => void vi.useRealTimers());

it('waits longer after each failure, starts over after a success, and ends when stopped', async () => {
  vi.useFakeTimers({ now: 0 });
  const triedAt = [];
  async function task() {
    if (triedAt.push(Date.now()) !== 4) throw new Error('down');
  }
  const trying = keepTrying(task, [10, 100], () => {});
  await trying.now();
  await vi.advanceTimersByTimeAsync(1000);
  await trying.now();
  await vi.advanceTimersByTimeAsync(10);

  trying.stop();
  await trying.now();
  await vi.runAllTimersAsync();
  expect(triedAt).toEqual([0, 10, 110, 210, 1000, 1010]);
});
