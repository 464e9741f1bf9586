import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { PRESET_NAMES, type Days, type Period } from '@/services/supervisor/periods';
import { RangeSheet } from './range-sheet';

interface PeriodPickerProps {
  period: Period;
  /** The days that the period stands for. */
  days: Days;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, days, onChange }: PeriodPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('supervisor');
  const [picking, setPicking] = useState(false);
  const isRange = typeof period !== 'string';
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t('period.label')} style={styles.presets}>
        <ChipRow>
          {PRESET_NAMES.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={t(`period.${preset}`)}
              selected={period === preset}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipRow>
      </View>
      <IconButton
        icon={IconCalendar}
        size="md"
        tone={isRange ? 'primary' : 'text'}
        label={t('range.title')}
        onPress={() => setPicking(true)}
        style={[styles.calendar, isRange && styles.chosen]}
      />
      {picking && <RangeSheet initial={days} onPick={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
  presets: { flex: 1, marginRight: space.xs },
  calendar: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
