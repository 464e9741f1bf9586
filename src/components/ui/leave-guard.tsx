import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

/** Asks before the screen closes over something that the user entered. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      title={t('leaving.question')}
      text={t('leaving.effect')}
      confirmLabel={t('leaving.confirm')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
