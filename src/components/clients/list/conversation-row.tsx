import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClientConversation, ConversationStatus } from '@schemas/conversation';
import { previewOf } from '@schemas/message';
import { describePreview } from '@schemas/push';
import { Badge, UnreadBadge } from '@/components/ui/badge';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Fill } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import { useDates } from '@/hooks/use-dates';
import { useDraft } from '@/hooks/use-draft';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useMe } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { hasContent } from '@/services/chat/drafts';
import { ChannelIcon } from '../channel-icon';
import { WaitingTime } from '../waiting-time';

const STATUS_FILLS: Record<ConversationStatus, Fill> = {
  unattended: 'warning',
  private: 'teal',
  closed: 'neutral',
};

export function ConversationRow({
  conversation,
}: {
  conversation: ClientConversation;
}): ReactElement {
  const { t } = useTranslation(['inbox', 'chat']);
  const navigation = useNavigation();
  const [{ language }] = useSettings();
  const [me, nameOf, titleOf, dates] = [useMe(), useEmployeeName(), useCustomerTitle(), useDates()];
  const { id, channel, status, assigneeId, preview, unread, unansweredAt } = conversation;
  const draft = useDraft(id);
  const isNew = unread > 0;
  const drafted = !isNew && hasContent(draft);
  const said = describePreview(drafted ? previewOf(draft) : preview, language);

  return (
    <Tappable
      testID="conversation"
      style={styles.row}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <View role="img" aria-label={t(`channels.${channel}`)}>
        <ChannelIcon channel={channel} />
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            weight={isNew ? 'bold' : 'medium'}
            tone="strong"
            numberOfLines={1}
            style={styles.wide}
          >
            {titleOf({ id: conversation.customerId, name: conversation.customerName })}
          </Text>
          <Text variant="caption" tone={isNew ? 'primary' : 'muted'}>
            {dates.recent(conversation.lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="detail"
            tone={isNew ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.wide}
          >
            {drafted && <Text variant="detail" tone="danger">{`${t('chat:list.draft')}: `}</Text>}
            {!drafted && preview.authorType === 'employee' ? t('list.reply', { said }) : said}
          </Text>
          <UnreadBadge count={unread} />
        </View>
        <View style={[styles.line, styles.facts]}>
          <Badge label={t(`statuses.${status}`)} fill={STATUS_FILLS[status]} />
          {unansweredAt !== null && <WaitingTime since={unansweredAt} />}
          {assigneeId !== null && assigneeId !== me.id && (
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.wide}>
              {nameOf(assigneeId)}
            </Text>
          )}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lines: { flex: 1 },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  facts: { marginTop: space.xs, flexWrap: 'wrap' },
  wide: { flex: 1 },
});
