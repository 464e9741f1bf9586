import type { User } from '@schemas/user';
import { all, collection, one } from '../../functions/src/core/documents';
import { OUTSIDE_LINE } from '../seed/company';
import type { Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import type { PbxHost, PbxLine } from './types';

const OUTSIDE: PbxLine = { id: 'outside', password: OUTSIDE_LINE.password, owner: null };

/** Reads the emulator each time, so whatever is changed in the dashboard counts at once. */
export function emulatorDirectory(ports: Ports): Pick<PbxHost, 'accounts' | 'route'> {
  const { db } = emulatorServer(ports);
  const [users, secrets] = [collection(db, 'users'), collection(db, 'sipAccounts')];

  async function inEachCompany<Found>(
    domain: string,
    find: (companyId: string) => Promise<Found[]>,
  ): Promise<Found[]> {
    const { docs } = await collection(db, 'companies').where('pbx.domain', '==', domain).get();
    return (await Promise.all(docs.map(({ id }) => find(id)))).flat();
  }

  const lineOf = ({ id, companyId, extension }: User, password: string): PbxLine => ({
    id,
    password,
    owner: { companyId, extension },
  });

  return {
    async accounts(domain, username) {
      if (username === OUTSIDE_LINE.username) return [OUTSIDE];
      return inEachCompany(domain, async (companyId) => {
        const named = secrets.where('companyId', '==', companyId).where('username', '==', username);
        const lines = all(await named.get()).map(async ({ id, password }) => {
          const user = one(await users.doc(id).get());
          return user ? [{ user, password }] : [];
        });
        return (await Promise.all(lines))
          .flat()
          .sort((a, b) => Number(b.user.active) - Number(a.user.active))
          .map(({ user, password }) => lineOf(user, password));
      });
    },

    async route(domain, number, caller) {
      const holders = await inEachCompany(domain, async (companyId) =>
        all(await users.where('companyId', '==', companyId).where('extension', '==', number).get()),
      );
      const rank = (user: User): number =>
        2 * Number(user.active) + Number(user.companyId === caller.owner?.companyId);
      const [holder] = holders.sort((a, b) => rank(b) - rank(a));
      return holder ? lineOf(holder, '') : OUTSIDE;
    },
  };
}
