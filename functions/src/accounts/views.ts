import type { Firestore } from 'firebase-admin/firestore';
import type { AuditView } from '@schemas/audit';
import type { Collections } from '@schemas/collections';
import type { Admin, AdminView, CompanyView } from '@schemas/company';
import type { EmployeeView } from '@schemas/employee';
import { all, collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import { findAccount, type Directory } from './accounts';
import { auditLog } from './audit';

const AUDIT_PAGE = 50;

async function allOf<Name extends keyof Collections>(
  db: Firestore,
  name: Name,
  companyId: string,
): Promise<Collections[Name][]> {
  return all<Collections[Name]>(
    await collection(db, name).where('companyId', '==', companyId).get(),
  );
}

const adminView = ({ id, login, displayName }: Admin): AdminView => ({ id, login, displayName });

export async function viewCompany({ db }: Directory, admin: Admin): Promise<CompanyView> {
  const company = one(await collection(db, 'companies').doc(admin.companyId).get());
  if (!company) throw refuse('not-found');
  const { id, name, pbx, pbxSecretHash } = company;
  return { id, name, pbx, hasPbxSecret: pbxSecretHash !== null, me: adminView(admin) };
}

export async function listAdmins({ db }: Directory, { companyId }: Admin): Promise<AdminView[]> {
  return (await allOf(db, 'admins', companyId)).map(adminView);
}

export async function listEmployees({ db }: Directory, admin: Admin): Promise<EmployeeView[]> {
  const [users, secrets, devices, requests] = await Promise.all([
    allOf(db, 'users', admin.companyId),
    allOf(db, 'sipAccounts', admin.companyId),
    allOf(db, 'devices', admin.companyId),
    allOf(db, 'deletionRequests', admin.companyId),
  ]);
  const requestedAt = new Map(requests.map(({ id, at }) => [id, at]));
  const sipUsers = new Map(secrets.map(({ id, username }) => [id, username]));
  const lines = new Map<string, EmployeeView['line']>();
  for (const { userId, registrationState, lastError, reportedAt } of devices) {
    const later = reportedAt > (lines.get(userId)?.reportedAt ?? 0);
    if (later) lines.set(userId, { registrationState, lastError, reportedAt });
  }
  return users.map(({ companyId, suspended, validSince, lineRevision, ...shown }) => ({
    ...shown,
    deletionRequestedAt: shown.deletionRequestedAt ?? requestedAt.get(shown.id) ?? null,
    sipUser: sipUsers.get(shown.id) ?? null,
    line: lines.get(shown.id) ?? null,
  }));
}

export async function listAudit(
  { db }: Directory,
  { companyId }: Admin,
  { after }: { after: string | null },
): Promise<{ entries: AuditView[]; next: string | null }> {
  let latest = auditLog(db).where('companyId', '==', companyId).orderBy('at', 'desc');
  if (after) {
    const cursor = await auditLog(db).doc(after).get();
    if (one(cursor)?.companyId !== companyId) throw refuse('not-found');
    latest = latest.startAfter(cursor);
  }
  const found = all(await latest.limit(AUDIT_PAGE + 1).get());
  const page = found.slice(0, AUDIT_PAGE);

  const ids = new Set(page.flatMap(({ actorId, subjectId }) => [actorId, subjectId]));
  const people = await Promise.all([...ids].flatMap((id) => (id ? findAccount(db, id) : [])));
  const nameOf = (id: string | null): string | null =>
    people.find((person) => person?.id === id)?.displayName ?? null;
  return {
    entries: page.map((entry) => ({
      ...entry,
      actorName: nameOf(entry.actorId),
      subjectName: nameOf(entry.subjectId),
    })),
    next: found.length > AUDIT_PAGE ? page.at(-1)!.id : null,
  };
}
