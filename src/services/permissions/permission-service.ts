import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '@/platform';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';

const NAMES: PermissionName[] = [
  'microphone',
  'notifications',
  'background',
  'fullScreen',
  'contacts',
  'bluetooth',
];

/** A permission is absent until it has been read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

/** The most harmful first. */
export function missingPermissions(statuses: PermissionStatuses): PermissionName[] {
  return NAMES.filter((name) => statuses[name] && statuses[name] !== 'granted');
}

export interface PermissionService {
  store: StoreApi<PermissionStatuses>;
  refresh(): Promise<void>;
  /** Asks the system, or opens Settings where the system will not ask again. */
  ask(name: PermissionName): Promise<void>;
}

export function createPermissionService(
  { permissions, foreground }: Pick<Platform, 'permissions' | 'foreground'>,
  log: DiagnosticLog,
): PermissionService {
  const store = createStore<PermissionStatuses>(() => ({}));

  async function read(name: PermissionName): Promise<void> {
    const status = await permissions.status(name);
    if (store.getState()[name] !== status) store.setState({ [name]: status });
  }

  async function refresh(): Promise<void> {
    await Promise.all(NAMES.map((name) => read(name).catch(log.failure(`reading ${name}`))));
  }

  // The user may have been in Settings.
  foreground.subscribe((active) => {
    if (active) void refresh();
  });

  return {
    store,
    refresh,
    async ask(name) {
      const blocked = store.getState()[name] === 'blocked';
      const asking = blocked ? permissions.openSettings(name) : permissions.request(name);
      await asking.catch(log.failure(`asking for ${name}`));
      await refresh();
    },
  };
}
