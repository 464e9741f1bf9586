import { FieldValue, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { EVERYONE, type ClientConversation } from '@schemas/conversation';
import { FORMAT_VERSION } from '@schemas/document';
import type { SystemEvent } from '@schemas/message';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';

/** A whole office may reach for one conversation at the same moment. */
const ATTEMPTS = { maxAttempts: 10 };

/** These leave a row where it is in the list, under the finger of whoever acted. */
const IN_PLACE: SystemEvent['type'][] = ['taken', 'closed'];

interface Move {
  type: SystemEvent['type'];
  /** Null closes the conversation or returns it to the queue. */
  to: User | null;
  note?: string;
}

/** Decides inside the transaction. Null means that things already are as asked. */
export type Decide = (
  conversation: ClientConversation,
  /** Null for anyone who is not an active employee of the company. */
  readEmployee: (userId: string) => Promise<User | null>,
) => Move | null | Promise<Move | null>;

export function viewersFor(assignee: User | null): string[] {
  if (!assignee) return [EVERYONE];
  return assignee.supervisorId ? [assignee.id, assignee.supervisorId] : [assignee.id];
}

/** The one way for a conversation to change hands: with its system message and event, or not at all. */
export async function handOver(
  db: Firestore,
  actor: Pick<User, 'id' | 'companyId'>,
  conversationId: string,
  decide: Decide,
  now: Timestamp | FieldValue = FieldValue.serverTimestamp(),
): Promise<void> {
  const { companyId } = actor;
  const ref = collection(db, 'clientConversations').doc(conversationId);
  const messageRef = collection(db, 'messages').doc();

  await db.runTransaction(async (tx) => {
    const conversation = one(await tx.get(ref));
    if (conversation?.companyId !== companyId) throw refuse('not-found');
    // People are read here too, so a deactivation either comes first or finds the conversation.
    const move = await decide(conversation, async (userId) => {
      const user = one(await tx.get(collection(db, 'users').doc(userId)));
      return user?.active && user.companyId === companyId ? user : null;
    });
    if (!move) return;

    const { type, to, note = '' } = move;
    const { customerId, channel, address } = conversation;
    const assigneeId = to?.id ?? null;
    const event = { type, fromUserId: conversation.assigneeId, toUserId: assigneeId };
    const shared = { v: FORMAT_VERSION, companyId, conversationId } as const;

    tx.update(ref, {
      status: to ? 'private' : 'unattended',
      assigneeId,
      viewers: viewersFor(to),
      turn: { messageId: messageRef.id, type },
      ...(!IN_PLACE.includes(type) && { lastMessageAt: now }),
      ...(type === 'closed' && { status: 'closed', unread: 0, unansweredAt: null }),
    });
    tx.update(collection(db, 'customers').doc(customerId), `conversations.${conversationId}`, {
      channel,
      address,
      assigneeId,
      ...(type === 'taken-over' && { takenFromId: event.fromUserId }),
    });
    tx.create(messageRef, {
      ...shared,
      kind: 'client',
      authorId: actor.id,
      authorType: 'system',
      text: note,
      subject: null,
      replyToId: null,
      quote: null,
      attachments: [],
      reactions: [],
      sentAt: now,
      event,
    });
    const eventRef = collection(db, 'transferEvents').doc(messageRef.id);
    tx.create(eventRef, { ...shared, ...event, customerId, note, at: now });
  }, ATTEMPTS);
}
