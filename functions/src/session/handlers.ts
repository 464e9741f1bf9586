import { Timestamp } from 'firebase-admin/firestore';
import type { sessionActions } from '@schemas/actions/session';
import { FORMAT_VERSION } from '@schemas/document';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import type { Handlers } from '../core/serve-actions';

export const sessionHandlers: Handlers<typeof sessionActions, User> = {
  async 'session.sipAccount'({ db }, user) {
    const [company, secret] = await Promise.all([
      collection(db, 'companies').doc(user.companyId).get().then(one),
      collection(db, 'sipAccounts').doc(user.id).get().then(one),
    ]);
    if (!company?.pbx || !secret) return null;
    const { username, password } = secret;
    return { ...company.pbx, userId: user.id, username, password, transport: 'tls' };
  },

  async 'session.requestDeletion'({ db }, { id, companyId }) {
    const request = collection(db, 'deletionRequests').doc(id);
    await db.runTransaction(async (tx) => {
      // An erasure that has just finished would never remove it.
      const erased = !(await tx.get(collection(db, 'users').doc(id))).exists;
      if (erased || (await tx.get(request)).exists) return;
      tx.create(request, { v: FORMAT_VERSION, companyId, at: Timestamp.now() });
    });
  },

  async 'session.deletionRequested'({ db }, user) {
    const request = await collection(db, 'deletionRequests').doc(user.id).get();
    return request.exists || user.deletionRequestedAt !== null;
  },
};
