import { doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import type { Customer } from '@schemas/customer';
import type { Backend } from './backend';
import { collectionOf, fetchAll, fetchOne, watchAll, watchOne, type Observer } from './documents';

function customersOf(backend: Backend, companyId: string): Query {
  return query(collectionOf(backend, 'customers'), where('companyId', '==', companyId));
}

export function fetchCustomer(backend: Backend, id: string): Promise<Customer | null> {
  return fetchOne(doc(collectionOf(backend, 'customers'), id));
}

export function watchCustomer(
  backend: Backend,
  id: string,
  observer: Observer<Customer | null>,
): () => void {
  return watchOne(doc(collectionOf(backend, 'customers'), id), observer);
}

/** Finds the card even of a conversation that the user may not read, and follows it through a merge. */
export function watchCustomerOf(
  backend: Backend,
  companyId: string,
  conversationId: string,
  observer: Observer<Customer[]>,
): () => void {
  const holding = where('conversationIds', 'array-contains', conversationId);
  return watchAll(query(customersOf(backend, companyId), holding, limit(1)), observer);
}

export async function fetchCustomerByPhoneKey(
  backend: Backend,
  companyId: string,
  key: string,
): Promise<Customer | null> {
  const hasNumber = where('phoneKeys', 'array-contains', key);
  const found = await fetchAll<Customer>(
    query(customersOf(backend, companyId), hasNumber, limit(1)),
  );
  return found[0] ?? null;
}

export function watchCustomersByToken(
  backend: Backend,
  companyId: string,
  tokens: string[],
  count: number,
  observer: Observer<Customer[]>,
): () => void {
  const matching = where('searchTokens', 'array-contains-any', tokens);
  const customers = customersOf(backend, companyId);
  return watchAll(query(customers, matching, orderBy('name'), limit(count)), observer);
}
