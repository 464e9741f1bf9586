import IconUserSearch from '@tabler/icons-react-native/IconUserSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearch } from '@/components/clients/list/customer-search';
import { EmptyState } from '@/components/ui/empty-state';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function AddNumberScreen({ route, navigation }: ScreenProps<'AddNumber'>): ReactElement {
  const { t } = useTranslation('inbox');
  const { number } = route.params;
  return (
    <Screen title={t('addNumber.title')} layout="fill">
      <CustomerSearch
        onPick={({ id }) => navigation.replace('EditCustomer', { customerId: id, number })}
      >
        <EmptyState icon={IconUserSearch} title={number} text={t('addNumber.hint')} />
      </CustomerSearch>
    </Screen>
  );
}
