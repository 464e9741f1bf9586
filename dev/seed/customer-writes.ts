import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { FORMAT_VERSION as v } from '@schemas/document';
import { collection } from '../../functions/src/core/documents';
import { readThread, receiveInThread, type Identity } from '../../functions/src/inbox/thread';

export interface CustomerLetter extends Identity {
  text: string;
  name?: string;
  subject?: string | null;
  claimedEmail?: string;
  /** Now, unless given. */
  at?: number;
}

/** The fields that are the same in every plain message of a client conversation. */
export const PLAIN_MESSAGE = {
  v,
  kind: 'client',
  subject: null,
  replyToId: null,
  quote: null,
  attachments: [] as never[],
  reactions: [] as never[],
} as const;

/** Stores a customer's message the way ingest does, with no channel behind it. */
export function customerWrites(
  db: Firestore,
  { text, name = '', subject = null, claimedEmail, at, ...identity }: CustomerLetter,
): Promise<{ conversationId: string; customerId: string; messageId: string }> {
  const ref = collection(db, 'messages').doc();
  const sentAt = at ? Timestamp.fromMillis(at) : FieldValue.serverTimestamp();
  const message = { ...PLAIN_MESSAGE, companyId: identity.companyId, text, subject, sentAt };

  return db.runTransaction(async (tx) => {
    const thread = await readThread(db, tx, identity);
    const { conversationId, customerId } = thread;
    const messageId = ref.id;
    tx.create(ref, { ...message, conversationId, authorId: customerId, authorType: 'customer' });
    const arrival = { ...message, messageId, name, claimedEmail, maxReplyBytes: null };
    receiveInThread(db, tx, thread, arrival);
    return { conversationId, customerId, messageId };
  });
}
