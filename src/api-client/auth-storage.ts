import type { ReactNativeAsyncStorage } from 'firebase/auth';

const READ_AGAIN_MS = 500;

/** Auth drops its session if storage fails while it starts, which would turn the line off. */
export function storageForAuth(storage: ReactNativeAsyncStorage): ReactNativeAsyncStorage {
  /** Waits for as long as it takes: an iPhone's storage is closed until its first unlock. */
  async function getItem(key: string): Promise<string | null> {
    for (;;) {
      try {
        return await storage.getItem(key);
      } catch {
        await new Promise((resolve) => setTimeout(resolve, READ_AGAIN_MS));
      }
    }
  }

  return {
    getItem,
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      await getItem(key);
      // On a full phone the stored session stays as it was, and its refresh token still works.
      await storage.setItem(key, value).catch(() => undefined);
    },
  };
}
