import { expect, it, vi } from 'vitest';
import { coalesce } from './coalesce';

it('answers a burst of calls during a run with one further run', async () => {
  const finish = [];
  const task = vi.fn(() => new Promise<void>((resolve) => finish.push(resolve)));
  const run = coalesce(task);
  void run();
  await vi.waitFor(() => expect(task).toHaveBeenCalledTimes(1));

  const burst = Promise.all([run(), run(), run()]);
  finish[0]();
  await vi.waitFor(() => finish[1]());
  await burst;
  expect(task).toHaveBeenCalledTimes(2);
});
