import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_REPORTED_AT_ONCE } from '@schemas/actions/calls';
import type { CallReport } from '@schemas/call-record';
import { createSerial } from '@/utils/serial';
import type { Account } from '../session/account';
import { mergeRows, PAGE_SIZE, withoutRows } from './rows';

const PREFIX = 'call/';
const RETRY_MS = 15_000;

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
  { saved, network, log, onClose }: Pick<Account, 'saved' | 'network' | 'log' | 'onClose'>,
  send: (calls: CallReport[]) => Promise<void>,
): UnsentCalls {
  const store = createStore<{ calls: CallReport[] }>(() => ({ calls: [] }));
  const show = (more: CallReport[]): void =>
    store.setState(({ calls }) => ({ calls: mergeRows(calls, more) }));
  const inTurn = createSerial();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loaded = false;
  let closed = false;

  async function load(): Promise<void> {
    const names = (await saved.kept.names(PREFIX)).sort().reverse();
    for (const part of [names.slice(0, PAGE_SIZE), names.slice(PAGE_SIZE)]) {
      const reading = part.map((name) =>
        saved.kept.read<CallReport>(name).catch(log.failure('reading a call')),
      );
      show((await Promise.all(reading)).flatMap((call) => call ?? []));
    }
    loaded = true;
  }

  async function sendAll(): Promise<void> {
    clearTimeout(timer);
    if (!loaded) await load();
    while (!closed && network.getState().online && store.getState().calls.length > 0) {
      const batch = store.getState().calls.slice(0, MAX_REPORTED_AT_ONCE);
      await send(batch);
      await saved.kept.remove(...batch.map(nameOf));
      store.setState(({ calls }) => ({ calls: withoutRows(calls, batch) }));
    }
  }

  function tryLater(error: unknown): void {
    log.failure('reporting calls')(error);
    if (!closed) timer = setTimeout(() => void flush(), RETRY_MS);
  }

  const flush = (): Promise<void> => inTurn(() => sendAll().catch(tryLater));

  onClose(network.subscribe(() => void flush()));
  onClose(() => {
    closed = true;
    clearTimeout(timer);
  });
  void flush();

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
