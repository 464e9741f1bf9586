import type { CallPush, MessagePush } from '@schemas/push';
import type { PushGateway } from '@/platform/push-gateway';
import type { KeyValueStorage } from '@/platform/storage';
import { createSerial } from '@/utils/serial';
import { urlOf, type Ports } from '../stack/addresses';
import { post } from '../world/post';
import { createMailbox } from './mailbox';
import type { Parcel } from './relay';

const TOKEN_KEY = 'local-push-token';
const RETRY_MS = 1000;

/**
 * The phone's half of the local push. It needs only `fetch`, so it runs in a browser, in a
 * development build and in Node. `wake` is called before each push is handed over.
 */
export function localPushGateway(
  ports: Ports,
  storage: KeyValueStorage,
  wake?: () => void,
): PushGateway {
  const relay = urlOf(ports.push);
  const [calls, messages] = [createMailbox<CallPush>(), createMailbox<MessagePush>()];
  const inTurn = createSerial();
  let token: string | null = null;
  let listening = new AbortController();

  async function poll(signal: AbortSignal): Promise<void> {
    let taken = 0;
    while (!signal.aborted) {
      const parcels = await post<Parcel[] | null>(`${relay}/receive`, { token, taken }, signal)
        // No network: the relay keeps what arrives meanwhile.
        .catch(() => new Promise<Parcel[]>((resolve) => setTimeout(() => resolve([]), RETRY_MS)));
      if (!parcels || signal.aborted) return;
      for (const { serial, push } of parcels) {
        taken = serial;
        wake?.();
        if (push.type === 'call') calls.deliver(push);
        else messages.deliver(push);
      }
    }
  }

  function listenAs(next: string | null): void {
    if (next === token) return;
    token = next;
    listening.abort();
    listening = new AbortController();
    if (token) void poll(listening.signal);
  }

  // Like a phone's own push service, it listens whether or not the app has started.
  void inTurn(async () => listenAs(await storage.getItem(TOKEN_KEY)));

  return {
    register: () =>
      inTurn(async () => {
        const issued = await post<string>(`${relay}/register`, { token });
        await storage.setItem(TOKEN_KEY, issued);
        listenAs(issued);
        return issued;
      }),
    unregister: () =>
      inTurn(async () => {
        const revoked = token;
        listenAs(null);
        calls.clear();
        messages.clear();
        await storage.multiRemove([TOKEN_KEY]);
        if (revoked) await post(`${relay}/unregister`, { token: revoked });
      }),
    onIncomingCall: calls.subscribe,
    onMessage: messages.subscribe,
  };
}
