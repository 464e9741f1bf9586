import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_REPORTED_AT_ONCE } from '@schemas/actions/calls';
import type { CallReport } from '@schemas/call-record';
import { keepSending } from '../live/keep-sending';
import type { Account } from '../session/account';
import { loadKept } from '../storage/load-kept';
import { mergeRows, PAGE_SIZE, withoutRows } from './rows';

const PREFIX = 'call/';

/** Names sort by time, so the newest can be read first. */
const nameOf = ({ startedAt, callId }: CallReport): string =>
  `${PREFIX}${String(startedAt).padStart(14, '0')}/${callId}`;

interface UnsentCalls {
  store: StoreApi<{ calls: CallReport[] }>;
  /** Resolves once the calls are stored. If it rejects, they are still shown and sent. */
  add(calls: CallReport[]): Promise<void>;
  /** Sends all that it can. It never rejects, and tries again by itself. */
  flush(): Promise<void>;
  /** The session is ending: one request for these and the newest that wait, with nothing stored. */
  sendLast(calls: CallReport[]): Promise<void>;
}

/** The calls that the server has not heard of. None is dropped, however long that takes. */
export function openUnsentCalls(
  account: Pick<Account, 'saved' | 'network' | 'log' | 'onClose'>,
  send: (calls: CallReport[]) => Promise<void>,
): UnsentCalls {
  const { saved, network } = account;
  const store = createStore<{ calls: CallReport[] }>(() => ({ calls: [] }));
  const show = (more: CallReport[]): void =>
    store.setState(({ calls }) => ({ calls: mergeRows(calls, more) }));

  function takeStored(byName: Record<string, CallReport>): void {
    show(Object.values(byName));
    void flush();
  }
  const loaded = loadKept(account, PREFIX, takeStored, PAGE_SIZE);

  const sendAll = keepSending(account, 'reporting calls', async (maySend) => {
    while (maySend() && store.getState().calls.length > 0) {
      const batch = store.getState().calls.slice(0, MAX_REPORTED_AT_ONCE);
      await send(batch);
      await saved.kept.remove(...batch.map(nameOf));
      store.setState(({ calls }) => ({ calls: withoutRows(calls, batch) }));
    }
  });
  const flush = (): Promise<void> => loaded.then(sendAll);

  return {
    store,
    flush,
    async sendLast(calls) {
      const batch = mergeRows(store.getState().calls, calls).slice(0, MAX_REPORTED_AT_ONCE);
      if (batch.length > 0 && network.getState().online) await send(batch);
    },
    async add(calls) {
      const writes = calls.map((call) => saved.kept.write(nameOf(call), call));
      show(calls);
      void flush();
      await Promise.all(writes);
    },
  };
}
