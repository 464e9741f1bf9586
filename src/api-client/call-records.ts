import { limit, orderBy, query, where } from 'firebase/firestore';
import { CALL_RESULTS, isMissed, type CallRecord } from '@schemas/call-record';
import type { Backend } from './backend';
import { collectionOf, watchAll, type Observer } from './documents';

const MISSED_RESULTS = CALL_RESULTS.filter((result) => isMissed({ direction: 'in', result }));

/** An employee's own calls, newest first. */
export function watchOwnCalls(
  backend: Backend,
  own: { companyId: string; userId: string; missedOnly: boolean },
  count: number,
  observer: Observer<CallRecord[]>,
): () => void {
  const missed = [where('direction', '==', 'in'), where('result', 'in', MISSED_RESULTS)];
  const calls = query(
    collectionOf(backend, 'callRecords'),
    where('companyId', '==', own.companyId),
    where('userId', '==', own.userId),
    ...(own.missedOnly ? missed : []),
    orderBy('startedAt', 'desc'),
    limit(count),
  );
  return watchAll(calls, observer);
}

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
