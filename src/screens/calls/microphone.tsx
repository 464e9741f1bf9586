import { useIsFocused } from '@react-navigation/native';
import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMicrophoneFix } from '@/components/calls/use-microphone';
import { EmptyState } from '@/components/ui/empty-state';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

/** Opens in place of a call that has no microphone, and leaves once the permission is given. */
export function MicrophoneScreen({ navigation }: ScreenProps<'Microphone'>): ReactElement {
  const { t } = useTranslation('calls');
  const fix = useMicrophoneFix();
  const done = useIsFocused() && fix === null;
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return (
    <Screen title={t('microphone.screen')}>
      <EmptyState
        icon={IconMicrophoneOff}
        accent="warning"
        title={t('microphone.title')}
        text={t('microphone.text')}
        action={fix ?? undefined}
      />
    </Screen>
  );
}
