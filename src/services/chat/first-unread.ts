import type { Message } from '@schemas/message';
import type { ListState } from '../live/live-list';

type Loaded = Pick<ListState<Message>, 'items' | 'hasMore'>;

function reachesBackTo({ items, hasMore }: Loaded, at: number): boolean {
  return !hasMore || (items.at(-1)?.sentAt ?? 0) <= at;
}

/** Whether the first unread message lies before the loaded ones. */
export function unreadStartsEarlier(
  latest: Loaded,
  userId: string,
  { since, count }: { since: number; count: number },
): boolean {
  // The marker needs a loaded message before it.
  const incoming = latest.items.slice(0, -1).filter(({ authorId }) => authorId !== userId);
  return !reachesBackTo(latest, since) && count > incoming.length;
}

/** The oldest message of others in a span of time, if the loaded ones reach back to its start. */
export function firstUnread(
  loaded: Loaded,
  userId: string,
  { since, until }: { since: number; until: number },
): string | null {
  if (!reachesBackTo(loaded, since)) return null;
  const unread = loaded.items.filter(
    ({ authorId, sentAt }) => authorId !== userId && sentAt > since && sentAt <= until,
  );
  return unread.at(-1)?.id ?? null;
}
