import type { accountActions } from '@schemas/actions/accounts';
import type { Admin } from '@schemas/company';
import { collection, one } from '../core/documents';
import type { Handlers } from '../core/serve-actions';
import type { Server } from '../core/server';

export const accountHandlers: Handlers<typeof accountActions, Admin> = {
  async 'company.get'({ db }, { id, login, displayName, companyId }) {
    const { name, pbx, pbxSecretHash } = one(
      await collection(db, 'companies').doc(companyId).get(),
    )!;
    return {
      id: companyId,
      name,
      pbx,
      hasPbxSecret: !!pbxSecretHash,
      me: { id, login, displayName },
    };
  },
};
export async function sweepAccounts(_server: Server): Promise<void> {}
