import IconPhoneOff from '@tabler/icons-react-native/IconPhoneOff';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useWorkspace } from '@/hooks/use-services';
import { usePause } from './use-pause';

/** Why the phone will not ring, where that will not pass by itself. */
export function LineNotice(): ReactElement | null {
  const { t } = useTranslation(['calls', 'common']);
  const { line } = useWorkspace().calling;
  const { lastError } = useStore(line.store);
  const pause = usePause();

  if (lastError && lastError !== 'no-network' && lastError !== 'unreachable') {
    return (
      <Banner
        accent="danger"
        icon={IconPhoneOff}
        text={t(`common:lineErrors.${lastError}`)}
        action={{ label: t('common:retry'), onPress: line.retry }}
      />
    );
  }
  if (!pause.notice) return null;
  return (
    <Banner
      accent="info"
      icon={IconPlayerPause}
      text={pause.notice}
      action={{ label: t('pause.resume'), onPress: () => pause.set(null) }}
    />
  );
}
