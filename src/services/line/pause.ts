import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SipEngine } from '@/platform/sip-engine';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import type { Shelf } from '../storage/saved-data';

const SAVED_AS = 'line-pause';

export interface Pause {
  store: StoreApi<{ until: number | null }>;
  /** Null ends the pause. It rejects, changing nothing, if the choice cannot be stored. */
  set(until: number | null): Promise<void>;
  /** Hands the stored pause to the engine, which forgets it when it stops. */
  restore(): Promise<void>;
  close(): void;
}

/** "Pause my line". The engine ends the pause by its own clock; the timer is for the screen. */
export function openPause(engine: SipEngine, kept: Shelf, log: DiagnosticLog): Pause {
  const store = createStore<{ until: number | null }>(() => ({ until: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const loaded = kept
    .read<number>(SAVED_AS)
    .then((until) => store.setState({ until }), log.failure('reading the pause'));

  async function apply(wanted: number | null): Promise<void> {
    if (closed) return;
    const until = wanted !== null && wanted > Date.now() ? wanted : null;
    clearTimeout(timer);
    if (until) timer = setTimeout(() => store.setState({ until: null }), until - Date.now());
    store.setState({ until });
    await engine.pauseUntil(until);
  }

  return {
    store,
    async set(until) {
      await loaded;
      await (until === null ? kept.remove(SAVED_AS) : kept.write(SAVED_AS, until));
      log.note(until === null ? 'line resumed' : 'line paused');
      await apply(until);
    },
    async restore() {
      await loaded;
      await apply(store.getState().until);
    },
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
