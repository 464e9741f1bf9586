import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { Message } from '@schemas/message';
import { all, collection, one } from '../core/documents';
import { conversationPreview } from './preview';

/** Enough to see past a run of out-of-office mail. */
const LOOK_AHEAD = 20;

async function nextQuestionAt(db: Firestore, reply: Message): Promise<Timestamp | null> {
  const later = collection(db, 'messages')
    .where('conversationId', '==', reply.conversationId)
    .where('authorType', '==', 'customer')
    .where('sentAt', '>=', Timestamp.fromMillis(reply.sentAt + 1))
    .orderBy('sentAt');
  const question = all(await later.limit(LOOK_AHEAD).get()).find(({ automatic }) => !automatic);
  return question ? Timestamp.fromMillis(question.sentAt) : null;
}

/** Shows a reply in the list and ends the wait that it answers. Triggers come late and twice. */
export async function noteReply(db: Firestore, reply: Message): Promise<void> {
  const ref = collection(db, 'clientConversations').doc(reply.conversationId);
  await db.runTransaction(async (tx) => {
    const conversation = one(await tx.get(ref));
    if (!conversation) return;
    const { previewAt, lastMessageAt, unansweredAt, status } = conversation;

    if (reply.sentAt >= previewAt) {
      tx.update(ref, {
        preview: conversationPreview(reply),
        previewAt: Timestamp.fromMillis(reply.sentAt),
        lastMessageAt: Timestamp.fromMillis(Math.max(reply.sentAt, lastMessageAt)),
        unansweredAt: null,
      });
    } else if (status !== 'closed' && unansweredAt !== null && unansweredAt <= reply.sentAt) {
      tx.update(ref, { unansweredAt: await nextQuestionAt(db, reply) });
    }
  });
}
