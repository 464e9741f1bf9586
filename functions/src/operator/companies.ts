import { Timestamp } from 'firebase-admin/firestore';
import type { Company } from '@schemas/company';
import { FORMAT_VERSION as v } from '@schemas/document';
import { parseLogin, type Credentials } from '@schemas/login';
import { inCompany, type Directory } from '../accounts/accounts';
import { enrolAdmin, type NewAdmin } from '../accounts/admins';
import { audit, type Actor } from '../accounts/audit';
import { nextSecond, untilValid } from '../accounts/lock-out';
import { replacePassword } from '../accounts/passwords';
import { all, collection, one } from '../core/documents';

const operatorOf = (companyId: string): Actor => ({ id: null, companyId });

/** The company and its first administrator are stored together or not at all. */
export function createCompany(
  directory: Directory,
  { id, name }: Pick<Company, 'id' | 'name'>,
  admin: NewAdmin,
): Promise<Credentials> {
  return enrolAdmin(directory, operatorOf(id), admin, async ({ db, tx }) => {
    const ref = collection(db, 'companies').doc(id);
    if ((await tx.get(ref)).exists) throw new Error(`The company "${id}" already exists.`);
    const createdAt = Timestamp.now();
    tx.create(ref, { v, name, suspended: false, pbx: null, pbxSecretHash: null, createdAt });
    audit(db, tx, operatorOf(id), 'company.created');
  });
}

export async function resetAdminPassword(
  directory: Directory,
  login: string,
): Promise<Credentials> {
  const admins = collection(directory.db, 'admins');
  const [admin] = all(await admins.where('login', '==', parseLogin(login) ?? login).get());
  if (!admin) throw new Error(`No administrator has the login "${login}".`);
  return replacePassword(directory, operatorOf(admin.companyId), 'admins', admin.id);
}

/** Both ways it ends every session, so resuming revives none. Repeatable. */
export async function setSuspended(
  { db }: Directory,
  id: string,
  suspended: boolean,
): Promise<void> {
  const validSince = nextSecond();
  await inCompany(db, operatorOf(id), async ({ tx }) => {
    const ref = collection(db, 'companies').doc(id);
    const company = one(await tx.get(ref));
    if (!company) throw new Error(`There is no company "${id}".`);
    if (company.suspended === suspended) return;
    const [devices = [], ...accounts] = await Promise.all(
      ['devices', 'users', 'admins'].map(
        async (name) => (await tx.get(db.collection(name).where('companyId', '==', id))).docs,
      ),
    );

    tx.update(ref, { suspended });
    for (const account of accounts.flat()) tx.update(account.ref, { suspended, validSince });
    for (const device of devices) tx.delete(device.ref);
    audit(db, tx, operatorOf(id), suspended ? 'company.suspended' : 'company.resumed');
  });
  if (!suspended) await untilValid(validSince);
}
