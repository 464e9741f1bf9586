import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { deliveryActions } from '@schemas/actions/delivery';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Message } from '@schemas/message';
import type { User } from '@schemas/user';
import { requireReadableMessage, requireWriter } from '../../chat/access';
import { collection, collectionOf, one, type Collection } from '../../core/documents';
import type { Handlers } from '../../core/serve-actions';
import type { Server } from '../../core/server';
import { channelLinks } from '../links';
import { drain } from './drain';
import { append, deliveryQueues } from './queue';

/** A document here only wakes a worker: a send can take minutes, and the phone should not wait. */
const wakeUps = (db: Firestore): Collection<Pick<Message, 'id' | 'companyId' | 'conversationId'>> =>
  collectionOf(db, 'deliveryRetries');

export const deliveryHandlers: Handlers<typeof deliveryActions, User> = {
  async 'delivery.retry'({ db }, user, { messageId }) {
    const message = await requireReadableMessage(db, user, messageId);
    await requireWriter(db, user, message);
    const { companyId, conversationId } = message;

    await db.runTransaction(async (tx) => {
      const queue = one(await tx.get(deliveryQueues(db).doc(conversationId)));
      const reply = one(await tx.get(collection(db, 'messages').doc(messageId)));
      const { state, reason } = reply?.delivery ?? {};
      // A second tap finds it on its way already.
      if (!reply || queue?.waiting.includes(messageId)) return;
      if (state !== 'failed' && state !== 'unconfirmed') return;
      if (reason === 'bounced') tx.update(channelLinks(db).doc(messageId), { partsSent: 0 });
      append(db, tx, queue, [reply]);
      tx.create(wakeUps(db).doc(), { v, companyId, conversationId });
    });
  },
};

export function createRetryTrigger(server: Server): unknown {
  const document = `${wakeUps(server.db).id}/{id}`;
  return onDocumentCreated({ document, memory: '1GiB', timeoutSeconds: 540 }, async ({ data }) => {
    if (!data) return;
    await data.ref.delete();
    await drain(server, data.get('conversationId') as string);
  });
}
