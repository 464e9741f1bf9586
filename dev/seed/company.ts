import { Timestamp } from 'firebase-admin/firestore';
import type { Admin } from '@schemas/company';
import { FORMAT_VERSION as v } from '@schemas/document';
import { loginToEmail } from '@schemas/login';
import type { User } from '@schemas/user';
import { holdValues } from '../../functions/src/accounts/held-values';
import { collection } from '../../functions/src/core/documents';
import { sha256 } from '../../functions/src/core/secrets';
import { functionsUrl, HOST, type Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';

export const PASSWORD = 'offhook-dev';
const PBX_SECRET = 'dev-pbx-secret';

/** The dev PBX sends every number that is not an extension to this account. */
export const OUTSIDE_LINE = { username: 'outside', password: 'outside-dev' };

export interface Webhook {
  url: string;
  headers: Record<string, string>;
}

export function pbxWebhook(ports: Ports, companyId: string): Webhook {
  return {
    url: `${functionsUrl(ports)}/pbxWebhook?company=${companyId}`,
    headers: { 'X-Offhook-Secret': PBX_SECRET },
  };
}

export interface CompanyPlan {
  id: string;
  name: string;
  domain: string;
  /** By the first part of the login. A supervisor comes before those who report to them. */
  staff: Record<
    string,
    Pick<User, 'displayName' | 'extension'> & { role?: User['role']; reportsTo?: string }
  >;
}

export type SeededEmployee = User & { password: string; sipPassword: string };

export interface SeededCompany {
  id: string;
  domain: string;
  admin: Admin & { password: string };
  employees: Record<string, SeededEmployee>;
}

/** Writes a company that is ready to call: its PBX, an administrator and its staff. */
export async function seedCompany(ports: Ports, plan: CompanyPlan): Promise<SeededCompany> {
  const { db, auth } = emulatorServer(ports);
  const { id: companyId, name, domain } = plan;
  const batch = db.batch();

  async function enrol(person: string, displayName: string): Promise<Admin> {
    const login = `${person}@${companyId}`;
    const { uid } = await auth.createUser({ email: loginToEmail(login), password: PASSWORD });
    return {
      id: uid,
      companyId,
      login,
      displayName,
      active: true,
      suspended: false,
      validSince: 0,
    };
  }

  batch.create(collection(db, 'companies').doc(companyId), {
    v,
    name,
    suspended: false,
    pbx: {
      server: HOST,
      port: ports.pbx,
      domain,
      outboundProxy: null,
      caCertificate: null,
      mediaEncryption: 'dtls',
      stunServer: null,
    },
    pbxSecretHash: sha256(PBX_SECRET),
    createdAt: Timestamp.now(),
  });
  const { id: adminId, ...admin } = await enrol('admin', 'Irina Belova');
  batch.create(collection(db, 'admins').doc(adminId), { v, ...admin });
  holdValues(db, batch, { id: adminId, companyId }, admin);

  const employees: SeededCompany['employees'] = {};
  for (const [person, { displayName, extension, role, reportsTo }] of Object.entries(plan.staff)) {
    const { id, ...user } = {
      ...(await enrol(person, displayName)),
      role: role ?? 'agent',
      extension,
      supervisorId: employees[reportsTo ?? '']?.id ?? null,
      lineRevision: 1,
      deletionRequestedAt: null,
    };
    const sip = { v, companyId, username: extension, password: `sip-${extension}-dev` } as const;
    batch.create(collection(db, 'users').doc(id), { v, ...user });
    batch.create(collection(db, 'sipAccounts').doc(id), sip);
    holdValues(db, batch, { id, companyId }, { ...user, sipUser: sip.username });
    employees[person] = { id, ...user, password: PASSWORD, sipPassword: sip.password };
  }

  await batch.commit();
  return { id: companyId, domain, employees, admin: { id: adminId, ...admin, password: PASSWORD } };
}
