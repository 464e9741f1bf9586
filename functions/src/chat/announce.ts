import { previewOf, type Message } from '@schemas/message';
import { wordNotice, type Sender } from '@schemas/push';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { pushToUser } from '../push/push-to-user';

/** Tells people's phones of a new message, each in its own language. */
export function announceMessage(
  server: Server,
  userIds: string[],
  message: Pick<Message, 'id' | 'kind' | 'conversationId' | 'text' | 'attachments'>,
  sender: Sender,
): Promise<void> {
  const { id: messageId, kind, conversationId } = message;
  const preview = previewOf(message);
  return settleAll(
    userIds.map((userId) =>
      pushToUser(server, userId, (language) => ({
        type: 'message',
        userId,
        kind,
        conversationId,
        messageId,
        ...wordNotice(sender, preview, language),
      })),
    ),
  );
}
