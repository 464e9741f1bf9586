import { CHANNELS, STATUSES, type ClientConversation } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import {
  conversationSets,
  watchConversations,
  type ConversationFilter,
} from '@/api-client/conversations';
import { watchCustomersByToken } from '@/api-client/customers';
import { openLiveList, type LiveList } from '../live/live-list';
import { watchTogether } from '../live/sources';
import type { Account } from '../session/account';

const PAGE = 25;

export function openConversations(
  account: Account,
  filter: ConversationFilter,
): LiveList<ClientConversation> {
  const set = conversationSets.filtered(account, filter);
  const chosen: string[] = [...filter.channels, ...filter.statuses];
  const inFixedOrder = [...CHANNELS, ...STATUSES].filter((each) => chosen.includes(each));
  return openLiveList(account, {
    cacheName: `conversations/${inFixedOrder.join()}`,
    pageSize: PAGE,
    watch: (count, observer) => watchConversations(set, count, observer),
  });
}

/** The private conversations that a supervisor can see: those who wait, then the answered. */
export function openTeamConversations(account: Account): LiveList<ClientConversation> {
  const sets = [conversationSets.teamWaiting(account), conversationSets.teamAnswered(account)];
  return openLiveList<ClientConversation>(account, {
    cacheName: 'team-conversations',
    pageSize: PAGE,
    watch: (count, observer) =>
      watchTogether<ClientConversation>(
        sets.map((set) => (each) => watchConversations(set, count, each)),
        {
          ...observer,
          // The two listeners hear of an answer one after the other.
          next: (rows) => {
            const distinct = new Map(rows.map((row) => [row.id, row]));
            observer.next([...distinct.values()].slice(0, count));
          },
        },
      ),
  });
}

export function openCustomerSearch(account: Account, tokens: string[]): LiveList<Customer> {
  return openLiveList(account, {
    pageSize: PAGE,
    watch: (count, observer) =>
      watchCustomersByToken(account.backend, account.companyId, tokens, count, observer),
  });
}
