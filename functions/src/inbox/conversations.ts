import type { Firestore } from 'firebase-admin/firestore';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';
import type { Decide } from './hand-over';

/** Take and Reopen differ only in what they find, and the customer may have just changed that. */
export function claim(caller: User): Decide {
  return async ({ assigneeId, status }, readEmployee) => {
    if (assigneeId === caller.id) return null;
    if (assigneeId) throw refuse('already-taken');
    const to = await readEmployee(caller.id);
    if (!to) throw refuse('disabled');
    return { type: status === 'closed' ? 'reopened' : 'taken', to };
  };
}

/** A colleague may have taken, answered and closed it while this phone still showed it waiting. */
export function take(caller: User): Decide {
  return (conversation, readEmployee) => {
    if (conversation.status === 'closed') throw refuse('already-taken');
    return claim(caller)(conversation, readEmployee);
  };
}

export function transfer(caller: User, toUserId: string, note: string): Decide {
  return async ({ assigneeId }, readEmployee) => {
    if (assigneeId !== caller.id) throw refuse('not-yours');
    const to = toUserId === caller.id ? null : await readEmployee(toUserId);
    if (!to) throw refuse('colleague-unavailable', 'toUserId');
    return { type: 'transferred', to, note };
  };
}

export function close(caller: User, seenAt: number): Decide {
  return ({ status, assigneeId, unansweredAt, previewAt }) => {
    if (status === 'closed') return null;
    if (assigneeId !== caller.id) throw refuse('not-yours');
    if (unansweredAt !== null && previewAt > seenAt) throw refuse('customer-wrote');
    return { type: 'closed', to: null };
  };
}

/** A supervisor who only looks in leaves the count for the assignee. */
export async function markRead(
  db: Firestore,
  caller: User,
  conversationId: string,
  seenAt: number,
): Promise<void> {
  const ref = collection(db, 'clientConversations').doc(conversationId);
  await db.runTransaction(async (tx) => {
    const conversation = one(await tx.get(ref));
    if (conversation?.companyId !== caller.companyId) throw refuse('not-found');
    const { assigneeId, previewAt, unread } = conversation;
    const isReader = assigneeId === null || assigneeId === caller.id;
    if (isReader && unread > 0 && previewAt <= seenAt) tx.update(ref, { unread: 0 });
  });
}
