import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHANNELS } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { iconSize, space } from '@/constants/tokens';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import { ChannelIcon } from '../channel-icon';

interface CustomerRowProps {
  customer: Customer;
  onPress: () => void;
}

export function CustomerRow({ customer, onPress }: CustomerRowProps): ReactElement {
  const used = Object.values(customer.conversations).map(({ channel }) => channel);
  const contacts = [...customer.phones, ...customer.emails, ...customer.claimedEmails];
  return (
    <Row
      title={useCustomerTitle()(customer)}
      detail={contacts.join(' · ') || undefined}
      leading={<Avatar name={customer.name} />}
      trailing={
        <View style={styles.channels}>
          {CHANNELS.filter((channel) => used.includes(channel)).map((channel) => (
            <ChannelIcon key={channel} channel={channel} size={iconSize.md} />
          ))}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ channels: { flexDirection: 'row', gap: space.xxs } });
