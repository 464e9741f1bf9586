import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useOnline } from '@/hooks/use-services';
import { themedStyles, useTheme } from '@/lib/theme';

export function DayMarker({ at }: { at: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="caption" weight="semibold" tone="muted">
        {useDates().day(at)}
      </Text>
    </View>
  );
}

export function UnreadMarker(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="caption" weight="semibold" tone="primary">
        {t('timeline.unread')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** At an end of the loaded messages that has more beyond it. */
export function LoadingMarker(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useOnline()) return null;
  return <ActivityIndicator aria-label={t('loading')} color={colors.green} style={styles.more} />;
}

export function SkeletonBubbles(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {([55, 70, 45, 60, 35, 65] as const).map((width, index) => (
        <View
          key={width}
          style={[styles.blank, { width: `${width}%` }, index % 3 === 2 && styles.own]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.md,
    marginBottom: space.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.green },
  more: { padding: space.lg },
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
  },
  blank: { height: space.huge, borderRadius: radius.xl, backgroundColor: colors.card },
  own: { alignSelf: 'flex-end' },
}));
