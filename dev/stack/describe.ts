import { loginToEmail } from '@schemas/login';
import { channelWebhooks } from '../channels/seed';
import { OUTSIDE_LINE, pbxWebhook, type SeededCompany, type Webhook } from '../seed/company';
import { DEMO_PROJECT, functionsUrl, HOST, urlOf, type Ports } from './addresses';

/** What `dev/.state/stack.json` holds, for scripts that work against a running stack. */
interface StackDescription {
  appUrl: string;
  dashboardUrl: string;
  projectId: string;
  firestoreHost: string;
  authHost: string;
  functionsUrl: string;
  sip: { wsUrl: string; domain: string; outside: typeof OUTSIDE_LINE };
  accounts: {
    login: string;
    email: string;
    password: string;
    role: string;
    extension: string | null;
    companyId: string;
  }[];
  /** Those of the first company. */
  webhooks: Record<'email' | 'max' | 'pbx', Webhook>;
}

export function describeStack(
  ports: Ports,
  companies: [SeededCompany, ...SeededCompany[]],
): StackDescription {
  const [first] = companies;
  const people = companies.flatMap(({ employees, admin }) => [
    ...Object.values(employees),
    { ...admin, role: 'admin', extension: null },
  ]);
  return {
    appUrl: urlOf(ports.app),
    dashboardUrl: urlOf(ports.dashboard),
    projectId: DEMO_PROJECT.projectId,
    firestoreHost: `${HOST}:${ports.firestore}`,
    authHost: `${HOST}:${ports.auth}`,
    functionsUrl: functionsUrl(ports),
    sip: { wsUrl: urlOf(ports.pbx, 'ws'), domain: first.domain, outside: OUTSIDE_LINE },
    accounts: people.map(({ login, password, role, extension, companyId }) => ({
      login,
      email: loginToEmail(login),
      password,
      role,
      extension,
      companyId,
    })),
    webhooks: { ...channelWebhooks(ports, first.id), pbx: pbxWebhook(ports, first.id) },
  };
}
