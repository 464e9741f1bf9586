import type { ClientConversation } from '@schemas/conversation';
import { inboxNotice, type NoticeKind } from '@schemas/inbox-notice';
import type { Message } from '@schemas/message';
import { all, collection, one } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import type { Server } from '../core/server';
import { pushToUser } from '../push/push-to-user';

async function queueWatchers({ db }: Server, companyId: string): Promise<string[]> {
  const users = collection(db, 'users').where('companyId', '==', companyId);
  const preferences = collection(db, 'preferences').where('companyId', '==', companyId);
  const [active, muting] = await Promise.all([
    users.where('active', '==', true).get().then(all),
    preferences.where('muteUnattended', '==', true).get().then(all),
  ]);
  const muted = new Set(muting.map(({ id }) => id));
  return active.map(({ id }) => id).filter((id) => !muted.has(id));
}

/** Goes by the conversation as it is now, so that a late trigger tells nobody who has lost it. */
async function audienceOf(
  server: Server,
  { id, authorType, event }: Message,
  { companyId, status, assigneeId, turn }: ClientConversation,
): Promise<[NoticeKind, string[]] | null> {
  if (event?.type === 'taken-over' && event.fromUserId) return ['taken-over', [event.fromUserId]];
  if (assigneeId && authorType === 'customer') return ['message', [assigneeId]];
  if (turn.messageId !== id) return null;
  if (status === 'unattended') return ['waiting', await queueWatchers(server, companyId)];
  return assigneeId && turn.type === 'transferred' ? ['transferred', [assigneeId]] : null;
}

/** Pushes a customer's message or a hand-over to those whom it concerns. */
export async function announce(server: Server, message: Message): Promise<void> {
  if (!server.push || message.automatic) return;
  const conversations = collection(server.db, 'clientConversations');
  const conversation = one(await conversations.doc(message.conversationId).get());
  const audience = conversation && (await audienceOf(server, message, conversation));
  if (!audience) return;

  const [kind, userIds] = audience;
  const news = { kind, messageId: message.id, conversation };
  await mapLimited(userIds, (userId) =>
    pushToUser(server, userId, (language) => inboxNotice(news, userId, language)),
  );
}
