import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import type { DatePickerProps } from '@/platform/date-picker';

const asInput = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={asInput(props.value)}
      max={asInput(props.maximumDate)}
      onChange={({ target }) => target.value && props.onChange(parseISO(target.value))}
      style={{
        height: TOUCH,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.lg,
        background: colors.input,
        color: colors.strong,
        colorScheme: scheme,
        font: '16px Roboto, system-ui',
      }}
    />
  );
}
