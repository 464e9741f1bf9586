import { createRequire } from 'node:module';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { storageForAuth } from './auth-storage';

// Node would resolve the package to a build that has no phone persistence.
const load = createRequire(import.meta.url);
const manifest = load.resolve('@firebase/auth/package.json');
const sdk = load(path.join(path.dirname(manifest), load(manifest)['react-native']));
const { initializeApp } = load('@firebase/app');

const fail = () => Promise.reject(new Error('unavailable'));
const session = JSON.stringify({
  uid: 'anna',
  emailVerified: false,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh' },
});

afterEach(() => void vi.unstubAllGlobals());

/** Starts Auth with no network. `works` tells whether a method of the storage does now. */
async function restoredUser(name, works) {
  vi.stubGlobal('fetch', fail);
  const storage = Object.fromEntries(
    ['getItem', 'setItem', 'removeItem'].map((method) => [
      method,
      async () => (works(method) ? session : fail()),
    ]),
  );
  const persistence = sdk.getReactNativePersistence(storageForAuth(storage as any));
  const auth = sdk.initializeAuth(initializeApp({ apiKey: 'key' }, name), { persistence });
  await auth.authStateReady();
  return auth.currentUser?.uid;
}

it('keeps the sign-in when the app starts on a full phone', async () => {
  expect(await restoredUser('full', (method) => method !== 'setItem')).toBe('anna');
});

it('keeps the sign-in when the app starts before the first unlock', async () => {
  let unlocked = false;
  setImmediate(() => (unlocked = true));
  expect(await restoredUser('locked', () => unlocked)).toBe('anna');
});
