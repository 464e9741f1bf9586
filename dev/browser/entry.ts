import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createApp } from '@/create-app';
import type { Platform } from '@/platform';
import { phoneLanguage } from '@/platform/phone/language';
import { browserChatParts } from '../chat/browser-parts';
import { connectEmulators } from '../emulator-backend';
import { localPushGateway } from '../push/push-gateway';
import { portsFrom, urlOf } from '../stack/addresses';
import { createAppProcess } from './app-process';
import { BrowserDatePicker } from './date-picker';
import { browserForeground } from './foreground';
import { handsetName, handsetSettings } from './handset';
import { browserNetwork, wireUpAirplaneMode } from './network';
import { browserPermissions } from './permissions';
import { serveFramingPage } from './remote-control';
import { followSignInLink } from './sign-in-link';
import { browserSecrets, browserStorage } from './storage';
import { audioSystem, callSystem, sipEngine } from './telephony';

wireUpAirplaneMode();

const ports = portsFrom(Number(location.port), 'app');
const backend = connectEmulators(ports, browserLocalPersistence, handsetName);
const app = createAppProcess(() => createApp(platform));

const platform: Platform = {
  ...browserChatParts(),
  backend,
  systemLanguage: phoneLanguage(),
  storage: browserStorage,
  secrets: browserSecrets,
  network: browserNetwork,
  foreground: browserForeground,
  permissions: browserPermissions,
  addressBook: { readAll: () => Promise.resolve(handsetSettings.getState().contacts) },
  sipEngine,
  systemCalls: callSystem.systemCalls,
  audioDevices: audioSystem.audioDevices,
  push: localPushGateway(ports, browserStorage, () => app.wake()),
  notify: async (title, body) => void new Notification(title, { body }),
  shareText: (text) => navigator.clipboard.writeText(text),
  DatePicker: BrowserDatePicker,
};

void followSignInLink(platform).then(() => {
  app.boot();
  serveFramingPage(urlOf(ports.world));
});
registerRootComponent(app.Screen);
