import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { fills, type Accent } from '@/constants/colors';
import { radius, shadow, space } from '@/constants/tokens';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const GLYPHS: Record<Accent, Glyph> = {
  primary: IconCircleCheck,
  info: IconInfoCircle,
  warning: IconAlertCircle,
  danger: IconAlertCircle,
};

const config: ToastConfig = {
  notice: ({ text1, props: { accent } }: { text1?: string; props: { accent?: Accent } }) =>
    accent && (
      <View style={[styles.toast, { backgroundColor: fills[accent] }]}>
        <Icon glyph={GLYPHS[accent]} tone="onFill" />
        <Text role="alert" variant="detail" weight="medium" tone="onFill" style={styles.text}>
          {text1}
        </Text>
      </View>
    ),
};

export function showToast(text: string, accent: Accent = 'primary'): void {
  Toast.show({ text1: text, props: { accent } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Where toasts appear. It takes no touches, so a toast never blocks a call control. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={config} type="notice" topOffset={top + space.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    boxShadow: shadow.lg,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
