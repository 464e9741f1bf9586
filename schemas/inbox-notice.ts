import type { ClientConversation } from './conversation';
import { customerTitle } from './customer';
import type { Language } from './device';
import { describePreview, type MessagePush } from './push';

export type NoticeKind = 'waiting' | 'message' | 'transferred' | 'taken-over';

const HEADLINES: Record<Language, Record<NoticeKind, string | null>> = {
  en: {
    message: null,
    waiting: 'Waiting for an agent',
    transferred: 'Transferred to you',
    'taken-over': 'Your supervisor took over this conversation',
  },
  ru: {
    message: null,
    waiting: 'Ждёт оператора',
    transferred: 'Диалог передан вам',
    'taken-over': 'Руководитель забрал этот диалог',
  },
};

export interface InboxNews {
  kind: NoticeKind;
  messageId: string;
  conversation: Pick<ClientConversation, 'id' | 'customerId' | 'customerName'> &
    Partial<Pick<ClientConversation, 'preview'>>;
}

/** One wording for the server's pushes and for the notices that a phone raises without them. */
export function inboxNotice(
  { kind, messageId, conversation }: InboxNews,
  userId: string,
  language: Language,
): MessagePush {
  const { id, customerId, customerName, preview } = conversation;
  const said = kind !== 'taken-over' && preview && describePreview(preview, language);
  return {
    type: 'message',
    kind: 'client',
    userId,
    conversationId: id,
    messageId,
    title: customerTitle({ id: customerId, name: customerName }, language),
    body: [HEADLINES[language][kind], said].filter(Boolean).join(': '),
  };
}
