import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '@schemas/user';
import { space } from '@/constants/tokens';
import { useDirectory } from '@/hooks/use-services';
import { findColleagues } from '@/services/directory/find-colleagues';
import { Avatar } from './avatar';
import { CheckMark } from './check-mark';
import { Row } from './row';
import { SearchBox } from './search-box';
import { Text } from './text';

/** In a large company, search reaches the rest. */
const MOST_SHOWN = 40;

interface ColleaguePickerProps {
  /** `checkbox` where several can be picked. */
  role: 'checkbox' | 'radio';
  selectedIds: string[];
  excludedIds?: string[];
  onPick: (colleague: User) => void;
}

/** A search box over the active colleagues. Put it inside something that scrolls. */
export function ColleaguePicker({
  role,
  selectedIds,
  excludedIds = [],
  onPick,
}: ColleaguePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colleagues } = useDirectory();
  const [query, setQuery] = useState('');
  const found = useMemo(() => findColleagues(colleagues, query), [colleagues, query]).filter(
    (colleague) => !excludedIds.includes(colleague.id),
  );
  const hidden = found.length - MOST_SHOWN;

  return (
    <View>
      <View style={styles.padded}>
        <SearchBox label={t('searchColleagues')} value={query} onChange={setQuery} />
      </View>
      {found.slice(0, MOST_SHOWN).map((colleague) => {
        const checked = selectedIds.includes(colleague.id);
        return (
          <Row
            key={colleague.id}
            role={role}
            aria-checked={checked}
            title={colleague.displayName}
            detail={t('extension', { extension: colleague.extension })}
            leading={<Avatar name={colleague.displayName} />}
            trailing={<CheckMark checked={checked} />}
            onPress={() => onPick(colleague)}
          />
        );
      })}
      {(found.length === 0 || hidden > 0) && (
        <Text variant="detail" tone="muted" centered style={styles.padded}>
          {hidden > 0 ? t('moreColleagues', { count: hidden }) : t('nobodyFound')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
