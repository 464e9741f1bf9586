import { useNavigation } from '@react-navigation/native';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Header, type HeaderProps } from './header';

interface ScreenFrameProps extends Omit<HeaderProps, 'left'> {
  /**
   * `cards`: a padded column that scrolls. `fill`: the content lays itself out. Both stay clear
   * of the keyboard and the home bar. `bare`: the content sees to those too, as a chat does.
   */
  layout?: 'cards' | 'fill' | 'bare';
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that is pushed over Home. */
export function Screen({
  layout = 'cards',
  footer,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const back = (
    <IconButton icon={IconArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />
  );

  if (layout === 'bare') {
    return (
      <View style={styles.page}>
        <Header {...header} left={back} />
        {children}
      </View>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <Header {...header} left={back} />
      {layout === 'cards' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={[{ height: bottom }, !!footer && styles.underFooter]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  cards: { flexGrow: 1, padding: space.md, gap: space.md },
  footer: {
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  underFooter: { backgroundColor: colors.card },
}));
