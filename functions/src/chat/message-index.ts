import { FieldPath, Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import type { MessagePlace, SearchPage } from '@schemas/actions/chat';
import { FORMAT_VERSION } from '@schemas/document';
import type { Message } from '@schemas/message';
import { matchesSearch, queryToken, searchTokens } from '@schemas/search';
import { all, collectionOf, type Collection } from '../core/documents';

/** More than the longest message yields, and well under Firestore's 40,000 index entries. */
const MOST_TOKENS = 15_000;
const SEARCH_STEP = 50;
const MOST_SEARCH_STEPS = 10;
const MOST_COUNTED = 1000;

/**
 * `messageIndex/{messageId}`, server only. It keeps search tokens out of what phones download,
 * and its presence says that the message has been counted.
 */
interface IndexEntry extends Pick<
  Message,
  'id' | 'companyId' | 'conversationId' | 'authorId' | 'sentAt' | 'text'
> {
  tokens: string[];
}

export type Counted = Pick<IndexEntry, 'authorId' | 'sentAt'>;

export function messageIndex(db: Firestore): Collection<IndexEntry> {
  return collectionOf(db, 'messageIndex');
}

export function addToIndex(db: Firestore, batch: WriteBatch, message: Message): void {
  const { id, companyId, conversationId, authorId } = message;
  const text = [message.text, ...message.attachments.map(({ name }) => name)].join(' ');
  batch.create(messageIndex(db).doc(id), {
    v: FORMAT_VERSION,
    companyId,
    conversationId,
    authorId,
    sentAt: Timestamp.fromMillis(message.sentAt),
    text,
    tokens: searchTokens(text).slice(0, MOST_TOKENS),
  });
}

/** The counted messages of a chat that came after a time, newest first. */
export async function countedAfter(db: Firestore, chatId: string, at: number): Promise<Counted[]> {
  const later = messageIndex(db)
    .where('conversationId', '==', chatId)
    .where('sentAt', '>', Timestamp.fromMillis(at))
    .orderBy('sentAt', 'desc');
  return all<Counted>(await later.select('authorId', 'sentAt').limit(MOST_COUNTED).get());
}

/** Reads only messages that hold the query's longest word, however long the history is. */
export async function searchChat(
  db: Firestore,
  { chatId, query, after }: { chatId: string; query: string; after: MessagePlace | null },
): Promise<SearchPage> {
  const token = queryToken(query);
  if (!token) return { hits: [], next: null };
  const candidates = messageIndex(db)
    .where('conversationId', '==', chatId)
    .where('tokens', 'array-contains', token)
    .orderBy('sentAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select('text', 'sentAt')
    .limit(SEARCH_STEP);
  const placeOf = ({ id, sentAt }: MessagePlace): MessagePlace => ({ id, sentAt });

  let next = after;
  for (let step = 1; ; step++) {
    const page = next
      ? candidates.startAfter(Timestamp.fromMillis(next.sentAt), next.id)
      : candidates;
    const entries = all<MessagePlace & { text: string }>(await page.get());
    const hits = entries.filter(({ text }) => matchesSearch(text, query)).map(placeOf);
    const last = entries[SEARCH_STEP - 1];
    next = last ? placeOf(last) : null;
    if (hits.length > 0 || !next || step === MOST_SEARCH_STEPS) return { hits, next };
  }
}
