import {
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import {
  EVERYONE,
  type Channel,
  type ClientConversation,
  type ConversationStatus,
  type TransferEvent,
} from '@schemas/conversation';
import type { Backend } from './backend';
import { collectionOf, watchAll, watchOne, type Observer } from './documents';

interface Reader {
  backend: Backend;
  companyId: string;
  userId: string;
}

/** An empty list lets everything through. */
export interface ConversationFilter {
  channels: Channel[];
  statuses: ConversationStatus[];
}

const NEWEST_FIRST = orderBy('lastMessageAt', 'desc');

function visibleTo(
  { backend, companyId }: Reader,
  viewers: string[],
  ...rest: QueryConstraint[]
): Query {
  return query(
    collectionOf(backend, 'clientConversations'),
    where('companyId', '==', companyId),
    where('viewers', 'array-contains-any', viewers),
    ...rest,
  );
}

/** The sets of conversations that the app lists or counts. */
export const conversationSets = {
  filtered: (reader: Reader, { channels, statuses }: ConversationFilter): Query =>
    visibleTo(
      reader,
      [reader.userId, EVERYONE],
      ...(channels.length > 0 ? [where('channel', 'in', channels)] : []),
      ...(statuses.length > 0 ? [where('status', 'in', statuses)] : []),
      NEWEST_FIRST,
    ),
  queue: (reader: Reader): Query =>
    visibleTo(reader, [EVERYONE], where('status', '==', 'unattended'), NEWEST_FIRST),
  mine: (reader: Reader): Query =>
    visibleTo(reader, [reader.userId], where('assigneeId', '==', reader.userId), NEWEST_FIRST),
  mineUnread: (reader: Reader): Query =>
    visibleTo(
      reader,
      [reader.userId],
      where('assigneeId', '==', reader.userId),
      where('unread', '>', 0),
    ),
  /** A supervisor's own and their team's, the longest wait first. */
  teamWaiting: (reader: Reader): Query =>
    visibleTo(reader, [reader.userId], where('unansweredAt', '!=', null), orderBy('unansweredAt')),
  teamAnswered: (reader: Reader): Query =>
    visibleTo(reader, [reader.userId], where('unansweredAt', '==', null), NEWEST_FIRST),
};

export function watchConversations(
  set: Query,
  count: number,
  observer: Observer<ClientConversation[]>,
): () => void {
  return watchAll(query(set, limit(count)), observer);
}

/** Costs one read, however many there are. */
export async function countConversations(set: Query, most: number): Promise<number> {
  return (await getCountFromServer(query(set, limit(most)))).data().count;
}

export function watchConversation(
  backend: Backend,
  id: string,
  observer: Observer<ClientConversation | null>,
): () => void {
  return watchOne(doc(collectionOf(backend, 'clientConversations'), id), observer);
}

/** The latest times that a supervisor took a conversation from the user. */
export function watchTakeOvers(
  { backend, companyId, userId }: Reader,
  count: number,
  observer: Observer<TransferEvent[]>,
): () => void {
  const latest = query(
    collectionOf(backend, 'transferEvents'),
    where('companyId', '==', companyId),
    where('fromUserId', '==', userId),
    where('type', '==', 'taken-over'),
    orderBy('at', 'desc'),
    limit(count),
  );
  return watchAll(latest, observer);
}
