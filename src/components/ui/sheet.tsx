import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Icon, type Glyph } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { ToastHost } from './toast';

const RISE = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: '280ms',
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  icon?: Glyph;
  /** No side padding, for content made of rows. */
  flush?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  open,
  onClose,
  title,
  icon,
  flush,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  // A modal lies over every screen, so it steps aside when an incoming call takes the focus.
  const focused = useIsFocused();
  if (!open || !focused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.huge }]}
        />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom }, still ? undefined : RISE]}
        >
          <View style={styles.heading}>
            {icon && <Icon glyph={icon} tone="primary" size="lg" />}
            <Text role="heading" variant="title" tone="strong" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={IconX} tone="muted" label={t('dismiss')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={flush ? styles.rows : styles.body}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1, paddingVertical: space.md },
  body: { padding: space.lg, gap: space.lg },
  rows: { paddingVertical: space.sm },
  footer: {
    gap: space.sm,
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
