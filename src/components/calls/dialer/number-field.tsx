import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { fontWeight, typography } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import type { TypedNumber } from './use-typed-number';

function sizeFor({ length }: string): number {
  if (length === 0 || length > 20) return typography.title.fontSize;
  return length > 14 ? typography.headline.fontSize : typography.display.fontSize;
}

interface NumberFieldProps {
  typed: TypedNumber;
  /** Enter on a hardware keyboard. */
  onSubmit: () => void;
}

/** A real text field, for the caret and the system's paste, that never opens the keyboard. */
export function NumberField({ typed, onSubmit }: NumberFieldProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={t('dialer.number')}
      placeholder={t('dialer.placeholder')}
      placeholderTextColor={colors.muted}
      selectionColor={colors.green}
      value={typed.text}
      onChangeText={typed.setText}
      selection={typed.selection}
      onSelectionChange={({ nativeEvent }) => typed.select(nativeEvent.selection)}
      onSubmitEditing={onSubmit}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={1.3}
      style={[styles.field, { color: colors.strong, fontSize: sizeFor(typed.text) }]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    height: 52,
    padding: 0,
    textAlign: 'center',
    fontWeight: fontWeight.medium,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
