import IconPhoneOff from '@tabler/icons-react-native/IconPhoneOff';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useOnline, useWorkspace } from '@/hooks/use-services';
import { usePause } from './use-pause';

/** A line that is back sooner than this needs no more than its dot. */
const PATIENCE_MS = 10_000;

function useHasLasted(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  if (lasted && !condition) setLasted(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [condition]);
  return lasted;
}

/** Why the phone will not ring. Offline, the header's own strip says so. */
export function LineNotice(): ReactElement | null {
  const { t } = useTranslation(['calls', 'common']);
  const { line } = useWorkspace().calling;
  const { registrationState, lastError } = useStore(line.store);
  const pause = usePause();
  const staysDown = useHasLasted(useOnline() && registrationState !== 'registered');
  const willNotPass = lastError && lastError !== 'no-network' && lastError !== 'unreachable';

  if (willNotPass || staysDown) {
    return (
      <Banner
        accent="danger"
        icon={IconPhoneOff}
        text={willNotPass ? t(`common:lineErrors.${lastError}`) : t('line.down')}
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
