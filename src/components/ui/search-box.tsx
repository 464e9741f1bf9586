import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';

const LONGEST_QUERY = 100;

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_QUERY}
      leading={<Icon glyph={IconSearch} tone="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={IconX}
            size="md"
            tone="muted"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
