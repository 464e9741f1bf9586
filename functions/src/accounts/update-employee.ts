import type { accountActions } from '@schemas/actions/accounts';
import type { ParsedInputOf } from '@schemas/actions/action';
import type { Admin } from '@schemas/company';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import type { Server } from '../core/server';
import { requireInCompany, requireLogin, type Scope } from './accounts';
import { audit, changedFields } from './audit';
import { changeAccounts } from './follow-ups';
import { holdValues, takenAmong } from './held-values';
import { nextSecond, untilValid } from './lock-out';
import { reservations } from './sign-ins';
import { chainFrom, handOverTeam } from './teams';

type Update = ParsedInputOf<(typeof accountActions)['employee.update']>;

async function checkSupervisor(
  scope: Scope,
  user: User,
  { supervisorId, role }: Update,
): Promise<void> {
  if (!supervisorId || supervisorId === user.supervisorId) return;
  if (supervisorId === user.id) throw refuse('supervisor-loop', 'supervisorId');
  const above = await chainFrom(scope, supervisorId, 'supervisorId');
  // Someone who becomes an agent hands their team over, and may then report to one of it.
  if (role === 'supervisor' && above.has(user.id)) throw refuse('supervisor-loop', 'supervisorId');
}

export async function updateEmployee(server: Server, admin: Admin, update: Update): Promise<void> {
  const { userId, displayName, role, extension, supervisorId, sipUser } = update;
  const login = requireLogin(admin.companyId, update.login);
  const profile = { displayName, login, role, extension, supervisorId };
  let validSince = 0;

  await changeAccounts(server, admin, async (scope) => {
    const { db, tx, companyId } = scope;
    const user = await requireInCompany(scope, 'users', userId);
    const secretRef = collection(db, 'sipAccounts').doc(userId);
    const secret = one(await tx.get(secretRef));
    const sipPassword = sipUser && (update.sipPassword ?? secret?.password);
    if (sipPassword === undefined) throw refuse('required', 'sipPassword');

    const oldLine = { sipUser: secret?.username ?? null, sipPassword: secret?.password ?? null };
    const lineChanges = changedFields(oldLine, { sipUser, sipPassword });
    const fields = [...changedFields(user, profile), ...lineChanges];
    if (fields.length === 0) return [];

    const wanted = { login, extension, sipUser };
    const clash = (await takenAmong(scope, [wanted], userId)).clash(wanted);
    if (clash) throw refuse(clash.reason, clash.field);
    await checkSupervisor(scope, user, update);
    const moved = role === 'agent' ? await handOverTeam(scope, user, update.successorId) : [];

    // Auth ends sessions within the hour of a new address. At once is kinder than at random.
    validSince = login === user.login ? user.validSince : nextSecond();
    const lineRevision = user.lineRevision + (lineChanges.length > 0 ? 1 : 0);
    tx.update(collection(db, 'users').doc(userId), { ...profile, validSince, lineRevision });
    holdValues(db, tx, user, wanted, { ...user, ...oldLine });
    tx.delete(reservations(db).doc(login));
    if (sipUser && sipPassword) {
      tx.set(secretRef, { v, companyId, username: sipUser, password: sipPassword });
    } else {
      tx.delete(secretRef);
    }
    audit(db, tx, admin, 'employee.changed', { subjectId: userId, fields });
    return [userId, ...moved];
  });
  await untilValid(validSince);
}
