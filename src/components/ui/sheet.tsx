import { useFocusEffect } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/tokens';
import { useTap } from '@/hooks/use-tap';
import { themedStyles } from '@/lib/theme';
import { Icon, type Glyph } from './icon';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

const RISE = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: '280ms',
  animationTimingFunction: 'ease-out',
} as const;

interface PanelProps {
  onClose: () => void;
  title: string;
  icon?: Glyph;
  /** No side padding, for content made of rows. */
  flush?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function useAndroidBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const handler = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => handler.remove();
    }, [onBack]),
  );
}

function Panel({ onClose, title, icon, flush, footer, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const tapOutside = useTap(onClose);
  useAndroidBack(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={tapOutside}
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
  );
}

export function Sheet({ open, ...panel }: PanelProps & { open: boolean }): ReactElement | null {
  useEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);
  if (!open) return null;
  return (
    <Overlay label={panel.title}>
      <Panel {...panel} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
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
