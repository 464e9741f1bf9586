import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 20;

/** Waits until `read` gives something truthy, and returns it. */
export async function until<T>(
  what: string,
  read: () => T | Promise<T>,
  timeoutMs = 25_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await sleep(POLL_MS);
  }
}
