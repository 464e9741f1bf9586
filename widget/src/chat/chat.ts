import type { Api } from './api';
import { createOutbox, type Outbox } from './outbox';
import { createPoller } from './poller';
import type { Saved } from './saved';
import { createStore, merged, type Store } from './state';

export interface Chat extends Pick<Outbox, 'retry' | 'remove'> {
  store: Store;
  saved: Saved;
  send: Outbox['add'];
  setOpen(isOpen: boolean): void;
  /** The visitor or the connection is back. */
  wake: () => void;
  loadEarlier(): void;
  react(messageId: string, emoji: string, on: boolean): void;
  /** A fresh address of a file. They are short-lived. */
  linkTo(messageId: string, fileId: string): Promise<string>;
}

export function createChat(api: Api, saved: Saved, isHidden: () => boolean): Chat {
  const store = createStore();
  const isWatched = (): boolean => store.get().isOpen && !isHidden();
  const { add, flush, retry, remove } = createOutbox(api, saved, store);
  const poll = createPoller(api, saved, store, isWatched);
  const complain = (): void => store.set({ notice: 'actionFailed' });

  function wake(): void {
    void flush();
    void poll();
  }

  store.subscribe(({ messages }) => {
    const latest = messages.at(-1);
    const isRead = latest && (latest.mine || isWatched());
    if (isRead && latest.sentAt > saved.get('readUpTo')) saved.set('readUpTo', latest.sentAt);
  });
  wake();

  return {
    store,
    saved,
    wake,
    remove,
    retry(key) {
      retry(key);
      void poll();
    },
    send(message, files) {
      add(message, files);
      void poll();
    },
    setOpen(isOpen) {
      store.set({ isOpen });
      if (isOpen) wake();
    },
    loadEarlier() {
      api('history', { beforeId: store.get().messages[0]?.id ?? null }).then(
        ({ messages, hasMore }) =>
          store.set({
            messages: merged(store.get().messages, messages),
            hasEarlier: hasMore,
            notice: null,
          }),
        complain,
      );
    },
    react(messageId, emoji, on) {
      api('react', { messageId, emoji, on }).then(
        (message) => store.set({ messages: merged(store.get().messages, [message]), notice: null }),
        complain,
      );
    },
    linkTo: async (messageId, fileId) => (await api('link', { messageId, fileId })).url,
  };
}
