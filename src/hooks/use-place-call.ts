import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useWorkspace } from './use-services';

/** Returns the one way to call a number from a screen. It explains a call that is blocked. */
export function usePlaceCall(): (number: string) => void {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { calling, account } = useWorkspace();
  const { calls, line } = calling;

  return useCallback(
    (number) => {
      const refusal = calls.place(number);
      if (refusal === 'not-registered') line.sync().catch(account.log.failure('checking the line'));
      if (refusal === 'no-microphone') navigation.navigate('Microphone');
      else if (refusal) showToast(t(`refusals.${refusal}`), 'warning');
    },
    [calls, line, account, navigation, t],
  );
}
