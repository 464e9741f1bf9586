import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationStatus } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { Avatar } from '@/components/ui/avatar';
import { HeaderTitle } from '@/components/ui/header-title';
import { Tappable } from '@/components/ui/tappable';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import type { Thread } from '@/hooks/use-threads';
import { ChannelIcon } from '../channel-icon';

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
    <Tappable
      accessibilityHint={t('menu.card')}
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
    >
      <HeaderTitle
        title={useCustomerTitle()(customer)}
        detail={facts.filter(Boolean).join(' · ') || customer.phones[0]}
        picture={
          thread ? <ChannelIcon channel={thread.channel} /> : <Avatar name={customer.name} />
        }
      />
    </Tappable>
  );
}
