import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { CallStats } from '@schemas/call-stats';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Accent } from '@/constants/colors';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

const BAR_HEIGHT = 12;
/** In percent of the width. One missed call among a thousand must still show. */
const THINNEST = 1;
const GAP = 0.6;

interface AgentBarProps {
  name: string;
  stats: CallStats;
  /** The calls of the busiest agent, whose bar is full. */
  most: number;
  onPress: () => void;
}

function Figure({
  count,
  glyph,
  accent,
}: {
  count: number;
  glyph: Glyph;
  accent: Accent;
}): ReactElement {
  const tone = count > 0 ? accent : 'muted';
  return (
    <View style={styles.figure}>
      <Icon glyph={glyph} size="sm" tone={tone} />
      <Text variant="detail" weight="semibold" tone={tone}>
        {count}
      </Text>
    </View>
  );
}

export function AgentBar({ name, stats, most, onPress }: AgentBarProps): ReactElement {
  const { t } = useTranslation('supervisor');
  const { colors } = useTheme();
  const { accepted, missed } = stats;
  const share = (count: number): number => count && Math.max(THINNEST, (100 * count) / most);
  const gap = accepted && missed && GAP;
  const green = Math.min(share(accepted), 100 - (missed && THINNEST) - gap);
  const red = Math.min(share(missed), 100 - green - gap);
  const bar = { height: BAR_HEIGHT, rx: radius.sm };

  return (
    <Tappable
      aria-label={t('chart.bar', { name, accepted, missed })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={styles.line}>
          <Text
            variant="detail"
            weight="medium"
            tone="strong"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Figure count={accepted} glyph={IconCheck} accent="primary" />
          <Figure count={missed} glyph={IconX} accent="danger" />
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...bar} width="100%" fill={colors.divider} />
          <Rect {...bar} width={`${green}%`} fill={colors.green} />
          <Rect {...bar} x={`${green + gap}%`} width={`${red}%`} fill={colors.red} />
        </Svg>
      </View>
      <Icon glyph={IconChevronRight} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  body: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  figure: { minWidth: 36, flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
