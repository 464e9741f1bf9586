import type { Api } from './api';
import type { Saved } from './saved';
import { merged, troubleOf, type Store } from './state';

const FASTEST_MS = 1500;
const SLOWEST_WATCHED_MS = 10_000;
const SLOWEST_MS = 120_000;

/** Asks for news, less often the longer nothing happens. The result asks at once. */
export function createPoller(
  api: Api,
  saved: Saved,
  store: Store,
  isWatched: () => boolean,
): () => Promise<void> {
  let since = saved.get('readUpTo');
  let isPolling = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const needsHistory = (): boolean => store.get().isOpen && !store.get().isLoaded;

  async function fetchNews(): Promise<void> {
    const news = needsHistory() ? null : await api('poll', { since });
    if (news && !news.hasMore) {
      since = news.cursor;
      store.set({ messages: merged(store.get().messages, news.messages) });
      return;
    }
    const { messages, hasMore, cursor, acceptsFiles } = await api('history', { beforeId: null });
    const sentMeanwhile = store.get().messages.filter(({ sentAt }) => sentAt > cursor);
    since = cursor;
    store.set({
      messages: merged(sentMeanwhile, messages),
      hasEarlier: hasMore,
      acceptsFiles,
      isLoaded: true,
    });
  }

  function delay(): number {
    const { messages, unsent, trouble } = store.get();
    const slowest = isWatched() ? SLOWEST_WATCHED_MS : SLOWEST_MS;
    if (trouble) return slowest;
    if (needsHistory()) return 0;
    // Both times are the server's, so the visitor's clock may be wrong.
    const quietMs = unsent.some(({ failed }) => !failed)
      ? 0
      : since - Math.max(messages.at(-1)?.sentAt ?? 0, saved.get('readUpTo'));
    return Math.min(Math.max(quietMs / 30, FASTEST_MS), slowest);
  }

  return async function poll() {
    // Someone who has never written has no news, and costs the company nothing.
    const hasChat =
      saved.get('readUpTo') > 0 ||
      saved.get('unsent').length > 0 ||
      store.get().messages.length > 0;
    if (isPolling || !(hasChat || needsHistory())) return;
    isPolling = true;
    clearTimeout(timer);
    store.set({ trouble: await fetchNews().then(() => null, troubleOf) });
    isPolling = false;
    timer = setTimeout(() => void poll(), delay());
  };
}
