import { Timestamp } from 'firebase-admin/firestore';
import type { sessionActions } from '@schemas/actions/session';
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

  async 'session.requestDeletion'({ db }, user) {
    if (user.deletionRequestedAt !== null) return;
    await collection(db, 'users').doc(user.id).update({ deletionRequestedAt: Timestamp.now() });
  },
};
