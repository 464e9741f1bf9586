import type { Unsubscribe } from '@/platform/subscription';

interface Mailbox<Item> {
  deliver: (item: Item) => void;
  subscribe: (listener: (item: Item) => void) => Unsubscribe;
  clear: () => void;
}

/** What wakes an app arrives before the app listens, so it is kept for the first listener. */
export function createMailbox<Item>(): Mailbox<Item> {
  const listeners = new Set<(item: Item) => void>();
  const kept: Item[] = [];

  function flush(): void {
    if (listeners.size === 0) return;
    for (const item of kept.splice(0)) listeners.forEach((listener) => listener(item));
  }

  return {
    deliver(item) {
      kept.push(item);
      flush();
    },
    subscribe(listener) {
      listeners.add(listener);
      queueMicrotask(flush);
      return () => void listeners.delete(listener);
    },
    clear: () => void kept.splice(0),
  };
}
