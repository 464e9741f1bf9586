import type { StoreApi } from 'zustand/vanilla';
import { conversationSets, countConversations } from '@/api-client/conversations';
import type { Chat } from '../chat';
import type { Account } from '../session/account';
import { followCount } from './badge';
import { createCustomerHistory, type CustomerHistory } from './customer-history';
import { followLists, type FollowedLists } from './followed-lists';
import { raiseInboxNotices } from './listener-notices';

/** A badge reads "99+" from here on. */
const MOST_COUNTED = 100;

export interface Inbox extends FollowedLists {
  history: CustomerHistory;
  queueLength: StoreApi<number>;
  /** How many of the user's own conversations have unread messages. */
  unreadCount: StoreApi<number>;
}

export function startInbox(account: Account, chat: Pick<Chat, 'notices'>): Inbox {
  const lists = followLists(account);
  raiseInboxNotices(account, chat.notices, lists);
  const counter = (set: 'queue' | 'mineUnread') => (): Promise<number> =>
    countConversations(conversationSets[set](account), MOST_COUNTED);

  return {
    ...lists,
    history: createCustomerHistory(account),
    queueLength: followCount(account, lists.queue, () => true, counter('queue')),
    unreadCount: followCount(
      account,
      lists.mine,
      ({ unread }) => unread > 0,
      counter('mineUnread'),
    ),
  };
}
