import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConversationStatus } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { space } from '@/constants/tokens';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import type { Thread } from '@/hooks/use-threads';
import { ChannelIcon } from '../channel-icon';

const DISC = 36;

interface CustomerTitleProps {
  customer: Customer;
  thread?: Thread;
  status?: ConversationStatus;
}

/** Heads a conversation and leads to the customer's card. */
export function CustomerTitle({ customer, thread, status }: CustomerTitleProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const facts = [thread && t(`channels.${thread.channel}`), status && t(`statuses.${status}`)];
  return (
    <Row
      title={useCustomerTitle()(customer)}
      detail={facts.filter(Boolean).join(' · ') || customer.phones[0]}
      accessibilityHint={t('menu.card')}
      leading={
        thread ? (
          <ChannelIcon channel={thread.channel} size={DISC} />
        ) : (
          <Avatar name={customer.name} size={DISC} />
        )
      }
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      style={styles.bare}
    />
  );
}

const styles = StyleSheet.create({
  bare: { gap: space.sm, paddingHorizontal: 0, paddingVertical: 0 },
});
