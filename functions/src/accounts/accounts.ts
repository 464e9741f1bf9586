import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Collections } from '@schemas/collections';
import type { Admin } from '@schemas/company';
import { loginAt } from '@schemas/login';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import type { Server } from '../core/server';

/** All that sign-ins need, so that the operator's command can use them too. */
export type Directory = Pick<Server, 'db' | 'auth'>;

export type AccountKind = 'users' | 'admins';

/** One company's documents as a transaction sees them. */
export interface Scope {
  db: Firestore;
  tx: Transaction;
  companyId: string;
}

export function inCompany<Result>(
  db: Firestore,
  { companyId }: Pick<Scope, 'companyId'>,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction((tx) => work({ db, tx, companyId }), { maxAttempts: 10 });
}

/** Another company's account looks like one that does not exist. */
export async function findInCompany<Kind extends AccountKind>(
  { db, tx, companyId }: Scope,
  kind: Kind,
  id: string,
): Promise<Collections[Kind] | null> {
  const account = one<Collections[Kind]>(await tx.get(collection(db, kind).doc(id)));
  return account?.companyId === companyId ? account : null;
}

export async function requireInCompany<Kind extends AccountKind>(
  scope: Scope,
  kind: Kind,
  id: string,
): Promise<Collections[Kind]> {
  const account = await findInCompany(scope, kind, id);
  if (!account) throw refuse('not-found');
  return account;
}

/** An account made while the company is being suspended would escape the suspension. */
export async function requireOpenCompany({ db, tx, companyId }: Scope): Promise<void> {
  const company = one(await tx.get(collection(db, 'companies').doc(companyId)));
  if (!company || company.suspended) throw refuse('disabled');
}

export async function findAccount(db: Firestore, id: string): Promise<User | Admin | null> {
  const user = one(await collection(db, 'users').doc(id).get());
  return user ?? one(await collection(db, 'admins').doc(id).get());
}

export function requireLogin(companyId: string, typed: string): string {
  const login = loginAt(companyId, typed);
  if (!login) throw refuse('login-company', 'login');
  return login;
}
