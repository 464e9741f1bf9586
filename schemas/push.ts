import type { Language } from './device';
import type { Attachment, Message, Preview } from './message';

/** Wakes a phone for a call, or tells it to stop ringing. */
export interface CallPush {
  type: 'call';
  /** A phone drops a push that is meant for another account. */
  userId: string;
  event: 'incoming' | 'ended' | 'answered-elsewhere';
  /** The PBX puts the same id in the INVITE's `X-Offhook-Call` header. */
  callId: string;
  remoteNumber: string;
  startedAt: number;
}

/** Announces a message, worded in the language of the device that it goes to. */
export interface MessagePush {
  type: 'message';
  userId: string;
  kind: Message['kind'];
  conversationId: string;
  messageId: string;
  title: string;
  body: string;
}

export type Push = CallPush | MessagePush;

const ATTACHMENT_WORDS: Record<Language, Record<Attachment['type'] | 'other', string>> = {
  en: { image: 'Photo', video: 'Video', file: 'File', other: 'Message' },
  ru: { image: 'Фото', video: 'Видео', file: 'Файл', other: 'Сообщение' },
};

/** A message in one line. The server and the app word it alike. */
export function describePreview({ text, attachmentType }: Preview, language: Language): string {
  return text || ATTACHMENT_WORDS[language][attachmentType ?? 'other'];
}

/** Who wrote, and in which group if it was one. */
export interface Sender {
  name: string;
  group?: string | null;
}

export function wordNotice(
  { name, group }: Sender,
  preview: Preview,
  language: Language,
): Pick<MessagePush, 'title' | 'body'> {
  const line = describePreview(preview, language);
  return group ? { title: group, body: `${name}: ${line}` } : { title: name, body: line };
}
