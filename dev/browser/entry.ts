import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createApp } from '@/create-app';
import type { Platform } from '@/platform';
import { phoneForeground } from '@/platform/phone/foreground';
import { phoneLanguage } from '@/platform/phone/language';
import { browserChatParts } from '../chat/browser-parts';
import { connectEmulators } from '../emulator-backend';
import { portsFrom } from '../stack/addresses';
import { BrowserDatePicker } from './date-picker';
import { handsetName, handsetSettings } from './handset';
import { browserNetwork } from './network';
import { browserPermissions } from './permissions';
import { browserSecrets, browserStorage } from './storage';

const ports = portsFrom(Number(location.port), 'app');
const backend = connectEmulators(ports, browserLocalPersistence, handsetName);
const idle = new Proxy({}, { get: () => () => Promise.resolve({ journal: [] }) });

const { App } = createApp({
  ...browserChatParts(ports, backend),
  backend,
  systemLanguage: phoneLanguage(),
  storage: browserStorage,
  secrets: browserSecrets,
  network: browserNetwork,
  foreground: phoneForeground,
  permissions: browserPermissions,
  addressBook: { readAll: () => Promise.resolve(handsetSettings.getState().contacts) },
  sipEngine: idle as Platform['sipEngine'],
  systemCalls: idle as Platform['systemCalls'],
  audioDevices: idle as Platform['audioDevices'],
  push: null,
  shareText: (text) => navigator.clipboard.writeText(text),
  DatePicker: BrowserDatePicker,
});

registerRootComponent(App);
