import IconUserSearch from '@tabler/icons-react-native/IconUserSearch';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Customer } from '@schemas/customer';
import { CardList } from '@/components/ui/card-list';
import { SearchBox } from '@/components/ui/search-box';
import { space } from '@/constants/tokens';
import { isSearchable, useCustomerSearch } from '@/hooks/use-customer-search';
import { useDebounced } from '@/hooks/use-debounced';
import { CustomerRow } from './customer-row';

interface ResultsProps {
  exceptId?: string;
  onPick: (customer: Customer) => void;
}

function Results({ query, exceptId, onPick }: ResultsProps & { query: string }): ReactElement {
  const { t } = useTranslation('inbox');
  const list = useCustomerSearch(query);
  return (
    <CardList
      items={list.items.filter(({ id }) => id !== exceptId)}
      list={list}
      keyOf={({ id }) => id}
      renderRow={(customer) => <CustomerRow customer={customer} onPress={() => onPick(customer)} />}
      empty={{ icon: IconUserSearch, title: t('search.empty'), text: t('search.emptyHint') }}
    />
  );
}

/** A search box over all of the company's customers. Its children show while it is empty. */
export function CustomerSearch({
  children,
  ...results
}: ResultsProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('inbox');
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed);
  return (
    <View style={styles.fill}>
      <View style={styles.box}>
        <SearchBox label={t('search.label')} value={typed} onChange={setTyped} />
      </View>
      {typed !== '' && isSearchable(query) ? <Results query={query} {...results} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, box: { padding: space.md } });
