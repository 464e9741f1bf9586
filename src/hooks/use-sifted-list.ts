import { useEffect } from 'react';
import type { ListView } from './use-live-list';

const ENOUGH = 10;

/** The rows of a list that pass a test the server cannot make. It pages on until it has enough. */
export function useSiftedList<Item>(
  list: ListView<Item>,
  passes: (item: Item) => boolean,
): ListView<Item> {
  const { hasMore, loading, error, loadMore } = list;
  const items = list.items.filter(passes);
  const short = items.length < ENOUGH && hasMore && !error;
  useEffect(() => {
    if (short && !loading) loadMore();
  }, [short, loading, loadMore]);
  return { ...list, items, source: short && items.length === 0 ? 'none' : list.source };
}
