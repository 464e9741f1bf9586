import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '@/constants/colors';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface BannerProps {
  text: string;
  accent?: Accent;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
  /** Rounded, for use inside a card or a sheet. Otherwise it is a strip across the screen. */
  inset?: boolean;
}

export function Banner({
  text,
  accent = 'warning',
  icon = IconAlertTriangle,
  action,
  inset,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().colors[`${accent}Tint`];
  return (
    <View style={[styles.banner, inset && styles.inset, { backgroundColor }]}>
      <Icon glyph={icon} tone={accent} />
      <Text role="alert" aria-live="polite" variant="detail" tone={accent} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="detail" weight="bold" tone={accent}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  inset: { borderRadius: radius.lg, paddingHorizontal: space.md },
  text: { flex: 1, paddingVertical: 10 },
  action: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'flex-end', justifyContent: 'center' },
});
