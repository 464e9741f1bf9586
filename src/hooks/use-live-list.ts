import { useMemo, useSyncExternalStore } from 'react';
import { NOTHING_YET, type ListState, type LiveList } from '@/services/live/live-list';

export type ListView<Item> = ListState<Item> & Pick<LiveList<Item>, 'loadMore' | 'retry'>;

/** Holds a list open for as long as React is subscribed to it. */
function onDemand<Item>(open: () => LiveList<Item>): Pick<LiveList<Item>, 'loadMore' | 'retry'> & {
  subscribe: (changed: () => void) => () => void;
  read: () => ListState<Item>;
} {
  let list: LiveList<Item> | undefined;
  return {
    subscribe(changed) {
      list = open();
      list.store.subscribe(changed);
      return list.stop;
    },
    read: () => list?.store.getState() ?? NOTHING_YET,
    loadMore: () => list?.loadMore(),
    retry: () => list?.retry(),
  };
}

/** Opens a list for the life of a screen. Wrap `open` in `useCallback`: a new one opens anew. */
export function useLiveList<Item>(open: () => LiveList<Item>): ListView<Item> {
  const { subscribe, read, loadMore, retry } = useMemo(() => onDemand(open), [open]);
  return { ...useSyncExternalStore(subscribe, read), loadMore, retry };
}
