import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Observer } from '@/api-client/documents';
import type { RefusalError } from '@/api-client/refusal-error';
import type { Unsubscribe } from '@/platform/subscription';
import type { Account } from '../session/account';
import { keepWatching } from './keep-watching';

export interface ListState<Item> {
  items: Item[];
  /** Where the items came from. `none`: there is nothing to show yet. */
  source: 'none' | 'saved' | 'server';
  /** Waiting for the server: at first, after `retry` and after `loadMore`. */
  loading: boolean;
  /** The listener failed, so the items are stale. */
  error: RefusalError | null;
  hasMore: boolean;
}

export interface LiveList<Item> {
  store: StoreApi<ListState<Item>>;
  loadMore: () => void;
  retry: () => void;
  stop: () => void;
}

export interface LiveListOptions<Item> {
  /** Under this name the first page is saved, and opens at once next time. */
  cacheName?: string;
  pageSize: number;
  watch(count: number, observer: Observer<Item[]>): Unsubscribe;
}

export const NOTHING_YET: ListState<never> = {
  items: [],
  source: 'none',
  loading: true,
  error: null,
  hasMore: false,
};

/** A paged Firestore list that shows its saved copy first and keeps its rows through an error. */
export function openLiveList<Item>(
  account: Pick<Account, 'saved' | 'noteRefusal'>,
  options: LiveListOptions<Item>,
): LiveList<Item> {
  const { cacheName, pageSize } = options;
  const { cache } = account.saved;
  const store = createStore<ListState<Item>>(() => NOTHING_YET);
  let count = pageSize;

  if (cacheName) {
    void cache.read<Item[]>(cacheName).then((items) => {
      if (items && store.getState().source === 'none') store.setState({ items, source: 'saved' });
    });
  }

  const watch = keepWatching<Item[]>(account, (observer) => options.watch(count, observer), {
    next(items) {
      const hasMore = items.length >= count;
      store.setState({ items, source: 'server', loading: false, error: null, hasMore });
      if (cacheName) void cache.write(cacheName, items.slice(0, pageSize));
    },
    error: (error) => store.setState({ error, loading: false }),
  });

  function retry(): void {
    store.setState({ loading: true, error: null });
    watch.restart();
  }

  return {
    store,
    retry,
    stop: watch.stop,
    loadMore() {
      const { hasMore, loading } = store.getState();
      if (!hasMore || loading) return;
      // A wider listener reads its rows again. Doubling keeps the total in step with the rows.
      count *= 2;
      retry();
    },
  };
}
