import type { ChannelProblem } from '@schemas/actions/channels';
import { inboxNotice } from '@schemas/inbox-notice';
import { collection, one } from '../../core/documents';
import type { Server } from '../../core/server';
import { pushToUser } from '../../push/push-to-user';
import { noteProblem } from '../health';

const WORDS = {
  en: { failed: 'A reply was not delivered', unconfirmed: 'A reply may not have been delivered' },
  ru: { failed: 'Ответ не доставлен', unconfirmed: 'Возможно, ответ не доставлен' },
};

/** Tells the dashboard, and the assignee, who has usually moved on to another customer. */
export async function reportFailure(
  server: Server,
  messageId: string,
  problem: ChannelProblem,
): Promise<void> {
  const reply = one(await collection(server.db, 'messages').doc(messageId).get());
  if (!reply) return;
  const { conversationId, authorId, delivery } = reply;
  const conversation = one(
    await collection(server.db, 'clientConversations').doc(conversationId).get(),
  );
  if (!conversation) return;
  await noteProblem(server.db, conversation, problem);
  const userId = conversation.assigneeId ?? authorId;
  await pushToUser(server, userId, (language) => ({
    ...inboxNotice({ kind: 'message', messageId, conversation }, userId, language),
    body: WORDS[language][delivery?.state === 'unconfirmed' ? 'unconfirmed' : 'failed'],
  }));
}
