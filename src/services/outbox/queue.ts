import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SendState } from '@schemas/message';
import type { NewMessage } from '@/api-client/messages';
import { RefusalError } from '@/api-client/refusal-error';
import type { Account } from '../session/account';
import { loadKept } from '../storage/load-kept';

const PREFIX = 'outbox/';

export interface OutboxItem extends NewMessage {
  /** When it was written, by the phone's clock. It rises from item to item and gives the order. */
  queuedAt: number;
  /** A `sent` item stays only in memory, until its timeline has the server's copy. */
  sendState: SendState;
  /** Attempts that failed while the phone was online. */
  failures: number;
  /** Why it is `failed`. */
  reason: string | null;
}

/** The outbox's items, in memory and on the phone's storage. */
export interface Queue {
  /** Oldest first. */
  store: StoreApi<{ items: OutboxItem[] }>;
  loaded: Promise<void>;
  find(id: string): OutboxItem | undefined;
  /** The pending items that may go out: each is stored, and so is everything before it. */
  due(): OutboxItem[];
  /** Shows the item at once. Rejects, taking it back, if it cannot be stored. */
  add(message: NewMessage): Promise<void>;
  update(id: string, changes: Partial<OutboxItem>): void;
  remove(id: string): void;
}

/** `onRead` follows each reading of stored items, which storage may give late. */
export function openQueue(
  account: Pick<Account, 'saved' | 'log' | 'onClose'>,
  onRead: () => void,
): Queue {
  const { log } = account;
  const { kept } = account.saved;
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const items = (): OutboxItem[] => store.getState().items;
  const find = (id: string): OutboxItem | undefined => items().find((item) => item.id === id);
  const storing = new Set<string>();
  let ready = false;

  const loaded = loadKept<OutboxItem>(account, PREFIX, (byId) => {
    const unknown = Object.values(byId).filter(({ id }) => !find(id));
    store.setState({ items: [...unknown, ...items()].sort((a, b) => a.queuedAt - b.queuedAt) });
    onRead();
  }).then(() => {
    ready = true;
  });

  function remove(id: string): void {
    store.setState({ items: items().filter((item) => item.id !== id) });
    kept.remove(PREFIX + id).catch(log.failure('clearing the outbox'));
  }

  return {
    store,
    loaded,
    find,
    remove,
    due: () => items().filter((item) => item.sendState === 'pending' && !storing.has(item.id)),

    async add(message) {
      // Its place is after the saved items, even if the clock has been set back.
      if (!ready) await loaded;
      const queuedAt = Math.max(Date.now(), (items().at(-1)?.queuedAt ?? 0) + 1);
      const item: OutboxItem = {
        ...message,
        queuedAt,
        sendState: 'pending',
        failures: 0,
        reason: null,
      };
      storing.add(item.id);
      const stored = kept.write(PREFIX + item.id, item);
      store.setState({ items: [...items(), item] });
      try {
        await stored;
      } catch {
        remove(item.id);
        throw new RefusalError({ reason: 'storage-full' });
      } finally {
        storing.delete(item.id);
      }
    },

    update(id, changes) {
      const before = find(id);
      if (!before || before.sendState === 'sent') return;
      const after = { ...before, ...changes };
      store.setState({ items: items().map((item) => (item === before ? after : item)) });
      // If this is lost, a restart repeats a step, which the fixed id makes harmless.
      const saved =
        after.sendState === 'sent' ? kept.remove(PREFIX + id) : kept.write(PREFIX + id, after);
      saved.catch(log.failure('updating the outbox'));
    },
  };
}
