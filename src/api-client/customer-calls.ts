import { limit, orderBy, query, where } from 'firebase/firestore';
import type { CallRecord } from '@schemas/call-record';
import type { Backend } from './backend';
import { collectionOf, watchAll, type Observer } from './documents';

/** Every employee's calls with a customer, newest first. */
export function watchCustomerCalls(
  backend: Backend,
  customer: { companyId: string; id: string },
  count: number,
  observer: Observer<CallRecord[]>,
): () => void {
  const linked = [
    where('companyId', '==', customer.companyId),
    where('customerId', '==', customer.id),
  ];
  const records = collectionOf(backend, 'callRecords');
  return watchAll(query(records, ...linked, orderBy('startedAt', 'desc'), limit(count)), observer);
}
