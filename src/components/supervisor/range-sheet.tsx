import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rangeFault } from '@schemas/call-stats';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { usePhone } from '@/hooks/use-services';
import { rangeOf, type Days } from '@/services/supervisor/periods';

interface RangeSheetProps {
  initial: Days;
  onPick: (days: Days) => void;
  onClose: () => void;
}

export function RangeSheet({ initial, onPick, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation('supervisor');
  const { DatePicker } = usePhone().platform;
  const [today] = useState(() => new Date());
  const [days, setDays] = useState(initial);
  const fault = rangeFault(rangeOf(days));

  function apply(): void {
    onPick(days);
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('range.title')}
      icon={IconCalendar}
      footer={<Button label={t('range.apply')} disabled={fault !== null} onPress={apply} />}
    >
      {(['first', 'last'] as const).map((end) => (
        <View key={end} style={styles.field}>
          <Text aria-hidden weight="medium">
            {t(`range.${end}`)}
          </Text>
          <DatePicker
            label={t(`range.${end}`)}
            value={new Date(days[end])}
            maximumDate={today}
            onChange={(date) => setDays((before) => ({ ...before, [end]: date.getTime() }))}
          />
        </View>
      ))}
      {fault && <Banner inset accent="danger" text={t(`reasons.${fault}`)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
