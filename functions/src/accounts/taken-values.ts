import type { Collections } from '@schemas/collections';
import { TakenValues, type EmployeeDetails } from '@schemas/employee';
import { all, collection } from '../core/documents';
import type { Scope } from './accounts';

/** The company's documents that hold one of the values. The transaction keeps that answer true. */
export async function holdersOf<Name extends 'users' | 'admins' | 'sipAccounts'>(
  { db, tx, companyId }: Scope,
  name: Name,
  field: keyof Collections[Name] & string,
  values: (string | null | undefined)[],
): Promise<Collections[Name][]> {
  const asked = [...new Set(values)].filter(Boolean);
  if (asked.length === 0) return [];
  const own = collection(db, name).where('companyId', '==', companyId);
  return all<Collections[Name]>(await tx.get(own.where(field, 'in', asked)));
}

/** Which of the wanted values others hold. It reads those holders only, whatever the company's size. */
export async function takenAmong(
  scope: Scope,
  wanted: Partial<EmployeeDetails>[],
  exceptId?: string,
): Promise<TakenValues> {
  const logins = wanted.map(({ login }) => login);
  const extensions = wanted.map(({ extension }) => extension);
  const sipUsers = wanted.map(({ sipUser }) => sipUser);
  const [secrets, ...accounts] = await Promise.all([
    holdersOf(scope, 'sipAccounts', 'username', sipUsers),
    holdersOf(scope, 'users', 'login', logins),
    holdersOf(scope, 'admins', 'login', logins),
    holdersOf(scope, 'users', 'extension', extensions),
  ]);
  const lines = secrets.map(({ id, username }) => ({ id, sipUser: username }));
  return new TakenValues([...accounts.flat(), ...lines].filter(({ id }) => id !== exceptId));
}
