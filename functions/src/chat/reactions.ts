import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { withReaction } from '@schemas/message';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';

/** Switches one person's emoji on a message. The caller has checked that they may see it. */
export async function setReaction(
  db: Firestore,
  messageId: string,
  change: Parameters<typeof withReaction>[1],
): Promise<void> {
  const ref = collection(db, 'messages').doc(messageId);
  await db.runTransaction(async (transaction) => {
    const message = one(await transaction.get(ref));
    if (!message) throw refuse('not-found');
    const reactions = withReaction(message.reactions, change);
    const reactorIds = [...new Set(reactions.flatMap(({ userIds }) => userIds))];
    transaction.update(ref, { reactions, reactorIds, changedAt: FieldValue.serverTimestamp() });
  });
}
