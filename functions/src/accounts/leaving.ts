import type { Admin } from '@schemas/company';
import { collection, one } from '../core/documents';
import type { Server } from '../core/server';
import { inCompany, requireInCompany } from './accounts';
import { audit } from './audit';
import { changeAccounts } from './follow-ups';
import { holdValues } from './held-values';
import { nextSecond, untilValid } from './lock-out';
import { handOverTeam } from './teams';

interface Subject {
  userId: string;
}

interface Departure extends Subject {
  successorId: string | null;
}

export async function deactivateEmployee(
  server: Server,
  admin: Admin,
  { userId, successorId }: Departure,
): Promise<void> {
  await changeAccounts(server, admin, async (scope) => {
    const { db, tx } = scope;
    const user = await requireInCompany(scope, 'users', userId);
    if (!user.active) return [];
    const moved = await handOverTeam(scope, user, successorId);
    tx.update(collection(db, 'users').doc(userId), { active: false, validSince: nextSecond() });
    audit(db, tx, admin, 'employee.deactivated', { subjectId: userId });
    return [userId, ...moved];
  });
}

export async function reactivateEmployee(
  server: Server,
  admin: Admin,
  { userId }: Subject,
): Promise<void> {
  // Set again, since Auth may have let someone sign in before it learned of the deactivation.
  const validSince = nextSecond();
  await changeAccounts(server, admin, async (scope) => {
    const { db, tx } = scope;
    if ((await requireInCompany(scope, 'users', userId)).active) return [];
    tx.update(collection(db, 'users').doc(userId), { active: true, validSince });
    audit(db, tx, admin, 'employee.reactivated', { subjectId: userId });
    return [userId];
  });
  await untilValid(validSince);
}

/** The account goes in one write. Its absence then tells the follow-up to erase the rest. */
export function eraseEmployee(
  server: Server,
  admin: Admin,
  { userId, successorId }: Departure,
): Promise<{ finished: boolean }> {
  return changeAccounts(server, admin, async (scope) => {
    const { db, tx } = scope;
    const user = await requireInCompany(scope, 'users', userId);
    const secret = one(await tx.get(collection(db, 'sipAccounts').doc(userId)));
    const moved = await handOverTeam(scope, user, successorId);
    holdValues(db, tx, user, {}, { ...user, sipUser: secret?.username });
    for (const name of ['users', 'sipAccounts', 'preferences', 'deletionRequests'] as const) {
      tx.delete(collection(db, name).doc(userId));
    }
    audit(db, tx, admin, 'employee.erased', { subjectId: userId });
    return [userId, ...moved];
  });
}

export function declineDeletion({ db }: Server, admin: Admin, { userId }: Subject): Promise<void> {
  return inCompany(db, admin, async (scope) => {
    const { deletionRequestedAt } = await requireInCompany(scope, 'users', userId);
    const request = await scope.tx.get(collection(db, 'deletionRequests').doc(userId));
    if (!request.exists && deletionRequestedAt === null) return;
    scope.tx.delete(request.ref);
    scope.tx.update(collection(db, 'users').doc(userId), { deletionRequestedAt: null });
    audit(db, scope.tx, admin, 'employee.deletionDeclined', { subjectId: userId });
  });
}
