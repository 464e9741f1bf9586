import { onCall, type CallableFunction } from 'firebase-functions/https';
import { standingAction } from '@schemas/actions/session';
import type { Standing } from '@schemas/user';
import { standingOf } from '../core/callers';
import { collection, one } from '../core/documents';
import { parseInput } from '../core/serve-actions';
import type { Server } from '../core/server';

/**
 * Needs no sign-in: Auth reports a removed account and a reset password alike, and only the
 * first may wipe a phone. A stranger would need a random user id to learn even this much.
 */
export function createStandingFunction({
  db,
}: Server): CallableFunction<unknown, Promise<Standing>> {
  return onCall({ maxInstances: 5 }, async ({ data, auth }): Promise<Standing> => {
    const { userId } = parseInput(standingAction.input, data);
    const user = one(await collection(db, 'users').doc(userId).get());
    if (user) return standingOf(user, auth);
    if (auth?.uid !== userId) return 'erased';
    const admin = await collection(db, 'admins').doc(userId).get();
    return admin.exists ? 'administrator' : 'erased';
  });
}
