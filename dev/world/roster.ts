import type { User } from '@schemas/user';
import { all, collection, one } from '../../functions/src/core/documents';
import { OUTSIDE_LINE, PASSWORD } from '../seed/company';
import { urlOf, type Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import type { PlainLine } from './outside/plain-phone';

export interface Roster {
  name: string;
  /** By extension. */
  staff: User[];
  /** That of every seeded account. */
  password: string;
  outside: PlainLine;
}

export async function readRoster(ports: Ports, companyId: string): Promise<Roster> {
  const { db } = emulatorServer(ports);
  const company = one(await collection(db, 'companies').doc(companyId).get());
  if (!company?.pbx) throw new Error(`There is no company "${companyId}" with a PBX.`);
  const users = all(await collection(db, 'users').where('companyId', '==', companyId).get());
  return {
    name: company.name,
    staff: users
      .filter((user) => user.active)
      .sort((a, b) => Number(a.extension) - Number(b.extension)),
    password: PASSWORD,
    outside: { wsUrl: urlOf(ports.pbx, 'ws'), domain: company.pbx.domain, ...OUTSIDE_LINE },
  };
}
