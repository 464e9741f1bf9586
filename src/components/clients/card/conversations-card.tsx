import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '@schemas/customer';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useThreads } from '@/hooks/use-threads';
import { ChannelIcon } from '../channel-icon';

export function ConversationsCard({ customer }: { customer: Customer }): ReactElement | null {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const nameOf = useEmployeeName();
  const threads = useThreads(customer);
  if (threads.length === 0) return null;
  return (
    <Card flush title={t('card.conversations')} icon={IconMessages}>
      {threads.map(({ id, channel, label, assigneeId }) => (
        <Row
          key={id}
          title={label}
          detail={assigneeId ? nameOf(assigneeId) : t('card.unassigned')}
          leading={<ChannelIcon channel={channel} />}
          trailing={<Icon glyph={IconChevronRight} tone="muted" />}
          onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        />
      ))}
    </Card>
  );
}
