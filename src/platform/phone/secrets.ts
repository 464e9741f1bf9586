import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../storage';

// By default a locked iPhone could not read the SIP password when a call wakes it.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
