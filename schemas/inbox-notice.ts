import type { ClientConversation } from './conversation';
import { visitorCode } from './customer';
import type { Language } from './device';

export type NoticeKind = 'waiting' | 'message' | 'transferred' | 'taken-over';

const WORDS = {
  en: {
    visitor: 'Visitor',
    waiting: 'Waiting for an agent',
    transferred: 'Transferred to you',
    'taken-over': 'Your supervisor took over this conversation',
    image: 'Photo',
    video: 'Video',
    file: 'File',
    other: 'Message',
  },
  ru: {
    visitor: 'Посетитель',
    waiting: 'Ждёт оператора',
    transferred: 'Диалог передан вам',
    'taken-over': 'Руководитель забрал этот диалог',
    image: 'Фото',
    video: 'Видео',
    file: 'Файл',
    other: 'Сообщение',
  },
};

export type NoticeSubject = Pick<ClientConversation, 'customerId' | 'customerName'> &
  Partial<Pick<ClientConversation, 'preview'>>;

/** One wording for the server's pushes and for the notices that a phone raises without them. */
export function wordNotice(
  language: Language,
  kind: NoticeKind,
  { customerId, customerName, preview }: NoticeSubject,
): { title: string; body: string } {
  const words = WORDS[language];
  const title = customerName || `${words.visitor} ${visitorCode(customerId)}`;
  if (kind === 'taken-over') return { title, body: words[kind] };
  const said = preview?.text || words[preview?.attachmentType ?? 'other'];
  return { title, body: kind === 'message' ? said : `${words[kind]}: ${said}` };
}
