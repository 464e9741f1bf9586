import { useCallback, type ReactElement } from 'react';
import { CustomerForm } from '@/components/clients/card/customer-form';
import { WithCustomer } from '@/components/clients/with-customer';
import type { ScreenProps } from '@/navigation/routes';

export function EditCustomerScreen({
  route,
  navigation,
}: ScreenProps<'EditCustomer'>): ReactElement {
  const { customerId, number } = route.params;
  const leave = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <WithCustomer by="customer" id={customerId}>
      {(customer) => <CustomerForm customer={customer} number={number} onSaved={leave} />}
    </WithCustomer>
  );
}
