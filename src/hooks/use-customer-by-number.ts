import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Customer } from '@schemas/customer';
import { matchKey } from '@schemas/phone-number';
import { fetchCustomerByPhoneKey } from '@/api-client/customers';
import { useOnline, useWorkspace } from './use-services';

const QUERY = 'customer-by-number';

/** How long a colleague's edit may take to show on a row that is drawn again. */
const FRESH_MS = 5 * 60_000;

/** The customer whose card lists a number. All rows with one number share one read. */
export function useCustomerByNumber(number: string): Customer | null {
  const { backend, companyId } = useWorkspace().account;
  const key = matchKey(number);
  const { data } = useQuery({
    queryKey: [QUERY, key],
    queryFn: key ? () => fetchCustomerByPhoneKey(backend, companyId, key) : skipToken,
    enabled: useOnline(),
    staleTime: FRESH_MS,
  });
  return data ?? null;
}

/** Returns what to call after a card has changed. */
export function useRefreshCustomerNumbers(): () => void {
  const queries = useQueryClient();
  return () => void queries.invalidateQueries({ queryKey: [QUERY] });
}
