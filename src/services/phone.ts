import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { reconnect } from '@/api-client/backend';
import { createI18n } from '@/lib/i18n';
import type { Platform } from '@/platform';
import type { NetworkState } from '@/platform/network';
import { createPushToken, type PushToken } from './device/push-token';
import { createDiagnosticLog, type DiagnosticLog } from './diagnostics/diagnostic-log';
import { createPermissionService, type PermissionService } from './permissions/permission-service';
import { createSettings, type Settings } from './settings/settings';

/** The services that exist whether or not anyone is signed in. */
export interface Phone {
  platform: Platform;
  log: DiagnosticLog;
  settings: Settings;
  i18n: i18n;
  permissions: PermissionService;
  pushToken: PushToken;
  /** Changes only when the network really does. `path` is empty until the first report. */
  network: StoreApi<NetworkState>;
}

function followNetwork(platform: Platform, log: DiagnosticLog): StoreApi<NetworkState> {
  const store = createStore<NetworkState>(() => ({ online: true, path: '' }));
  platform.network.subscribe((state) => {
    const before = store.getState();
    if (state.online === before.online && state.path === before.path) return;
    log.note(state.online ? 'network up' : 'network down');
    const moved = !before.online || before.path !== '';
    if (state.online && moved) reconnect(platform.backend).catch(log.failure('reconnecting'));
    store.setState(state);
  });
  return store;
}

export function createPhone(platform: Platform): Phone {
  const log = createDiagnosticLog();
  const settings = createSettings(platform.storage, platform.systemLanguage);
  const i18n = createI18n(platform.systemLanguage);
  settings.store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return {
    platform,
    log,
    settings,
    i18n,
    permissions: createPermissionService(platform, log),
    pushToken: createPushToken(platform.push),
    network: followNetwork(platform, log),
  };
}
