import type { accountActions } from '@schemas/actions/accounts';
import type { ParsedInputOf } from '@schemas/actions/action';
import { MAX_EMPLOYEES, type Admin } from '@schemas/company';
import { FORMAT_VERSION as v } from '@schemas/document';
import { canSupervise, type EmployeeDetails } from '@schemas/employee';
import { loginAt, type Credentials } from '@schemas/login';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import { sha256 } from '../core/secrets';
import {
  findInCompany,
  requireLogin,
  requireOpenCompany,
  type Directory,
  type Scope,
} from './accounts';
import { audit, auditLog } from './audit';
import { enrol, LOGIN_IN_USE, requireEnrolled, type Outcome } from './enrol';
import { holdersOf, holdValues, takenAmong } from './held-values';
import { replacePassword } from './passwords';

interface Draft extends EmployeeDetails {
  /** A login: of an employee, or of an earlier draft. */
  supervisor: string | null;
  /** For an imported row, the id of its audit entry, by which a repeated batch finds it. */
  receipt?: string;
}

function store(
  { db, tx, companyId }: Scope,
  id: string,
  draft: Draft,
  supervisorId: string | null,
): void {
  const { login, displayName, role, extension, sipUser: username, sipPassword: password } = draft;
  tx.create(collection(db, 'users').doc(id), {
    v,
    companyId,
    login,
    displayName,
    role,
    extension,
    supervisorId,
    active: true,
    suspended: false,
    validSince: 0,
    lineRevision: 1,
    deletionRequestedAt: null,
  });
  holdValues(db, tx, { id, companyId }, draft);
  if (username && password) {
    tx.create(collection(db, 'sipAccounts').doc(id), { v, companyId, username, password });
  }
}

/** The ids, by login, of the active supervisors whom the drafts name. */
async function namedSupervisors(scope: Scope, drafts: Draft[]): Promise<Map<string, string>> {
  const logins = new Set(drafts.flatMap(({ supervisor }) => supervisor ?? []));
  const holders = await holdersOf(
    scope,
    [...logins].map((login) => ({ login })),
  );
  const users = await Promise.all(holders.map(({ id }) => findInCompany(scope, 'users', id)));
  return new Map(
    users.flatMap((user) => (user && canSupervise(user) ? [[user.login, user.id]] : [])),
  );
}

function createEmployees(directory: Directory, admin: Admin, drafts: Draft[]): Promise<Outcome[]> {
  const logins = drafts.map(({ login }) => login);

  return enrol(directory, admin.companyId, logins, async (scope, signIns) => {
    const { db, tx, companyId } = scope;
    // In turn: beside an aborted read, another can fail with an error that is not retried.
    await requireOpenCompany(scope);
    const staff = await tx.get(collection(db, 'users').where('companyId', '==', companyId).count());
    const taken = await takenAmong(scope, drafts);
    const supervisors = await namedSupervisors(scope, drafts);
    let room = MAX_EMPLOYEES - staff.data().count;

    return drafts.map((draft, index): Outcome => {
      const signIn = signIns[index];
      if (!signIn) return LOGIN_IN_USE;
      const clash = taken.clash(draft);
      if (clash) return clash;
      const supervisorId = draft.supervisor && supervisors.get(draft.supervisor);
      if (supervisorId === undefined) return { reason: 'not-a-supervisor', field: 'supervisorId' };
      if (room-- <= 0) return { reason: 'company-full' };

      store(scope, signIn.id, draft, supervisorId);
      const event = draft.receipt ? 'employee.imported' : 'employee.created';
      audit(db, tx, admin, event, { id: draft.receipt, subjectId: signIn.id });
      taken.add(draft);
      if (draft.role === 'supervisor') supervisors.set(draft.login, signIn.id);
      return signIn;
    });
  });
}

export async function createEmployee(
  directory: Directory,
  admin: Admin,
  { supervisorId, ...details }: ParsedInputOf<(typeof accountActions)['employee.create']>,
): Promise<Credentials> {
  const login = requireLogin(admin.companyId, details.login);
  const users = collection(directory.db, 'users');
  const supervisor = supervisorId && one(await users.doc(supervisorId).get())?.login;
  if (supervisor === undefined) throw refuse('not-a-supervisor', 'supervisorId');
  return requireEnrolled(
    await createEmployees(directory, admin, [{ ...details, login, supervisor }]),
  );
}

export async function importEmployees(
  directory: Directory,
  admin: Admin,
  { importId, rows }: ParsedInputOf<(typeof accountActions)['employee.import']>,
): Promise<Outcome[]> {
  const drafts = rows.map(({ row, supervisor, ...details }) => ({
    ...details,
    login: requireLogin(admin.companyId, details.login),
    supervisor: supervisor && (loginAt(admin.companyId, supervisor) ?? supervisor),
    receipt: sha256(`${admin.id} ${importId} ${row}`),
  }));
  const outcomes = await createEmployees(directory, admin, drafts);

  // If this very import made the account, its first answer was lost and nobody has the password.
  return Promise.all(
    drafts.map(async ({ login, receipt }, index) => {
      const outcome = outcomes[index]!;
      if (!('reason' in outcome)) return outcome;
      const id = one(await auditLog(directory.db).doc(receipt).get())?.subjectId;
      const made = id ? one(await collection(directory.db, 'users').doc(id).get()) : null;
      return made?.login === login ? replacePassword(directory, admin, 'users', made.id) : outcome;
    }),
  );
}
