import type { Chat } from '../chat';
import type { Directory } from '../directory/directory';
import type { Account } from '../session/account';

export type Inbox = object;

export function startInbox(_account: Account, _directory: Directory, _chat: Chat): Inbox {
  return {};
}
