import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-services';
import { EmptyState } from './empty-state';

/** Stands in for content that could not be loaded at all. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <EmptyState
      icon={online ? IconAlertCircle : IconWifiOff}
      accent={online ? 'danger' : 'warning'}
      title={t(online ? 'loadFailed' : 'notSaved')}
      text={t(online ? 'loadFailedHint' : 'notSavedHint')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
