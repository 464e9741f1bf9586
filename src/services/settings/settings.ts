import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@schemas/device';
import type { KeyValueStorage } from '@/platform/storage';
import { decode, encode } from '../storage/format';
import { storeMakingRoom } from '../storage/saved-data';

const KEY = 'offhook/settings';

export interface SettingsState {
  theme: 'system' | 'light' | 'dark';
  language: Language;
  /** The permission steps have been shown once. */
  setupDone: boolean;
}

export interface Settings {
  store: StoreApi<SettingsState>;
  load(): Promise<void>;
  change(changes: Partial<SettingsState>): Promise<void>;
}

export function createSettings(storage: KeyValueStorage, language: Language): Settings {
  const store = createStore<SettingsState>(() => ({ theme: 'system', language, setupDone: false }));
  return {
    store,
    async load() {
      store.setState(decode<SettingsState>(await storage.getItem(KEY)) ?? {});
    },
    change(changes) {
      store.setState(changes);
      return storeMakingRoom(storage, KEY, encode(store.getState()));
    },
  };
}
