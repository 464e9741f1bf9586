import { createSerial } from './serial';

/** Calls that come while the task runs share one more run, which starts after all of them. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createSerial();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
