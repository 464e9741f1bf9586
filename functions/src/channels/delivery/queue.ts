import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { FORMAT_VERSION as v } from '@schemas/document';
import type { Message } from '@schemas/message';
import { all, collection, collectionOf, one, type Collection } from '../../core/documents';

/** `deliveryQueues/{conversationId}`: the replies on their way to one customer. Server only. */
export interface DeliveryQueue {
  id: string;
  companyId: string;
  /** Message ids, oldest first. Only the first is ever being sent. */
  waiting: string[];
  /** Every reply sent before this has been put in the queue. */
  queuedUpToAt?: number;
  /** When a worker may start: at once if there is no lease, else when it runs out. */
  dueAt: number | null;
  leaseId?: string | null;
  /** How many workers have started on the first reply. */
  starts?: number;
  /** The provider is being asked, and has not answered yet. */
  inDoubt?: boolean;
  lastSentAt?: number;
}

export function deliveryQueues(db: Firestore): Collection<DeliveryQueue> {
  return collectionOf(db, 'deliveryQueues');
}

/** The writes that put replies of one conversation at the end of its queue. */
export function append(
  db: Firestore,
  tx: Transaction,
  queue: DeliveryQueue | null,
  replies: Message[],
): void {
  const last = replies.at(-1);
  if (!last) return;
  tx.set(
    deliveryQueues(db).doc(last.conversationId),
    {
      v,
      companyId: last.companyId,
      waiting: [...(queue?.waiting ?? []), ...replies.map(({ id }) => id)],
      queuedUpToAt: Timestamp.fromMillis(Math.max(queue?.queuedUpToAt ?? 0, last.sentAt)),
      dueAt: Timestamp.fromMillis(queue?.dueAt ?? Date.now()),
    },
    { merge: true },
  );
  for (const { id } of replies) {
    tx.update(collection(db, 'messages').doc(id), { delivery: { state: 'queued', reason: null } });
  }
}

/** Queues a new reply, behind any earlier one whose own trigger has not come yet. */
export async function enqueue(
  db: Firestore,
  { id, conversationId, sentAt }: Message,
): Promise<void> {
  const queueRef = deliveryQueues(db).doc(conversationId);
  const messages = collection(db, 'messages');
  const since = one(await queueRef.get())?.queuedUpToAt ?? 0;
  const earlier = messages
    .where('conversationId', '==', conversationId)
    .where('authorType', '==', 'employee')
    .where('sentAt', '>=', Timestamp.fromMillis(since))
    .where('sentAt', '<', Timestamp.fromMillis(sentAt))
    .orderBy('sentAt');
  const ids = [
    ...all(await earlier.get())
      .filter(({ delivery }) => !delivery)
      .map((reply) => reply.id),
    id,
  ];

  await db.runTransaction(async (tx) => {
    const queue = one(await tx.get(queueRef));
    const replies = await Promise.all(ids.map((each) => tx.get(messages.doc(each)).then(one)));
    append(
      db,
      tx,
      queue,
      replies.filter((reply): reply is Message => !!reply && !reply.delivery),
    );
  });
}
