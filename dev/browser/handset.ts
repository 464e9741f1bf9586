import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { AddressBookEntry } from '@/platform/address-book';
import type { PermissionStatuses } from '@/services/permissions/permission-service';

/** `?phone=<name>` opens another handset, with storage of its own, in the same browser. */
export const handsetName = new URLSearchParams(location.search).get('phone') ?? 'main';

/** What belongs to the handset and not to the app, and so survives a wipe. */
export interface HandsetSettings {
  permissions: PermissionStatuses;
  contacts: AddressBookEntry[];
}

export const handsetSettings = createStore<HandsetSettings>()(
  persist(
    (): HandsetSettings => ({
      // A browser has no lock screen to ask about.
      permissions: { fullScreen: 'granted' },
      contacts: [
        { name: 'Oleg Warehouse', numbers: ['+7 (495) 555-01-17'] },
        { name: 'Nina Courier', numbers: ['8 916 555-01-42'] },
      ],
    }),
    { name: `handset:${handsetName}` },
  ),
);
