import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { TeamChat } from '@schemas/team-chat';
import type { Backend } from './backend';
import { collectionOf, watchAll, watchOne, type Observer } from './documents';

export function watchTeamChats(
  backend: Backend,
  { companyId, userId }: { companyId: string; userId: string },
  count: number,
  observer: Observer<TeamChat[]>,
): () => void {
  const latest = query(
    collectionOf(backend, 'teamChats'),
    where('companyId', '==', companyId),
    where('memberIds', 'array-contains', userId),
    orderBy('lastMessageAt', 'desc'),
    limit(count),
  );
  return watchAll(latest, observer);
}

export function watchTeamChat(
  backend: Backend,
  chatId: string,
  observer: Observer<TeamChat | null>,
): () => void {
  return watchOne(doc(collectionOf(backend, 'teamChats'), chatId), observer);
}
