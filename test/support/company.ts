import { randomBytes } from 'node:crypto';
import { seedCompany } from '../../dev/seed/company';
import { NORTHLINE } from '../../dev/seed/plans';
import { emulatorServer } from '../../dev/stack/emulator-server';
import { testPorts } from './stack';

/** The server's own access to the emulators, with the dev entry's parts. */
export const testServer = () => emulatorServer(testPorts());

/**
 * A company for one test, with a SIP domain of its own. By default Vera (100) supervises Anna
 * (101), Boris (102) and Dina (103), and Egor (104) reports to nobody.
 */
export function newCompany(staff = NORTHLINE.staff) {
  const id = `co${randomBytes(4).toString('hex')}`;
  return seedCompany(testPorts(), { id, name: NORTHLINE.name, domain: `${id}.test`, staff });
}
