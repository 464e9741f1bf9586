import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_EMPLOYEES } from '@schemas/company';
import type { User } from '@schemas/user';
import { watchEmployees } from '@/api-client/users';
import { openLiveList } from '../live/live-list';
import type { Account } from '../session/account';

export interface DirectoryState {
  /** Everyone with an account, the user and the deactivated too. The erased are absent. */
  byId: ReadonlyMap<string, User>;
  /** The other active employees, by name. */
  colleagues: User[];
  loaded: boolean;
}

export type Directory = StoreApi<DirectoryState>;

export function startDirectory(account: Account): Directory {
  const store = createStore<DirectoryState>(() => ({
    byId: new Map(),
    colleagues: [],
    loaded: false,
  }));
  const list = openLiveList<User>(account, {
    cacheName: 'directory',
    pageSize: MAX_EMPLOYEES,
    watch: (count, observer) => watchEmployees(account.backend, account.companyId, count, observer),
  });
  const collator = new Intl.Collator();

  list.store.subscribe(({ items }, before) => {
    if (items === before.items) return;
    store.setState({
      byId: new Map(items.map((user) => [user.id, user])),
      colleagues: items
        .filter((user) => user.active && user.id !== account.userId)
        .sort((a, b) => collator.compare(a.displayName, b.displayName)),
      loaded: true,
    });
  });
  account.onClose(list.stop);
  return store;
}
