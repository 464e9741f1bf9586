import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LoggedCall } from '@schemas/call-record';
import type { Shelf } from '../storage/saved-data';
import { mergeRows, PAGE_SIZE } from './rows';

/** Older calls are on the server alone. */
const MOST_SAVED = 500;
const FIRST_PAGE = 'calls';
const LATER_PAGES = 'older-calls';

interface History {
  /** `rows` is null until the phone or the server has given any answer. */
  store: StoreApi<{ rows: LoggedCall[] | null }>;
  loadOlder(): Promise<void>;
  change(edit: (rows: LoggedCall[]) => LoggedCall[]): Promise<void>;
}

/** The phone's copy of the calls that the server has. A start reads only its first page. */
export function openHistory(cache: Shelf): History {
  const store = createStore<{ rows: LoggedCall[] | null }>(() => ({ rows: null }));

  async function load(name: string): Promise<void> {
    const saved = await cache.read<LoggedCall[]>(name);
    if (saved) store.setState(({ rows }) => ({ rows: mergeRows(saved, rows ?? []) }));
  }

  const firstPage = load(FIRST_PAGE);
  let laterPages: Promise<void> | undefined;
  const loadOlder = (): Promise<void> => (laterPages ??= firstPage.then(() => load(LATER_PAGES)));

  return {
    store,
    loadOlder,
    async change(edit) {
      await loadOlder();
      const rows = edit(store.getState().rows ?? []);
      store.setState({ rows });
      await Promise.all([
        cache.write(FIRST_PAGE, rows.slice(0, PAGE_SIZE)),
        cache.write(LATER_PAGES, rows.slice(PAGE_SIZE, MOST_SAVED)),
      ]);
    },
  };
}
