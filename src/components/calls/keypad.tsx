import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { radius, shadow, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { KEYPAD_LETTERS } from '@/services/contacts/keypad-letters';
import { haptic } from '@/utils/haptics';
import { useShortScreen } from './use-short-screen';

const ROWS = ['123', '456', '789', '*0#'];

interface KeypadProps {
  onKey: (key: string) => void;
  /** A long press on 0 types a plus. */
  withPlus?: boolean;
}

export function Keypad({ onKey, withPlus }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('calls');
  const height = useShortScreen() ? 50 : 62;

  function lettersOf(key: string): string {
    const alphabets = i18n.language === 'ru' ? Object.values(KEYPAD_LETTERS) : [KEYPAD_LETTERS.en];
    return alphabets.flatMap((keys) => keys[Number(key) - 2] ?? []).join(' ');
  }

  function typePlus(): void {
    haptic('medium');
    onKey('+');
  }

  function renderKey(key: string): ReactElement {
    const plus = withPlus && key === '0';
    return (
      <Tappable
        key={key}
        aria-label={key}
        onPress={() => onKey(key)}
        {...(plus && {
          onLongPress: typePlus,
          accessibilityActions: [{ name: 'longpress', label: t('dialer.plus') }],
          onAccessibilityAction: typePlus,
        })}
        style={[styles.key, { height }]}
      >
        <Text
          variant="headline"
          weight="medium"
          tone="strong"
          allowFontScaling={false}
          style={styles.digit}
        >
          {key === '*' ? '∗' : key}
        </Text>
        {/\d/.test(key) && (
          <Text tone="muted" allowFontScaling={false} numberOfLines={1} style={styles.letters}>
            {plus ? '+' : lettersOf(key)}
          </Text>
        )}
      </Tappable>
    );
  }

  return (
    <View style={styles.pad}>
      {ROWS.map((keys) => (
        <View key={keys} style={styles.row}>
          {[...keys].map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { gap: space.sm, width: '100%', maxWidth: 400, alignSelf: 'center' },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
    boxShadow: shadow.sm,
  },
  digit: { lineHeight: 28 },
  letters: { height: 14, fontSize: 11, lineHeight: 14, letterSpacing: 0.3 },
}));
