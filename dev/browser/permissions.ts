import type { PermissionName, Permissions } from '@/platform/permissions';
import { handsetSettings } from './handset';
import { hasMicrophone } from './sound/has-microphone';

/** The microphone is really asked for. The rest are granted when asked. */
async function ask(name: PermissionName): Promise<void> {
  const granted = name !== 'microphone' || (await hasMicrophone());
  handsetSettings.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: granted ? 'granted' : 'blocked' },
  }));
}

export const browserPermissions: Permissions = {
  status: (name) => Promise.resolve(handsetSettings.getState().permissions[name] ?? 'askable'),
  request: ask,
  openSettings: ask,
  hasAutostartPage: () => Promise.resolve(false),
  openAutostartPage: () => Promise.resolve(),
};
