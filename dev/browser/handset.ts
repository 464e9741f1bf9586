import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { AddressBookEntry } from '@/platform/address-book';
import type { Unsubscribe } from '@/platform/subscription';
import type { PermissionStatuses } from '@/services/permissions/permission-service';

/** `?phone=<name>` opens another handset, with storage of its own, in the same browser. */
export const handsetName = new URLSearchParams(location.search).get('phone') ?? 'main';

/** What belongs to the handset and not to the app, and so survives a wipe. */
export interface HandsetSettings {
  permissions: PermissionStatuses;
  contacts: AddressBookEntry[];
  /** `background`: its services run with no screen mounted. `killed`: nothing of it runs. */
  app: 'open' | 'background' | 'killed';
  locked: boolean;
  airplane: boolean;
  /** The ids of the headsets that are plugged in. */
  headsets: string[];
  /** The pitch in hertz that is sent in place of the microphone, if any. */
  tone: number | null;
}

export const handsetSettings = createStore<HandsetSettings>()(
  persist(
    (): HandsetSettings => ({
      // A browser has no lock screen to ask about.
      permissions: { fullScreen: 'granted' },
      contacts: [
        { name: 'Oleg Warehouse', numbers: ['+7 (495) 555-01-17'] },
        { name: 'Nina Courier', numbers: ['8 812 555-01-74'] },
      ],
      app: 'open',
      locked: false,
      airplane: false,
      headsets: [],
      tone: null,
    }),
    { name: `handset:${handsetName}` },
  ),
);

export function onHandsetChange(key: keyof HandsetSettings, listener: () => void): Unsubscribe {
  return handsetSettings.subscribe((now, before) => {
    if (now[key] !== before[key]) listener();
  });
}
