import { useNavigation } from '@react-navigation/native';
import IconArrowMerge from '@tabler/icons-react-native/IconArrowMerge';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Customer } from '@schemas/customer';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import { Screen } from '@/navigation/screen';
import { ContactsCard } from './contacts-card';
import { ConversationsCard } from './conversations-card';

export function CustomerDetails({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const title = useCustomerTitle()(customer);
  const params = { customerId: customer.id };
  const edit = (): void => navigation.navigate('EditCustomer', params);

  return (
    <Screen
      title={t('card.title')}
      right={<IconButton icon={IconPencil} label={t('card.edit')} onPress={edit} />}
    >
      <Card>
        <View style={styles.person}>
          <Avatar name={customer.name} size={72} />
          <Text selectable centered variant="title" tone="strong" style={styles.name}>
            {title}
          </Text>
        </View>
        <Button
          icon={IconHistory}
          label={t('card.history')}
          onPress={() => navigation.navigate('History', params)}
        />
      </Card>
      <ContactsCard customer={customer} />
      <ConversationsCard customer={customer} />
      <Card flush>
        <Row
          wrap
          title={t('merge.action')}
          detail={t('merge.actionHint')}
          leading={<Icon glyph={IconArrowMerge} size="lg" tone="primary" />}
          trailing={<Icon glyph={IconChevronRight} tone="muted" />}
          onPress={() => navigation.navigate('MergeCustomers', params)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: space.md },
  name: { alignSelf: 'stretch' },
});
