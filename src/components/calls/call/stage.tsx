import { useNavigation } from '@react-navigation/native';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Accent } from '@/constants/colors';
import { space, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { useShortScreen } from '../use-short-screen';

interface StageProps {
  /** The colour of the light behind the caller. Null once the call is simply over. */
  mood: Accent | null;
  corner?: ReactNode;
  /** Pinned over the caller. */
  above?: ReactNode;
  /** Pinned at the bottom, so that a call can always be ended without scrolling. */
  controls: ReactNode;
  children: ReactNode;
}

/** The frame that the incoming, in-call and ended screens share. */
export function Stage({ mood, corner, above, controls, children }: StageProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const gap = useShortScreen() ? space.sm : space.xl;
  const glow = mood ? colors[`${mood}Tint`] : colors.input;

  return (
    <View style={[styles.stage, { backgroundColor: colors.page }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="call-glow" cx="50%" cy="26%" r="70%">
            <Stop offset="0.25" stopColor={glow} />
            <Stop offset="1" stopColor={colors.page} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#call-glow)" />
      </Svg>
      <View style={[styles.bar, { marginTop: top }]}>
        <IconButton
          icon={IconChevronDown}
          label={t('call.minimise')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.line}>
          <Icon glyph={IconLock} size="sm" tone="muted" />
          <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>
            {t('call.line')}
          </Text>
        </View>
        <View style={styles.corner}>{corner}</View>
      </View>
      {above ? <View style={styles.column}>{above}</View> : null}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <View style={[styles.column, { gap, paddingBottom: bottom + gap + space.xs }]}>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  corner: { width: TOUCH, alignItems: 'center' },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingHorizontal: space.lg },
});
