import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClientConversation } from '@schemas/conversation';
import type { LiveList } from '../live/live-list';
import type { Account } from '../session/account';

const SETTLE_MS = 1000;
const RECOUNT_MS = 60_000;

/**
 * How many conversations of a set need the user. While the followed list holds the whole set, the
 * count is live. Past that the server counts: after each change, and once a minute for the rest.
 */
export function followCount(
  { log, onClose }: Pick<Account, 'log' | 'onClose'>,
  { store: list }: Pick<LiveList<ClientConversation>, 'store'>,
  needsUser: (conversation: ClientConversation) => boolean,
  askServer: () => Promise<number>,
): StoreApi<number> {
  const count = createStore(() => 0);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function recountIn(ms: number): void {
    clearTimeout(timer);
    if (closed || !list.getState().hasMore) return;
    timer = setTimeout(() => {
      recountIn(RECOUNT_MS);
      askServer().then((total) => {
        if (list.getState().hasMore) count.setState(total);
      }, log.failure('counting conversations'));
    }, ms);
  }

  list.subscribe(({ items, hasMore }) => {
    const followed = items.filter(needsUser).length;
    count.setState((counted) => (hasMore ? Math.max(followed, counted) : followed));
    recountIn(SETTLE_MS);
  });
  onClose(() => {
    closed = true;
    clearTimeout(timer);
  });
  return count;
}
