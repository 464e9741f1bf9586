import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import IconClipboardText from '@tabler/icons-react-native/IconClipboardText';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { parseNumber } from '@schemas/phone-number';
import { NumberField } from '@/components/calls/dialer/number-field';
import { Suggestions } from '@/components/calls/dialer/suggestions';
import { useTypedNumber } from '@/components/calls/dialer/use-typed-number';
import { Keypad } from '@/components/calls/keypad';
import { Banner } from '@/components/ui/banner';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { radius, space } from '@/constants/tokens';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import { Screen } from '@/navigation/screen';

export function DialerScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['calls', 'common']);
  const { bottom } = useSafeAreaInsets();
  const { line } = useWorkspace().calling;
  const registered = useStore(line.store, (status) => status.registrationState === 'registered');
  const placeCall = usePlaceCall();
  const typed = useTypedNumber();
  const parsed = parseNumber(typed.text);
  const problem = 'problem' in parsed ? parsed.problem : null;
  const call = (): void => placeCall(typed.text);

  async function paste(): Promise<void> {
    const copied = (await getStringAsync().catch(() => '')).trim();
    const read = parseNumber(copied);
    if ('problem' in read)
      showToast(t(`refusals.${copied ? read.problem : 'nothing-copied'}`), 'warning');
    else typed.insert(copied);
  }

  return (
    <Screen layout="bare" title={t('dialer.title')}>
      {!registered && (
        <Banner
          text={t('refusals.not-registered')}
          action={{ label: t('common:retry'), onPress: line.retry }}
        />
      )}
      <Suggestions typed={useDeferredValue(typed.text)} />
      <View style={[styles.panel, { paddingBottom: bottom + space.md }]}>
        <NumberField typed={typed} onSubmit={call} />
        {problem && problem !== 'no-number' && (
          <Text role="alert" variant="detail" tone="danger" centered>
            {t(`refusals.${problem}`)}
          </Text>
        )}
        <Keypad withPlus onKey={typed.insert} />
        <View style={styles.actions}>
          <IconButton
            icon={IconClipboardText}
            label={t('dialer.paste')}
            onPress={() => void paste()}
          />
          <Tappable
            aria-label={t('dialer.call')}
            feel="medium"
            disabled={!registered || problem !== null}
            onPress={call}
          >
            <IconDisc glyph={IconPhone} fill="primary" size={64} />
          </Tappable>
          <IconButton
            icon={IconBackspace}
            label={t('dialer.erase')}
            disabled={typed.text === ''}
            onPress={typed.erase}
            onLongPress={() => typed.setText('')}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingTop: space.xs,
  },
}));
