import { createStore } from 'zustand/vanilla';
import { isMissed, leavesRow, type CallReport, type LoggedCall } from '@schemas/call-record';
import type { Observer } from '@/api-client/documents';
import type { EndedCall } from '@/platform/sip-engine';
import type { Unsubscribe } from '@/platform/subscription';
import { openLiveList, type ListState, type LiveList } from '../live/live-list';
import type { Account } from '../session/account';
import { openHistory } from './history';
import { mergeRows, PAGE_SIZE, withoutRows } from './rows';
import { toReport } from './to-report';
import { openUnsentCalls } from './unsent';

export type CallFilter = 'all' | 'missed';

interface CallServer {
  report(calls: CallReport[]): Promise<LoggedCall[]>;
  watch(filter: CallFilter, count: number, observer: Observer<LoggedCall[]>): Unsubscribe;
}

export interface CallLog {
  /** Resolves once the calls are stored on the phone. A call given twice gets one row. */
  record(calls: EndedCall[]): Promise<void>;
  /** The log as a screen shows it. The server is listened to only while one is open. */
  open(filter: CallFilter): LiveList<LoggedCall>;
  unsentCount(): number;
  flush(): Promise<void>;
  /** At the end of a session, gives the server these calls and any that wait, before the wipe. */
  reportLast(calls: EndedCall[]): Promise<void>;
}

export function startCallLog(
  account: Pick<Account, 'saved' | 'network' | 'log' | 'onClose' | 'noteRefusal'>,
  server: CallServer,
): CallLog {
  const history = openHistory(account.saved.cache);
  const unsent = openUnsentCalls(account, async (calls) => {
    const merged = await server.report(calls);
    await history.change((rows) => mergeRows(withoutRows(rows, calls), merged));
  });

  function open(filter: CallFilter): LiveList<LoggedCall> {
    const fits = (row: LoggedCall): boolean => filter === 'all' || isMissed(row);
    const live = openLiveList<LoggedCall>(account, {
      pageSize: PAGE_SIZE,
      watch: (count, observer) => server.watch(filter, count, observer),
    });
    let shown = PAGE_SIZE;

    function view(): ListState<LoggedCall> {
      const { rows: known } = history.store.getState();
      const waiting = unsent.store.getState().calls.filter(leavesRow);
      const rows = mergeRows<LoggedCall>(waiting, known ?? []).filter(fits);
      const { source, hasMore, ...rest } = live.store.getState();
      return {
        ...rest,
        items: rows.slice(0, shown),
        source: known ? (source === 'none' ? 'saved' : source) : 'none',
        hasMore: hasMore || rows.length >= shown,
      };
    }
    const store = createStore(view);

    function refresh(): void {
      const { items, error } = live.store.getState();
      if (items.length < shown && !error) live.loadMore();
      store.setState(view());
    }

    /** As far back as the server's page reaches, a row that it lacks no longer exists. */
    function adopt({ items, hasMore }: ListState<LoggedCall>): Promise<void> {
      const reach = hasMore ? (items.at(-1)?.startedAt ?? -1) : -1;
      const stays = (row: LoggedCall): boolean => !fits(row) || row.startedAt <= reach;
      return history.change((rows) => mergeRows(rows.filter(stays), items));
    }

    const stops = [
      live.stop,
      history.store.subscribe(refresh),
      unsent.store.subscribe(refresh),
      live.store.subscribe((page, before) => {
        if (page.items === before.items) refresh();
        else void adopt(page);
      }),
    ];
    if (filter === 'missed') void history.loadOlder();

    return {
      store,
      stop: () => stops.forEach((stop) => stop()),
      retry() {
        live.retry();
        void unsent.flush();
      },
      loadMore() {
        if (store.getState().items.length < shown) return;
        shown *= 2;
        void history.loadOlder();
        refresh();
      },
    };
  }

  return {
    open,
    record: (calls) => unsent.add(calls.map(toReport)),
    unsentCount: () => unsent.store.getState().calls.filter(leavesRow).length,
    flush: unsent.flush,
    reportLast: (calls) => unsent.sendLast(calls.map(toReport)),
  };
}
