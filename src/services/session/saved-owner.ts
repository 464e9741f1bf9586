import type { User } from '@schemas/user';
import type { KeyValueStorage } from '@/platform/storage';
import { decode, encode } from '../storage/format';

export const OWNER_KEY = 'offhook/owner';

/** Whose data the phone holds. With no `user`, their unsent items wait for a new sign-in. */
export interface Owner {
  userId: string;
  user: User | null;
}

export async function readOwner(storage: KeyValueStorage): Promise<Owner | null> {
  return decode<Owner>(await storage.getItem(OWNER_KEY));
}

export function saveOwner(storage: KeyValueStorage, owner: Owner): Promise<void> {
  return storage.setItem(OWNER_KEY, encode(owner));
}
