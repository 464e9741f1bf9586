import 'tsx/cjs';
import { parseProjectEnv } from '@expo/env';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { readFirebaseSettings } from './schemas/firebase-settings';
import { fills, palettes } from './src/constants/colors';

// Stops a build that would ship with no server behind it.
// `expo export` comes here before it has loaded .env.
readFirebaseSettings({ ...parseProjectEnv(__dirname, { silent: true }).env, ...process.env });

const bundleId = process.env.OFFHOOK_BUNDLE_ID ?? 'app.offhook';
const microphonePermission = 'Offhook uses the microphone for your work calls.';

const config: ExpoConfig = {
  name: 'Offhook',
  slug: 'offhook',
  scheme: 'offhook',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ru: './assets/system-text.ru.json' },
  ios: {
    bundleIdentifier: bundleId,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSMicrophoneUsageDescription: microphonePermission,
    },
  },
  android: {
    package: bundleId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: fills.primary,
    },
  },
  plugins: [
    './modules/telephony/app.plugin.js',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-contacts',
      { contactsPermission: 'Offhook shows who is calling. Contacts never leave this phone.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Offhook attaches the photos and videos that you pick to messages.',
        cameraPermission: false,
        microphonePermission,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: fills.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
  ],
};

export default config;
