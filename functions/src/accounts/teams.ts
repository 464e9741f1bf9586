import { canSupervise, NO_SUCCESSOR } from '@schemas/employee';
import type { User } from '@schemas/user';
import { all, collection } from '../core/documents';
import { refuse } from '../core/refuse';
import { findInCompany, type Scope } from './accounts';

/** The ids of an active supervisor and of everyone above them. Anyone else is refused at `field`. */
export async function chainFrom(scope: Scope, id: string, field: string): Promise<Set<string>> {
  let user = await findInCompany(scope, 'users', id);
  if (!user || !canSupervise(user)) throw refuse('not-a-supervisor', field);
  const chain = new Set<string>();
  while (user && !chain.has(user.id)) {
    chain.add(user.id);
    user = user.supervisorId ? await findInCompany(scope, 'users', user.supervisorId) : null;
  }
  return chain;
}

/**
 * Gives a departing supervisor's team to the successor, and returns who has moved.
 * It writes, so it comes after the transaction's other reads.
 */
export async function handOverTeam(
  scope: Scope,
  leaver: User,
  successorId: string | null,
): Promise<string[]> {
  if (leaver.role !== 'supervisor') return [];
  const users = collection(scope.db, 'users');
  const staff = users.where('companyId', '==', scope.companyId);
  const team = all(await scope.tx.get(staff.where('supervisorId', '==', leaver.id)));
  if (team.length === 0) return [];
  if (!successorId || successorId === leaver.id) throw refuse('team-unassigned', 'successorId');

  const heir = successorId === NO_SUCCESSOR ? null : successorId;
  const aboveHeir = heir ? await chainFrom(scope, heir, 'successorId') : new Set();
  for (const { id } of team) {
    // A successor from inside the team moves up instead, or they would supervise themselves.
    const supervisorId = aboveHeir.has(id) ? leaver.supervisorId : heir;
    scope.tx.update(users.doc(id), { supervisorId });
  }
  return team.map(({ id }) => id);
}
