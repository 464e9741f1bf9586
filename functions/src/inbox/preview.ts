import type { ClientConversation } from '@schemas/conversation';
import { previewOf, type Message } from '@schemas/message';

export function conversationPreview(
  message: Pick<Message, 'id' | 'text' | 'subject' | 'attachments' | 'authorType'>,
): ClientConversation['preview'] {
  const { id, authorType, attachments } = message;
  const text = message.text.trim() || (message.subject ?? '');
  return { messageId: id, authorType, ...previewOf({ text, attachments }) };
}
