import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Grey rows in the shape of the list that is loading. */
export function SkeletonRows({ count = 7 }: { count?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={still ? undefined : PULSE}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.block, { width: index % 2 ? '45%' : '60%' }]} />
            <View style={[styles.block, { width: index % 3 ? '80%' : '35%' }]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  block: { height: 12, borderRadius: radius.md, backgroundColor: colors.mutedFill },
  disc: { width: 40, height: 40, borderRadius: radius.full },
  lines: { flex: 1, gap: space.sm },
}));
