import type { User } from '@schemas/user';
import type { KeyValueStorage } from '@/platform/storage';
import { decode, encode } from '../storage/format';
import { storeMakingRoom } from '../storage/saved-data';

export const OWNER_KEY = 'offhook/owner';

/** Whose data the phone holds. */
export type Owner =
  | { state: 'open'; userId: string; user: User }
  /** The session has ended, and their unsent items wait for a new sign-in. */
  | { state: 'locked'; userId: string }
  /** A wipe has begun. If it fails or the app dies halfway, the next start finishes it. */
  | { state: 'wiping'; userId: null };

export async function readOwner(storage: KeyValueStorage): Promise<Owner | null> {
  return decode<Owner>(await storage.getItem(OWNER_KEY));
}

export function saveOwner(storage: KeyValueStorage, owner: Owner): Promise<void> {
  return storeMakingRoom(storage, OWNER_KEY, encode(owner));
}
