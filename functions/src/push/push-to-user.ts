import * as logger from 'firebase-functions/logger';
import type { Language } from '@schemas/device';
import type { Push } from '@schemas/push';
import { all, collection } from '../core/documents';
import type { Server } from '../core/server';

const MAX_DEVICES = 10;

/** Pushes to a user's phones. It never throws for a push: what it announces is stored anyway. */
export async function pushToUser(
  { db, push }: Server,
  userId: string,
  compose: (language: Language) => Push,
): Promise<void> {
  if (!push) return;
  const devices = collection(db, 'devices');
  const latest = devices.where('userId', '==', userId).orderBy('reportedAt', 'desc');

  await Promise.all(
    all(await latest.limit(MAX_DEVICES).get()).map(async ({ id, pushToken, language }) => {
      if (!pushToken) return;
      try {
        const outcome = await push.send(pushToken, compose(language));
        if (outcome === 'gone') await devices.doc(id).update({ pushToken: null });
      } catch (error) {
        logger.warn('A push was not sent', { deviceId: id, error: String(error) });
      }
    }),
  );
}
