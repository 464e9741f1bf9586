import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useErrorText } from '@/hooks/use-error-text';

export function useCopy(): (text: string) => void {
  const { t } = useTranslation('chat');
  const errorText = useErrorText();
  return (text) =>
    void setStringAsync(text).then(
      () => showToast(t('menu.copied')),
      (error: unknown) => showToast(errorText(error), 'danger'),
    );
}
