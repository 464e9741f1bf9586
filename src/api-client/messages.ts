import {
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { FORMAT_VERSION } from '@schemas/document';
import type { Message } from '@schemas/message';
import type { Backend } from './backend';
import { collectionOf, fetchOne, toFirestoreRefusal, watchAll, type Observer } from './documents';

/** The conversations of one timeline. */
export interface MessageScope {
  kind: Message['kind'];
  conversationIds: string[];
}

/** What an author decides of a message. */
export type NewMessage = Pick<
  Message,
  'id' | 'kind' | 'conversationId' | 'text' | 'replyToId' | 'quote' | 'attachments'
>;

/** The latest messages, those before a time, or those from a time on. */
export type MessageRange = { before: number | null } | { from: number };

function inRange(messages: Query, range: MessageRange): Query {
  if ('from' in range) {
    const from = where('sentAt', '>=', Timestamp.fromMillis(range.from));
    return query(messages, from, orderBy('sentAt'));
  }
  const latest = query(messages, orderBy('sentAt', 'desc'));
  if (range.before === null) return latest;
  return query(latest, where('sentAt', '<', Timestamp.fromMillis(range.before)));
}

/** Of at most nine conversations. Reports the messages nearest to the range's start first. */
export function watchMessages(
  backend: Backend,
  { kind, conversationIds }: MessageScope,
  range: MessageRange,
  count: number,
  observer: Observer<Message[]>,
): () => void {
  const messages = query(
    collectionOf(backend, 'messages'),
    where('conversationId', 'in', conversationIds),
    where('kind', '==', kind),
  );
  return watchAll(query(inRange(messages, range), limit(count)), observer);
}

export function fetchMessage(backend: Backend, id: string): Promise<Message | null> {
  return fetchOne(doc(collectionOf(backend, 'messages'), id));
}

/** Settles only when the server answers. An id that exists already is refused as `forbidden`. */
export async function createMessage(
  backend: Backend,
  author: Pick<Message, 'companyId' | 'authorId'>,
  { id, kind, conversationId, text, replyToId, quote, attachments }: NewMessage,
): Promise<void> {
  await setDoc(doc(collectionOf(backend, 'messages'), id), {
    v: FORMAT_VERSION,
    ...author,
    authorType: 'employee',
    kind,
    conversationId,
    text,
    subject: null,
    replyToId,
    quote,
    attachments,
    reactions: [],
    sentAt: serverTimestamp(),
  }).catch((error: unknown) => {
    throw toFirestoreRefusal(error);
  });
}
