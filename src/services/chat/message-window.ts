import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MessagePlace } from '@schemas/actions/chat';
import type { Message } from '@schemas/message';
import type { MessageRange, MessageScope } from '@/api-client/messages';
import type { Unsubscribe } from '@/platform/subscription';
import { NOTHING_YET, openLiveList, type ListState, type LiveList } from '../live/live-list';
import type { Outbox } from '../outbox/outbox';
import type { Account } from '../session/account';
import { watchMergedMessages } from './merged-messages';

export const PAGE_SIZE = 30;

/** `items` are newest first, and `hasMore` speaks of older ones. */
export interface WindowState extends ListState<Message> {
  hasNewer: boolean;
  /** The time that the window was opened around after a jump, or null at the latest messages. */
  anchor: number | null;
  /** The message to bring into view. Each jump makes a new object. */
  focus: MessagePlace | null;
}

export interface WindowControls {
  loadMore: () => void;
  loadNewer: () => void;
  /** Shows a message however old it is, without reading what lies between. */
  jumpTo: (place: MessagePlace) => void;
  /** Opens the stretch of history in which a time falls. */
  showAfter: (at: number) => void;
  showLatest: () => void;
  retry: () => void;
}

/** A live stretch of the history of one or more conversations. */
interface MessageWindow extends WindowControls {
  store: StoreApi<WindowState>;
  open: () => Unsubscribe;
}

export function messageCacheName(conversationIds: string[]): string {
  return `messages/${[...conversationIds].sort().join()}`;
}

export function createMessageWindow(
  account: Pick<Account, 'backend' | 'saved' | 'noteRefusal'>,
  outbox: Pick<Outbox, 'confirm' | 'store'>,
  scope: MessageScope,
): MessageWindow {
  const empty = scope.conversationIds.length === 0;
  const store = createStore<WindowState>(() => ({
    ...NOTHING_YET,
    ...(empty && { source: 'server', loading: false }),
    hasNewer: false,
    anchor: null,
    focus: null,
  }));
  /** The older half, and after a jump the newer one. */
  let halves: LiveList<Message>[] = [];
  const stop = (): void => halves.splice(0).forEach((half) => half.stop());

  // Sent while no timeline was open, so they may already be older than the first page.
  const sentEarlier = outbox.store.getState().items.filter((item) => item.sendState === 'sent');

  function publish(anchor: number | null): void {
    const [older, newer] = halves.map((half) => half.store.getState());
    if (!older) return;
    const progress = {
      loading: older.loading || !!newer?.loading,
      error: older.error ?? newer?.error ?? null,
    };
    // During a jump the former messages stay on screen.
    if (older.source === 'none' || newer?.source === 'none') return store.setState(progress);
    const items = [...(newer?.items ?? [])].reverse().concat(older.items);
    store.setState({ ...older, ...progress, items, hasNewer: !!newer?.hasMore, anchor });
    const settled = older.source === 'server' ? [...items, ...sentEarlier] : items;
    outbox.confirm(new Set(settled.map(({ id }) => id)));
  }

  function openAround(anchor: number | null): void {
    stop();
    if (empty) return;
    const ranges: MessageRange[] = [{ before: anchor }];
    if (anchor !== null) ranges.push({ from: anchor });
    halves = ranges.map((range) =>
      openLiveList<Message>(account, {
        cacheName: anchor === null ? messageCacheName(scope.conversationIds) : undefined,
        pageSize: PAGE_SIZE,
        watch: (count, observer) =>
          watchMergedMessages(account.backend, scope, range, count, observer),
      }),
    );
    for (const half of halves) half.store.subscribe(() => publish(anchor));
    publish(anchor);
  }

  return {
    store,
    open() {
      openAround(null);
      return stop;
    },
    loadMore: () => halves[0]?.loadMore(),
    loadNewer: () => halves[1]?.loadMore(),
    retry: () => halves.forEach((half) => half.retry()),
    jumpTo({ id, sentAt }) {
      const { items, anchor } = store.getState();
      const moving = halves.some((half) => half.store.getState().source === 'none');
      store.setState({ focus: { id, sentAt } });
      if (!items.some((message) => message.id === id)) openAround(sentAt + 1);
      else if (moving) openAround(anchor);
    },
    showAfter: (at) => openAround(at + 1),

    showLatest() {
      store.setState({ focus: null });
      if (halves.length > 1) openAround(null);
    },
  };
}
