import { MAX_ADMINS, type Admin } from '@schemas/company';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Credentials } from '@schemas/login';
import type { SignedInAdmin } from '../core/callers';
import { collection } from '../core/documents';
import { refuse } from '../core/refuse';
import type { Server } from '../core/server';
import {
  requireInCompany,
  requireLogin,
  requireOpenCompany,
  type Directory,
  type Scope,
} from './accounts';
import { audit, type Actor } from './audit';
import { enrol, LOGIN_IN_USE, requireEnrolled } from './enrol';
import { changeAccounts } from './follow-ups';
import { holdValues, takenAmong } from './held-values';
import { replacePassword } from './passwords';

/** The dashboard signs in with the current password just before it asks. */
const FRESH_SIGN_IN_MS = 60_000;

export type NewAdmin = Pick<Admin, 'login' | 'displayName'>;

async function countAdmins({ db, tx, companyId }: Scope): Promise<number> {
  return (await tx.get(collection(db, 'admins').where('companyId', '==', companyId))).size;
}

/** `prepare` is the last reader in the transaction that stores the administrator. */
export async function enrolAdmin(
  directory: Directory,
  actor: Actor,
  { displayName, login: typed }: NewAdmin,
  prepare: (scope: Scope) => Promise<void>,
): Promise<Credentials> {
  const login = requireLogin(actor.companyId, typed);
  const outcomes = await enrol(directory, actor.companyId, [login], async (scope, [signIn]) => {
    const { db, tx, companyId } = scope;
    const taken = await takenAmong(scope, [{ login }]);
    await prepare(scope);
    if (!signIn || taken.clash({ login })) throw refuse(LOGIN_IN_USE.reason, LOGIN_IN_USE.field);

    const admin = { companyId, login, displayName, active: true, suspended: false, validSince: 0 };
    tx.create(collection(db, 'admins').doc(signIn.id), { v, ...admin });
    holdValues(db, tx, { id: signIn.id, companyId }, { login });
    audit(db, tx, actor, 'admin.created', { subjectId: signIn.id });
    return [signIn];
  });
  return requireEnrolled(outcomes);
}

export function createAdmin(
  directory: Directory,
  admin: Admin,
  details: NewAdmin,
): Promise<Credentials> {
  return enrolAdmin(directory, admin, details, async (scope) => {
    await requireOpenCompany(scope);
    if ((await countAdmins(scope)) >= MAX_ADMINS) throw refuse('admins-full');
  });
}

export async function removeAdmin(
  server: Server,
  admin: Admin,
  { adminId }: { adminId: string },
): Promise<void> {
  await changeAccounts(server, admin, async (scope) => {
    const { db, tx } = scope;
    const leaver = await requireInCompany(scope, 'admins', adminId);
    if ((await countAdmins(scope)) === 1) throw refuse('last-admin');
    tx.delete(collection(db, 'admins').doc(adminId));
    holdValues(db, tx, leaver, {}, leaver);
    audit(db, tx, admin, 'admin.removed', { subjectId: adminId });
    return [adminId];
  });
}

/** An open session is not enough: the caller must have just given the current password. */
export async function changeOwnPassword(
  directory: Directory,
  admin: SignedInAdmin,
  { password }: { password: string },
): Promise<void> {
  if (Date.now() - admin.signedInAt > FRESH_SIGN_IN_MS) throw refuse('current-password-needed');
  await replacePassword(directory, admin, 'admins', admin.id, password);
}

export function resetOthersPassword(
  directory: Directory,
  admin: Admin,
  { adminId }: { adminId: string },
): Promise<Credentials> {
  if (adminId === admin.id) throw refuse('current-password-needed');
  return replacePassword(directory, admin, 'admins', adminId);
}
