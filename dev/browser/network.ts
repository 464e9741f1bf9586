import type { Network } from '@/platform/network';
import { handsetSettings, onHandsetChange } from './handset';

/** Aborted for as long as airplane mode is on. */
let radio = new AbortController();

/** Makes airplane mode real: it breaks off and refuses whatever the page sends. */
export function wireUpAirplaneMode(): void {
  const follow = (): void => {
    if (handsetSettings.getState().airplane) radio.abort(new TypeError('Airplane mode is on'));
    else radio = new AbortController();
  };
  onHandsetChange('airplane', follow);
  follow();

  const { fetch } = window;
  window.fetch = (input, init) => {
    const own = init?.signal ?? (input instanceof Request ? input.signal : radio.signal);
    return fetch(input, { ...init, signal: AbortSignal.any([own, radio.signal]) });
  };
}

export function openSocket(url: string, protocol: string): WebSocket {
  const socket = new WebSocket(url, protocol);
  if (radio.signal.aborted) socket.close();
  const closed = new AbortController();
  radio.signal.addEventListener('abort', () => socket.close(), closed);
  socket.addEventListener('close', () => closed.abort());
  return socket;
}

export const browserNetwork: Network = {
  subscribe(listener) {
    const report = (): void => {
      const online = navigator.onLine && !handsetSettings.getState().airplane;
      listener({ online, path: 'browser' });
    };
    const listening = new AbortController();
    for (const type of ['online', 'offline']) addEventListener(type, report, listening);
    listening.signal.onabort = onHandsetChange('airplane', report);
    report();
    return () => listening.abort();
  },
};
