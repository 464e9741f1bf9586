import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LineStatus } from '@schemas/sip-account';
import { removeDevice, saveDevice } from '@/api-client/devices';
import { keepSending } from '../live/keep-sending';
import type { Account } from '../session/account';

const LAST_TOKEN = 'push-token';

export interface DeviceReport {
  store: StoreApi<{ pushToken: string | null }>;
  /** Asks the push gateway for a token again, and tells the server. It never rejects. */
  registerPush(): Promise<void>;
}

/** Tells the server how to push to this phone, and the administrator how its line is doing. */
export function startDeviceReport(
  account: Account,
  line: Pick<StoreApi<LineStatus>, 'getState' | 'subscribe'>,
): DeviceReport {
  const { backend, companyId, userId, deviceId, saved, settings, network } = account;
  const store = createStore<{ pushToken: string | null }>(() => ({ pushToken: null }));
  let reported = '';
  let gatewayAsked = false;

  const report = keepSending(account, 'reporting the device', async (maySend) => {
    if (!gatewayAsked) return;
    const id = await deviceId;
    // While the gateway fails, its last token may well still reach the phone.
    const pushToken = store.getState().pushToken ?? (await saved.cache.read<string>(LAST_TOKEN));
    const { registrationState, lastError } = line.getState();
    const settled = registrationState === 'registered' || lastError !== null;
    const device = {
      id,
      companyId,
      userId,
      pushToken,
      language: settings.store.getState().language,
      // Each retry of a failing line would otherwise cost two writes.
      registrationState: lastError ? ('failed' as const) : registrationState,
      lastError,
    };
    if (!settled || !maySend() || JSON.stringify(device) === reported) return;
    await saveDevice(backend, device);
    reported = JSON.stringify(device);
  });

  const reportChange = (): void => void report();

  const askGateway = keepSending(account, 'registering push', async () => {
    try {
      const pushToken = await account.pushToken.obtain();
      store.setState({ pushToken });
      void saved.cache.write(LAST_TOKEN, pushToken);
    } finally {
      gatewayAsked = true;
      reportChange();
    }
  });

  account.onClose(line.subscribe(reportChange));
  account.onClose(settings.store.subscribe(reportChange));
  account.onClose(async () => {
    if (network.getState().online) await removeDevice(backend, await deviceId);
  });
  void askGateway();
  return { store, registerPush: () => askGateway().then(report) };
}
