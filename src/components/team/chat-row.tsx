import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { previewOf } from '@schemas/message';
import { describePreview } from '@schemas/push';
import { readBy, type TeamChat } from '@schemas/team-chat';
import { StateMark } from '@/components/chat/bubble/stamp';
import { UnreadBadge } from '@/components/ui/badge';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useDraft } from '@/hooks/use-draft';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useWorkspace } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useChatTitle, useTypingText } from '@/hooks/use-team-chat';
import { hasContent } from '@/services/chat/drafts';
import { unreadIn } from '@/services/chat/read-markers';
import type { OutboxItem } from '@/services/outbox/queue';
import { ChatAvatar } from './chat-avatar';

export const ROW_AVATAR = 48;

/** The chat's unsent message that matters most: a failed one, or else the latest. */
function useUnsent(chatId: string): OutboxItem | undefined {
  return useStore(useWorkspace().chat.outbox.store, ({ items }) => {
    const unsent = items.filter(
      (item) => item.conversationId === chatId && item.sendState !== 'sent',
    );
    return unsent.find((item) => item.sendState === 'failed') ?? unsent.at(-1);
  });
}

function LastLine({ chat, unread }: { chat: TeamChat; unread: number }): ReactElement {
  const { t } = useTranslation('chat');
  const [{ language }] = useSettings();
  const { userId } = useWorkspace().account;
  const nameOf = useEmployeeName();
  const [typing, draft, unsent] = [useTypingText(chat), useDraft(chat.id), useUnsent(chat.id)];

  function parts(): [lead: string, tone: Tone, text?: string] {
    if (typing) return [typing, 'primary'];
    if (unsent && unread === 0)
      return [t('list.you'), 'text', describePreview(previewOf(unsent), language)];
    if (hasContent(draft) && unread === 0) {
      return [t('list.draft'), 'danger', describePreview(previewOf(draft), language)];
    }
    const { preview, type } = chat;
    if (!preview) return [t('timeline.empty'), 'muted'];
    const text = describePreview(preview, language);
    if (preview.authorId === userId) return [t('list.you'), 'text', text];
    const [firstName = ''] = nameOf(preview.authorId).split(' ');
    return type === 'group' ? [firstName, 'text', text] : [text, 'muted'];
  }

  const [lead, tone, text] = parts();
  return (
    <Text variant="detail" tone="muted" numberOfLines={1} style={styles.grow}>
      <Text variant="detail" tone={tone}>
        {text === undefined ? lead : `${lead}: `}
      </Text>
      {text}
    </Text>
  );
}

export function ChatRow({ chat, onPress }: { chat: TeamChat; onPress: () => void }): ReactElement {
  const { account, chat: service } = useWorkspace();
  const { userId } = account;
  const title = useChatTitle()(chat);
  const unread = useStore(service.markers.seen, (seen) => unreadIn(chat, userId, seen));
  const read = readBy(chat, { authorId: userId, sentAt: chat.lastMessageAt }).length > 0;
  const ticks = chat.preview?.authorId === userId && (read ? 'read' : 'sent');
  const state = useUnsent(chat.id)?.sendState ?? ticks;

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <ChatAvatar title={title} group={chat.type === 'group'} size={ROW_AVATAR} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            weight={unread > 0 ? 'bold' : 'medium'}
            tone="strong"
            numberOfLines={1}
            style={styles.grow}
          >
            {title}
          </Text>
          {state && <StateMark state={state} />}
          <Text variant="caption" tone={unread > 0 ? 'primary' : 'muted'}>
            {useDates().recent(chat.lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <LastLine chat={chat} unread={unread} />
          <UnreadBadge count={unread} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lines: { flex: 1, gap: space.xxs },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
});
