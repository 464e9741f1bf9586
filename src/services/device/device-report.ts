import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LineStatus } from '@schemas/sip-account';
import { removeDevice, saveDevice } from '@/api-client/devices';
import type { Account } from '../session/account';

export interface DeviceReport {
  store: StoreApi<{ pushToken: string | null }>;
  /** Asks the push gateway for a token again. */
  registerPush(): Promise<void>;
}

/** Tells the server how to push to this phone, and the administrator how its line is doing. */
export function startDeviceReport(
  account: Account,
  line: Pick<StoreApi<LineStatus>, 'getState' | 'subscribe'>,
): DeviceReport {
  const { backend, companyId, userId, deviceId, platform, settings, network, log } = account;
  const store = createStore<{ pushToken: string | null }>(() => ({ pushToken: null }));
  let reported = '';
  let closed = false;
  // Until the gateway answers, a report would take the last token away from the server.
  let tokenKnown = !platform.push;

  function report(): void {
    const { registrationState, lastError } = line.getState();
    const settled = registrationState === 'registered' || lastError !== null;
    if (closed || !tokenKnown || !settled || !network.getState().online) return;
    const device = {
      companyId,
      userId,
      pushToken: store.getState().pushToken,
      language: settings.store.getState().language,
      // Each retry of a failing line would otherwise cost two writes.
      registrationState: lastError ? ('failed' as const) : registrationState,
      lastError,
    };
    if (JSON.stringify(device) === reported) return;
    reported = JSON.stringify(device);
    deviceId
      .then((id) => saveDevice(backend, { id, ...device }))
      .catch(log.failure('reporting the device'));
  }

  async function registerPush(): Promise<void> {
    const pushToken = await platform.push?.register().catch(log.failure('registering push'));
    if (pushToken) store.setState({ pushToken });
    tokenKnown ||= !!pushToken || network.getState().online;
    report();
  }

  account.onClose(line.subscribe(report));
  account.onClose(settings.store.subscribe(report));
  account.onClose(
    network.subscribe(({ online }) => {
      if (online) void registerPush();
    }),
  );
  account.onClose(async () => {
    closed = true;
    if (network.getState().online) await removeDevice(backend, await deviceId);
  });
  void registerPush();
  return { store, registerPush };
}
