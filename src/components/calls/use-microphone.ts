import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePhone } from '@/hooks/use-services';

/** The button that gets the microphone permission, or null if the app has it. */
export function useMicrophoneFix(): { label: string; onPress: () => void } | null {
  const { t } = useTranslation('calls');
  const { permissions } = usePhone();
  const status = useStore(permissions.store, ({ microphone }) => microphone ?? 'granted');
  if (status === 'granted') return null;
  return {
    label: t(status === 'blocked' ? 'microphone.settings' : 'microphone.allow'),
    onPress: () => void permissions.ask('microphone'),
  };
}
