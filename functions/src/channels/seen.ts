import { customerHasSeen, previewOf, type Message } from '@schemas/message';

/** Whether a message is in this conversation, and its customer has seen it. */
export function isSeenIn(conversationId: string, message: Message | null): message is Message {
  if (message?.kind !== 'client' || message.conversationId !== conversationId) return false;
  return customerHasSeen(message);
}

/** A quote is cut from the stored parent, so that it can carry no other text. */
export function quoteFrom(
  conversationId: string,
  parent: Message | null,
  chosen: string | null = null,
): Pick<Message, 'replyToId' | 'quote'> {
  if (!isSeenIn(conversationId, parent)) return { replyToId: null, quote: null };
  const start = previewOf(parent).text || (parent.attachments[0]?.name ?? '');
  return { replyToId: parent.id, quote: chosen && parent.text.includes(chosen) ? chosen : start };
}
