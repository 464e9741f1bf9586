import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { useDates } from '@/hooks/use-dates';
import { useTheme } from '@/lib/theme';
import type { DatePickerProps } from '../date-picker';

export function PhoneDatePicker({ label, onChange, ...range }: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { i18n } = useTranslation();
  const shown = useDates().date(range.value.getTime());
  const picker = { ...range, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  // Android's picker is a dialog, so it needs a button. iOS draws its own.
  if (Platform.OS === 'android') {
    return (
      <Button
        variant="outline"
        icon={IconCalendar}
        label={shown}
        aria-label={`${label} ${shown}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      aria-label={label}
      locale={i18n.language}
      themeVariant={scheme}
      accentColor={colors.primary}
    />
  );
}
