import * as Contacts from 'expo-contacts';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { telephony } from '../../../modules/telephony';
import type { PermissionAnswer } from '../../../modules/telephony/types';
import type { PermissionName, Permissions } from '../permissions';

interface Question {
  getPermissionsAsync(): Promise<PermissionAnswer>;
  requestPermissionsAsync(): Promise<unknown>;
}

/** These have a page of their own in Settings. The rest are on the app's page. */
const OWN_PAGE: PermissionName[] = ['notifications', 'background', 'fullScreen'];

function questionFor(name: PermissionName): Question {
  if (name === 'contacts') return Contacts;
  if (name === 'notifications') return Notifications;
  return {
    getPermissionsAsync: () => telephony.getPermission(name),
    requestPermissionsAsync: () => telephony.requestPermission(name),
  };
}

export const phonePermissions: Permissions = {
  async status(name) {
    const { granted, canAskAgain } = await questionFor(name).getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },
  async request(name) {
    await questionFor(name).requestPermissionsAsync();
  },
  openSettings: (name) =>
    OWN_PAGE.includes(name) ? telephony.openSettings(name) : Linking.openSettings(),
  hasAutostartPage: () => telephony.hasAutostartPage(),
  openAutostartPage: () => telephony.openAutostartPage(),
};
