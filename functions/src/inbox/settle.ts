import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import type { Server } from '../core/server';
import { handOver, viewersFor } from './hand-over';

/**
 * Brings a person's private conversations in line with their account: back to the queue if it
 * is inactive or gone, otherwise visible to their present supervisor. Repeatable.
 */
export async function settleConversationsOf(
  { db }: Server,
  user: Pick<User, 'id' | 'companyId'>,
): Promise<void> {
  const held = await collection(db, 'clientConversations')
    .where('companyId', '==', user.companyId)
    .where('assigneeId', '==', user.id)
    .get();

  await mapLimited(held.docs, async ({ ref }) => {
    const works = await db.runTransaction(async (tx) => {
      const conversation = one(await tx.get(ref));
      const account = one(await tx.get(collection(db, 'users').doc(user.id)));
      if (!account?.active) return false;
      if (conversation?.assigneeId === user.id) tx.update(ref, { viewers: viewersFor(account) });
      return true;
    });
    if (works) return;
    await handOver(db, user, ref.id, ({ assigneeId }) =>
      assigneeId === user.id ? { type: 'released', to: null } : null,
    );
  });
}
