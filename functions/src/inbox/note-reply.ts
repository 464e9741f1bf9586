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

/**
 * Shows a reply in the list. Its delivery ends the customer's wait, and a bounce starts it again.
 * It goes by the reply as it is now, because calls come late and twice.
 */
export async function noteReply(db: Firestore, reply: Message): Promise<void> {
  const ref = collection(db, 'clientConversations').doc(reply.conversationId);
  await db.runTransaction(async (tx) => {
    const conversation = one(await tx.get(ref));
    if (!conversation) return;
    const { previewAt, lastMessageAt, unansweredAt, status } = conversation;
    // Not locked, which would hold up the sender: each later change of state calls this again.
    const { delivery } = one(await collection(db, 'messages').doc(reply.id).get()) ?? reply;

    if (reply.sentAt >= previewAt) {
      tx.update(ref, {
        preview: conversationPreview(reply),
        previewAt: Timestamp.fromMillis(reply.sentAt),
        lastMessageAt: Timestamp.fromMillis(Math.max(reply.sentAt, lastMessageAt)),
      });
    }
    if (status === 'closed') return;
    const waitsForIt = unansweredAt !== null && unansweredAt <= reply.sentAt;
    if (waitsForIt && delivery?.state === 'delivered') {
      tx.update(ref, { unansweredAt: await nextQuestionAt(db, reply) });
    } else if (!waitsForIt && delivery?.reason === 'bounced') {
      tx.update(ref, { unansweredAt: Timestamp.fromMillis(reply.sentAt) });
    }
  });
}
