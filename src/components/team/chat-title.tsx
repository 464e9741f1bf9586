import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { HeaderTitle } from '@/components/ui/header-title';
import { useChatTitle, useTypingText } from '@/hooks/use-team-chat';
import { ChatAvatar } from './chat-avatar';

interface ChatTitleProps {
  chat: TeamChat;
  /** The other person of a direct chat, while they work here. */
  colleague: User | undefined;
}

export function ChatTitle({ chat, colleague }: ChatTitleProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const title = useChatTitle()(chat);
  const typing = useTypingText(chat);
  const group = chat.type === 'group';
  const detail = group
    ? t('group.memberCount', { count: chat.memberIds.length })
    : colleague && t('common:extension', { extension: colleague.extension });
  return (
    <HeaderTitle
      title={title}
      detail={typing ?? detail}
      detailTone={typing ? 'primary' : 'muted'}
      picture={<ChatAvatar title={title} group={group} />}
    />
  );
}
