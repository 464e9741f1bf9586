import type { KeyValueStorage, Secrets } from '@/platform/storage';
import { handsetName } from './handset';

const DATA = `storage:${handsetName}:`;
const SECRET = `secret:${handsetName}:`;

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(DATA + key),
  setItem: async (key, value) => localStorage.setItem(DATA + key, value),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(DATA + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(DATA))
      .map((key) => key.slice(DATA.length)),
};

export const browserSecrets: Secrets = {
  read: async (key) => localStorage.getItem(SECRET + key),
  write: async (key, value) => localStorage.setItem(SECRET + key, value),
  remove: async (key) => localStorage.removeItem(SECRET + key),
};
