import type { ClientConversation, TransferEvent } from '@schemas/conversation';
import type { Preferences } from '@schemas/device';
import { conversationSets, watchConversations, watchTakeOvers } from '@/api-client/conversations';
import { watchPreferences } from '@/api-client/preferences';
import { openLiveList, type LiveList, type LiveListOptions } from '../live/live-list';
import { asList } from '../live/sources';
import type { Account } from '../session/account';
import { FOLLOWED } from './news';

/** What the phone follows for as long as the user is signed in. */
export interface FollowedLists {
  queue: LiveList<ClientConversation>;
  mine: LiveList<ClientConversation>;
  takeOvers: LiveList<TransferEvent>;
  /** Holds the user's one document, or none while they have chosen nothing. */
  preferences: LiveList<Preferences>;
}

export function followLists(account: Account): FollowedLists {
  function follow<Item>(name: string, watch: LiveListOptions<Item>['watch']): LiveList<Item> {
    const list = openLiveList(account, { cacheName: `inbox/${name}`, pageSize: FOLLOWED, watch });
    account.onClose(list.stop);
    return list;
  }
  const conversations = (set: 'queue' | 'mine'): LiveList<ClientConversation> =>
    follow(set, (count, observer) =>
      watchConversations(conversationSets[set](account), count, observer),
    );

  return {
    queue: conversations('queue'),
    mine: conversations('mine'),
    takeOvers: follow('take-overs', (count, observer) => watchTakeOvers(account, count, observer)),
    preferences: follow('preferences', (_, observer) =>
      watchPreferences(account.backend, account.userId, asList(observer)),
    ),
  };
}
