import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LineStatus } from '@schemas/sip-account';
import type { SystemCalls, SystemRequest } from '@/platform/system-calls';
import { within } from '@/utils/within';

/** After this long, a call that starts by itself would be a surprise. */
const LINE_WAIT_MS = 8000;

export interface SystemRequests {
  /** What was tapped in the shade, until a screen takes it. */
  store: StoreApi<{ request: SystemRequest | null }>;
  close(): void;
}

/** "Call back" may be what started the app, so it gives the line a moment to come up. */
export function followSystemRequests(
  systemCalls: Pick<SystemCalls, 'subscribe'>,
  line: StoreApi<LineStatus>,
): SystemRequests {
  const store = createStore<{ request: SystemRequest | null }>(() => ({ request: null }));
  const isUp = (): boolean => line.getState().registrationState === 'registered';

  async function handOver(request: SystemRequest): Promise<void> {
    if (request.type === 'call-back' && !isUp()) {
      let stop: (() => void) | undefined;
      const up = new Promise<void>((resolve) => {
        stop = line.subscribe(() => isUp() && resolve());
      });
      await Promise.allSettled([within(LINE_WAIT_MS, up)]);
      stop?.();
    }
    store.setState({ request });
  }

  return { store, close: systemCalls.subscribe((request) => void handOver(request)) };
}
