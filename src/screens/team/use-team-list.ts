import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { matchesSearch } from '@schemas/search';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import type { ListView } from '@/hooks/use-live-list';
import { useDirectory, useWorkspace } from '@/hooks/use-services';
import { useChatTitle } from '@/hooks/use-team-chat';
import { findColleagues } from '@/services/directory/find-colleagues';

export type TeamListItem = { id: string } & (
  | { section: 'chats'; chat: TeamChat }
  | { section: 'colleagues'; colleague: User }
  /** A chat that the user is no longer in, and that holds a message they could not send. */
  | { section: 'unsent' }
);

export function useTeamList(query: string): { items: TeamListItem[]; list: ListView<TeamChat> } {
  const { account, chat: service } = useWorkspace();
  const { store, loadMore, retry } = service.chats;
  const list = useStore(store);
  const { colleagues } = useDirectory();
  const titleOf = useChatTitle();
  const failedIn = useStore(
    service.outbox.store,
    useShallow(({ items }) =>
      items
        .filter(({ kind, sendState }) => kind === 'team' && sendState === 'failed')
        .map(({ conversationId }) => conversationId),
    ),
  );

  const searching = query.trim() !== '';
  const incomplete = searching && list.hasMore && !list.loading && !list.error;
  useEffect(() => {
    if (incomplete) loadMore();
  }, [incomplete, loadMore]);

  // A direct chat that a colleague opened and never wrote in is no news.
  const chats = list.items.filter(
    (chat) => chat.type === 'group' || chat.preview || chat.createdBy === account.userId,
  );
  const asItem = (chat: TeamChat): TeamListItem => ({ id: chat.id, section: 'chats', chat });

  function everything(): TeamListItem[] {
    const stranded = [...new Set(failedIn)].filter(
      (id) => list.source !== 'none' && !list.items.some((chat) => chat.id === id),
    );
    return [...stranded.map((id) => ({ id, section: 'unsent' as const })), ...chats.map(asItem)];
  }

  function found(): TeamListItem[] {
    const people = new Map(findColleagues(colleagues, query).map((user) => [user.id, user]));
    const withFound = (chat: TeamChat): boolean =>
      chat.type === 'direct' && chat.memberIds.some((id) => people.delete(id));
    return [
      ...chats.filter((chat) => withFound(chat) || matchesSearch(titleOf(chat), query)).map(asItem),
      ...[...people].map(([id, colleague]) => ({ id, section: 'colleagues' as const, colleague })),
    ];
  }

  return { items: searching ? found() : everything(), list: { ...list, loadMore, retry } };
}
