import type { KeyValueStorage } from '@/platform/storage';
import { createSerial } from '@/utils/serial';
import { decode, encode } from './format';

export interface Shelf {
  read<Value>(name: string): Promise<Value | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(...names: string[]): Promise<void>;
  /** The stored names that start with a prefix. */
  names(prefix: string): Promise<string[]>;
}

/** What the signed-in account stores on the phone. Keep a value under 1 MB: Android reads 2. */
export interface SavedData {
  /** What exists nowhere else, such as unsent messages. A write that fails rejects. */
  kept: Shelf;
  /** Copies of the server's data. They never fail, and are dropped when storage is full. */
  cache: Shelf;
  /** Waits for the writes under way and ignores later ones, so nothing outlives a wipe. */
  close(): Promise<void>;
}

const KEPT = 'offhook/kept/';
const CACHE = 'offhook/cache/';

async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function dropCaches(storage: KeyValueStorage): Promise<void> {
  const keys = await keysUnder(storage, CACHE);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** When storage is full, the caches go and the write is tried once more. */
export function storeMakingRoom(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  return storage.setItem(key, text).catch(async () => {
    await dropCaches(storage);
    await storage.setItem(key, text);
  });
}

export function openSavedData(storage: KeyValueStorage): SavedData {
  let open = true;

  function shelf(prefix: string): Shelf {
    const inTurn = createSerial();
    const change = (task: () => Promise<void>): Promise<void> =>
      open ? inTurn(task) : Promise.resolve();
    return {
      read: (name) => inTurn(async () => decode(await storage.getItem(prefix + name))),
      write(name, value) {
        const text = encode(value);
        return change(() => storeMakingRoom(storage, prefix + name, text));
      },
      remove: (...names) =>
        change(async () => {
          if (names.length > 0) await storage.multiRemove(names.map((name) => prefix + name));
        }),
      names: (start) =>
        inTurn(async () =>
          (await keysUnder(storage, prefix + start)).map((key) => key.slice(prefix.length)),
        ),
    };
  }

  const kept = shelf(KEPT);
  const cache = shelf(CACHE);

  return {
    kept,
    cache: {
      ...cache,
      read: <Value>(name: string) => cache.read<Value>(name).catch(() => null),
      write: (name, value) => cache.write(name, value).catch(() => undefined),
    },
    async close() {
      const lastInLine = [kept.remove(), cache.remove()];
      open = false;
      await Promise.all(lastInLine);
    },
  };
}
