import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { Text } from '@/components/ui/text';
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
    <View style={styles.title}>
      <ChatAvatar title={title} group={group} />
      <View style={styles.lines}>
        <Text role="heading" weight="semibold" tone="strong" numberOfLines={1}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" tone={typing ? 'primary' : 'muted'} numberOfLines={1}>
            {typing ?? detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1 },
});
