import { createSerial } from '@/utils/serial';
import type { Shelf } from '../storage/saved-data';

const INDEX = 'recent-customer-copies';
/** A customer takes about four. */
const MOST_COPIES = 200;

/**
 * An agent meets new customers every day, so their saved copies would fill the phone's storage.
 * The returned function notes that a copy is in use, and drops those unused for longest.
 */
export function createRecentCopies(cache: Shelf): (name: string) => Promise<void> {
  const inTurn = createSerial();
  return (name) =>
    inTurn(async () => {
      const names = [...new Set([name, ...((await cache.read<string[]>(INDEX)) ?? [])])];
      await cache.remove(...names.slice(MOST_COPIES));
      await cache.write(INDEX, names.slice(0, MOST_COPIES));
    });
}
