import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/colors';
import { iconSize, radius, space } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { useShortScreen } from '../use-short-screen';

interface RoundButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** The larger, solid look of answering and hanging up. */
  fill?: 'primary' | 'danger' | 'neutral';
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon: Shape,
  label,
  fill,
  on,
  ...tap
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const size = (useShortScreen() ? 56 : 68) + (fill ? 8 : 0);
  const [ground, ink] = on ? [colors.strong, colors.page] : [colors.mutedFill, colors.onFill];
  const disc = { width: size, height: size, backgroundColor: fill ? fills[fill] : ground };
  return (
    <Tappable
      {...tap}
      // Phones read a toggle's state from the first, browsers from the second.
      accessibilityState={{ selected: on }}
      aria-pressed={on}
      feel={fill ? 'medium' : 'light'}
      style={styles.button}
    >
      <View aria-hidden style={[styles.disc, disc]}>
        <Shape size={fill ? iconSize.xl : 28} color={ink} strokeWidth={1.75} />
      </View>
      <Text variant="detail" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', alignItems: 'flex-start' },
  button: { width: '33%', alignItems: 'center', gap: space.xs + space.xxs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
