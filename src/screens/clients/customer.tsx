import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconUserSearch from '@tabler/icons-react-native/IconUserSearch';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerDetails } from '@/components/clients/card/customer-details';
import { CustomerForm } from '@/components/clients/card/customer-form';
import { WithCustomer } from '@/components/clients/with-customer';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { ScreenProps } from '@/navigation/routes';

/** A customer's card, or the form that makes one for a number. */
export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation('inbox');
  const show = useCallback(
    (customerId: string) => navigation.replaceParams({ customerId }),
    [navigation],
  );

  if ('customerId' in route.params) {
    return (
      <WithCustomer by="customer" id={route.params.customerId}>
        {(customer) => <CustomerDetails customer={customer} />}
      </WithCustomer>
    );
  }
  const { number } = route.params;
  return (
    <CustomerForm key={number} customer={null} number={number} onSaved={show}>
      <Card flush>
        <Row
          wrap
          title={t('form.addToExisting')}
          leading={<Icon glyph={IconUserSearch} size="lg" tone="primary" />}
          trailing={<Icon glyph={IconChevronRight} tone="muted" />}
          onPress={() => navigation.replace('AddNumber', { number })}
        />
      </Card>
    </CustomerForm>
  );
}
