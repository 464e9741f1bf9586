import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { readFirebaseSettings } from '@schemas/firebase-settings';
import { storageForAuth } from './auth-storage';
import { connectBackend, type Backend } from './backend';

declare module 'firebase/auth' {
  // Present in the React Native build, but missing from the published types.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function phonePersistence(storage: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence(storageForAuth(storage));
}

/** The release's backend. Only a project can be named, so every address is Google's, over TLS. */
export function connectPhoneBackend(storage: ReactNativeAsyncStorage): Backend {
  // Expo writes a value into the bundle only where its variable is spelled out.
  const settings = readFirebaseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
  });
  return connectBackend(settings, phonePersistence(storage));
}
