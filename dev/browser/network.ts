import type { Network } from '@/platform/network';
import type { Unsubscribe } from '@/platform/subscription';
import { handsetSettings, onHandsetChange } from './handset';

/** Aborted for as long as airplane mode is on. */
let radio = new AbortController();

function whenRadioIsOff(cut: () => void): Unsubscribe {
  const { signal } = radio;
  if (signal.aborted) cut();
  signal.addEventListener('abort', cut);
  return () => signal.removeEventListener('abort', cut);
}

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

  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    send.call(this, body);
    this.addEventListener(
      'loadend',
      whenRadioIsOff(() => this.abort()),
    );
  };
}

export function openSocket(url: string, protocol: string): WebSocket {
  const socket = new WebSocket(url, protocol);
  socket.addEventListener(
    'close',
    whenRadioIsOff(() => socket.close()),
  );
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
