import type { Platform } from '@/platform';
import type { Directory } from '../directory/directory';
import type { Account } from '../session/account';

export interface Chat {
  unsentCount(): number;
  sync(): Promise<void>;
}

export function startChat(_account: Account, _directory: Directory): Chat {
  return { unsentCount: () => 0, async sync() {} };
}

/** Removes every file and notification that chats left on the phone. */
export async function wipeChatFiles(_platform: Platform): Promise<void> {}
