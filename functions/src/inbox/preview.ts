import type { ClientConversation } from '@schemas/conversation';
import type { Message } from '@schemas/message';

const PREVIEW_LENGTH = 160;

/** A text on one line, cut without splitting a character. */
export function oneLine(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.slice(0, length).replace(/\p{Surrogate}$/u, '');
}

export function previewOf(
  message: Pick<Message, 'id' | 'text' | 'subject' | 'attachments' | 'authorType'>,
): ClientConversation['preview'] {
  return {
    messageId: message.id,
    text: oneLine(message.text.trim() || (message.subject ?? ''), PREVIEW_LENGTH),
    attachmentType: message.attachments[0]?.type ?? null,
    authorType: message.authorType,
  };
}
