import type { TeamChat } from '@schemas/team-chat';
import { watchTeamChat, watchTeamChats } from '@/api-client/team-chats';
import { openLiveList, type ListState, type LiveList } from '../live/live-list';
import { asList } from '../live/sources';
import type { Account } from '../session/account';
import { messageCacheName } from './message-window';

const PAGE_SIZE = 50;

function forgetMessages({ saved, log }: Account, chatId: string): void {
  saved.cache.remove(messageCacheName([chatId])).catch(log.failure('forgetting a chat'));
}

/** The user's chats by last activity. */
export function openTeamChats(account: Account): LiveList<TeamChat> {
  const list = openLiveList<TeamChat>(account, {
    cacheName: 'team-chats',
    pageSize: PAGE_SIZE,
    watch: (count, observer) => watchTeamChats(account.backend, account, count, observer),
  });
  // The saved messages of a chat go when it leaves the list.
  list.store.subscribe(({ items }, before) => {
    const listed = new Set(items.map(({ id }) => id));
    const gone = before.items.filter(({ id }) => !listed.has(id));
    for (const { id } of gone) forgetMessages(account, id);
  });
  return list;
}

/** One chat, which the list may not hold yet. It fails as `forbidden` once the user is out of it. */
export function openTeamChat(account: Account, chatId: string): LiveList<TeamChat> {
  return openLiveList(account, {
    pageSize: 1,
    watch: (_count, observer) =>
      watchTeamChat(account.backend, chatId, {
        ...asList(observer),
        error(error) {
          if (error.reason === 'forbidden') forgetMessages(account, chatId);
          observer.error(error);
        },
      }),
  });
}

/** The chats that got a message between two states of the list. A first load brings no news. */
export function withNewMessage(now: ListState<TeamChat>, before: ListState<TeamChat>): TeamChat[] {
  if (now.items === before.items || before.source === 'none') return [];
  const known = new Map(before.items.map((chat) => [chat.id, chat.lastMessageAt]));
  // A chat that is older than the whole page was only scrolled to.
  const pageEnd = before.items.length >= PAGE_SIZE ? before.items.at(-1)?.lastMessageAt : undefined;
  return now.items.filter((chat) => chat.lastMessageAt > (known.get(chat.id) ?? pageEnd ?? 0));
}
