import type { CallRecord } from '@schemas/call-record';
import type { ClientConversation } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { watchConversation } from '@/api-client/conversations';
import { watchCustomerCalls } from '@/api-client/call-records';
import { watchCustomer, watchCustomerOf } from '@/api-client/customers';
import { openLiveList, type LiveList, type LiveListOptions } from '../live/live-list';
import { asList } from '../live/sources';
import type { Account } from '../session/account';
import { createRecentCopies } from './recent-copies';

const CALLS_PAGE = 20;

/** A customer's own id, or that of one of their conversations. */
export interface CustomerKey {
  by: 'customer' | 'conversation';
  id: string;
}

/** Live views of one customer. The latest customers open without a network. */
export interface CustomerHistory {
  card(key: CustomerKey): LiveList<Customer>;
  /** With null it stays empty, for a conversation that the user may not read. */
  conversation(id: string | null): LiveList<ClientConversation>;
  calls(customerId: string): LiveList<CallRecord>;
  /** Counts another saved copy among the recent ones. */
  noteCopy(cacheName: string): void;
}

export function createCustomerHistory(account: Account): CustomerHistory {
  const { backend, companyId, saved, log } = account;
  const touch = createRecentCopies(saved.cache);
  const noteCopy = (name: string): void => void touch(name).catch(log.failure('trimming copies'));

  function open<Item>(
    cacheName: string,
    pageSize: number,
    watch: LiveListOptions<Item>['watch'],
  ): LiveList<Item> {
    noteCopy(cacheName);
    return openLiveList(account, { cacheName, pageSize, watch });
  }

  return {
    noteCopy,
    card: ({ by, id }) =>
      open<Customer>(`card/${by}/${id}`, 1, (_, observer) =>
        by === 'customer'
          ? watchCustomer(backend, id, asList(observer))
          : watchCustomerOf(backend, companyId, id, observer),
      ),
    conversation: (id) =>
      id === null
        ? openLiveList(account, { pageSize: 1, watch: () => () => undefined })
        : open<ClientConversation>(`conversation/${id}`, 1, (_, observer) =>
            watchConversation(backend, id, asList(observer)),
          ),
    calls: (id) =>
      open<CallRecord>(`customer-calls/${id}`, CALLS_PAGE, (count, observer) =>
        watchCustomerCalls(backend, { companyId, id }, count, observer),
      ),
  };
}
