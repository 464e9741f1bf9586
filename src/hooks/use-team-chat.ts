import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { TeamChat } from '@schemas/team-chat';
import { unreadIn } from '@/services/chat/read-markers';
import { openTeamChat } from '@/services/chat/team-chats';
import { reportTyping } from '@/services/chat/typing';
import { useEmployeeName } from './use-employee-name';
import { useLiveList } from './use-live-list';
import { useWorkspace } from './use-services';

/** One chat, live. `lost` says that the user is no longer in it. */
export function useTeamChat(chatId: string): { chat: TeamChat | undefined; lost: boolean } {
  const { account, chat: service } = useWorkspace();
  const listed = useStore(service.chats.store, ({ items }) =>
    items.find(({ id }) => id === chatId),
  );
  const own = useLiveList(useCallback(() => openTeamChat(account, chatId), [account, chatId]));
  const refused = own.error?.reason === 'forbidden';
  // The list must agree, since a dead sign-in is refused too.
  useEffect(() => {
    if (refused) service.chats.retry();
  }, [refused, service]);
  const lost = refused && !listed;
  useEffect(() => reportTyping(account, service.drafts, chatId), [account, service, chatId]);
  return { chat: lost ? undefined : (listed ?? own.items[0]), lost };
}

/** A group's name, or the other person's. */
export function useChatTitle(): (chat: TeamChat) => string {
  const { userId } = useWorkspace().account;
  const nameOf = useEmployeeName();
  return (chat) => chat.name ?? nameOf(chat.memberIds.find((id) => id !== userId) ?? '');
}

/** Who is typing in a chat, in words. */
export function useTypingText({ id, type }: TeamChat): string | null {
  const { t } = useTranslation('chat');
  const nameOf = useEmployeeName();
  const [first, ...others] = useStore(useWorkspace().chat.typists, (all) => all[id]) ?? [];
  if (!first) return null;
  if (type === 'direct') return t('typing.direct');
  if (others.length > 0) return t('typing.several', { count: others.length + 1 });
  return t('typing.named', { name: nameOf(first) });
}

export function useTeamBadge(): number {
  const { account, chat } = useWorkspace();
  const seen = useStore(chat.markers.seen);
  return useStore(chat.chats.store, ({ items }) =>
    items.reduce((total, item) => total + unreadIn(item, account.userId, seen), 0),
  );
}
