import { useNavigation } from '@react-navigation/native';
import IconArrowMerge from '@tabler/icons-react-native/IconArrowMerge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '@schemas/customer';
import { CustomerSearch } from '@/components/clients/list/customer-search';
import { WithCustomer } from '@/components/clients/with-customer';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { showToast } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { useRefreshCustomerNumbers } from '@/hooks/use-customer-by-number';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

function PickDuplicate({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const [titleOf, refreshNumbers] = [useCustomerTitle(), useRefreshCustomerNumbers()];
  const [duplicate, setDuplicate] = useState<Customer | null>(null);
  const merge = useAction('inbox.mergeCustomers', { onSuccess: refreshNumbers });
  const name = titleOf(customer);

  function finish(): void {
    showToast(t('merge.done'));
    navigation.goBack();
  }

  return (
    <Screen title={t('merge.title')} layout="fill">
      <CustomerSearch exceptId={customer.id} onPick={setDuplicate}>
        <EmptyState
          icon={IconArrowMerge}
          title={t('merge.find')}
          text={t('merge.hint', { name })}
        />
      </CustomerSearch>
      {duplicate && (
        <ConfirmSheet
          open
          onClose={() => setDuplicate(null)}
          title={t('merge.confirmTitle')}
          text={t('merge.confirmText', { name, duplicate: titleOf(duplicate) })}
          confirmLabel={t('merge.confirm')}
          busy={merge.isPending}
          onConfirm={() =>
            merge.mutate(
              { customerId: customer.id, duplicateId: duplicate.id },
              { onSuccess: finish },
            )
          }
        />
      )}
    </Screen>
  );
}

export function MergeCustomersScreen({ route }: ScreenProps<'MergeCustomers'>): ReactElement {
  return (
    <WithCustomer by="customer" id={route.params.customerId}>
      {(customer) => <PickDuplicate customer={customer} />}
    </WithCustomer>
  );
}
