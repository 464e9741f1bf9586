import { coalesce } from './coalesce';

export interface Trying {
  /** Tries at once, or after the try that is under way. It never rejects. */
  now: () => Promise<void>;
  stop: () => void;
  isStopped: () => boolean;
}

/** Runs a task on request, and again after each failure. The last of the waits repeats. */
export function keepTrying(
  task: () => Promise<void>,
  waitsMs: readonly number[],
  onFailure: (error: unknown) => void,
): Trying {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const now = coalesce(async () => {
    clearTimeout(timer);
    try {
      if (!stopped) await task();
      failures = 0;
    } catch (error) {
      if (stopped) return;
      onFailure(error);
      timer = setTimeout(() => void now(), waitsMs[failures++] ?? waitsMs.at(-1));
    }
  });

  return {
    now,
    isStopped: () => stopped,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
