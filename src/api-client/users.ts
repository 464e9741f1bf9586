import { doc, limit, query, where } from 'firebase/firestore';
import type { Standing, User } from '@schemas/user';
import { toAuthRefusal } from './auth';
import type { Backend } from './backend';
import { callFunction } from './call-function';
import { collectionOf, fetchOne, watchAll, watchOne, type Observer } from './documents';

export function fetchUser(backend: Backend, userId: string): Promise<User | null> {
  return fetchOne(doc(collectionOf(backend, 'users'), userId));
}

export function watchUser(
  backend: Backend,
  userId: string,
  observer: Observer<User | null>,
): () => void {
  return watchOne(doc(collectionOf(backend, 'users'), userId), observer);
}

export function watchEmployees(
  backend: Backend,
  companyId: string,
  count: number,
  observer: Observer<User[]>,
): () => void {
  const users = collectionOf(backend, 'users');
  return watchAll(query(users, where('companyId', '==', companyId), limit(count)), observer);
}

export async function fetchStanding(
  { auth, functions }: Backend,
  userId: string,
): Promise<Standing> {
  await auth.authStateReady();
  // A refresh that merely failed would send the request unsigned and make it look expired.
  await auth.currentUser?.getIdToken().catch((error: unknown) => {
    if (auth.currentUser) throw toAuthRefusal(error);
  });
  return callFunction(functions, 'standing', { userId });
}
