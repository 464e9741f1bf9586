import { keepTrying } from '@/utils/keep-trying';
import type { Account } from '../session/account';

const WAITS_MS = [1000, 5000, 30_000, 5 * 60_000];

/**
 * Hands over the kept values under a prefix, by the rest of their names. What storage fails to give
 * comes later, so one value costs no other. Resolves after the first try.
 * `readFirst` of the last names are handed over before the others are read.
 */
export function loadKept<Value>(
  { saved: { kept }, log, onClose }: Pick<Account, 'saved' | 'log' | 'onClose'>,
  prefix: string,
  take: (values: Record<string, Value>) => void,
  readFirst = Infinity,
): Promise<void> {
  const failed = log.failure(`reading ${prefix}`);
  const done = new Set<string>();

  async function load(): Promise<void> {
    const names = (await kept.names(prefix)).filter((name) => !done.has(name));
    names.sort().reverse();
    const errors: unknown[] = [];
    for (const part of [names.slice(0, readFirst), names.slice(readFirst)]) {
      const values: Record<string, Value> = {};
      for (const name of part) {
        try {
          const value = await kept.read<Value>(name).catch(skipUnreadable);
          if (value) values[name.slice(prefix.length)] = value;
          done.add(name);
        } catch (error) {
          errors.push(error);
        }
      }
      if (part.length > 0) take(values);
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Reading again cannot cure a value that is damaged or of a later format. */
  function skipUnreadable(error: unknown): void {
    if (!(error instanceof SyntaxError)) throw error;
    failed(error);
  }

  const loading = keepTrying(load, WAITS_MS, failed);
  onClose(loading.stop);
  return loading.now();
}
