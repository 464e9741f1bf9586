import { useNavigation } from '@react-navigation/native';
import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClientConversation } from '@schemas/conversation';
import { ChannelIcon } from '@/components/clients/channel-icon';
import { WaitingTime } from '@/components/clients/waiting-time';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { iconSize, space } from '@/constants/tokens';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import { useEmployeeName } from '@/hooks/use-employee-name';

interface TeamConversationRowProps {
  conversation: ClientConversation;
  busy: boolean;
  onTakeOver: () => void;
}

export function TeamConversationRow({
  conversation,
  busy,
  onTakeOver,
}: TeamConversationRowProps): ReactElement {
  const { t } = useTranslation('supervisor');
  const navigation = useNavigation();
  const [nameOf, titleOf] = [useEmployeeName(), useCustomerTitle()];
  const { id, channel, assigneeId, unansweredAt } = conversation;
  return (
    <Row
      title={titleOf({ id: conversation.customerId, name: conversation.customerName })}
      leading={<ChannelIcon channel={channel} size={iconSize.xl} />}
      detail={
        <>
          <View style={styles.assignee}>
            <Icon glyph={IconUser} size="sm" tone="muted" />
            <Text variant="detail" tone="muted" numberOfLines={1} style={styles.name}>
              {assigneeId && nameOf(assigneeId)}
            </Text>
          </View>
          {unansweredAt !== null && <WaitingTime since={unansweredAt} />}
        </>
      }
      action={
        <Button
          compact
          variant={unansweredAt === null ? 'outline' : 'tinted'}
          label={t('team.takeOver')}
          busy={busy}
          onPress={onTakeOver}
        />
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

const styles = StyleSheet.create({
  assignee: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
