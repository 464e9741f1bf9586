import { useCallback } from 'react';
import type { Customer } from '@schemas/customer';
import { customerQueryTokens, matchesCustomer } from '@schemas/customer-search';
import { openCustomerSearch } from '@/services/inbox/lists';
import { useLiveList, type ListView } from './use-live-list';
import { useWorkspace } from './use-services';
import { useSiftedList } from './use-sifted-list';

/** Whether a query has anything to search by. */
export function isSearchable(query: string): boolean {
  return customerQueryTokens(query).length > 0;
}

export function useCustomerSearch(query: string): ListView<Customer> {
  const { account } = useWorkspace();
  // Typing that leaves the tokens as they are only sifts what is already here.
  const tokens = customerQueryTokens(query).join();
  const open = useCallback(() => openCustomerSearch(account, tokens.split(',')), [account, tokens]);
  return useSiftedList(useLiveList(open), (customer) => matchesCustomer(customer, query));
}
