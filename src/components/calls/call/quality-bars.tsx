import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import type { QualityGrade } from '@/services/call/status';

const HEIGHTS = [8, 13, 18];
const LOOKS = { good: [3, 'green'], fair: [2, 'amber'], poor: [1, 'red'] } as const;

export function QualityBars({ grade }: { grade: QualityGrade }): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const [lit, color] = LOOKS[grade];
  return (
    <View accessible role="img" aria-label={t(`quality.${grade}`)} style={styles.bars}>
      {HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[color] },
            index >= lit && styles.dim,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: radius.sm },
  dim: { opacity: 0.25 },
});
