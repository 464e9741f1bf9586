import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallOutcome, CallStats } from '@schemas/call-stats';
import { Text } from '@/components/ui/text';
import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { answerRate } from '@/services/supervisor/periods';

function Tile({
  label,
  value,
  accent,
}: {
  label: string;
  value: string;
  accent: Accent;
}): ReactElement {
  const backgroundColor = useTheme().colors[`${accent}Tint`];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="headline" weight="bold" tone={accent} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" weight="medium" tone={accent} centered>
        {label}
      </Text>
    </View>
  );
}

export function Totals({ stats }: { stats: CallStats[] }): ReactElement {
  const { t, i18n } = useTranslation('supervisor');
  const sum = (outcome: CallOutcome): number =>
    stats.reduce((total, agent) => total + agent[outcome], 0);
  const [accepted, missed] = [sum('accepted'), sum('missed')];
  return (
    <View style={styles.tiles}>
      <Tile
        accent="primary"
        label={t('stats.accepted')}
        value={accepted.toLocaleString(i18n.language)}
      />
      <Tile
        accent="danger"
        label={t('stats.missed')}
        value={missed.toLocaleString(i18n.language)}
      />
      <Tile accent="info" label={t('stats.rate')} value={`${answerRate({ accepted, missed })}%`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm, padding: space.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.lg,
  },
});
