import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/ui/toast';
import type { AudioRoute } from '@/platform/audio-devices';
import { currentDevice } from '@/services/audio/route-state';
import { useWorkspace } from './use-services';

interface CallRoute {
  /** Where the system says that the call plays. */
  route: AudioRoute;
  speakerOn: boolean;
  toggleSpeaker: () => void;
}

export function useAudioRoute(): CallRoute {
  const { store, toggleSpeaker } = useWorkspace().audio;
  const route = useStore(store, currentDevice)?.route ?? 'earpiece';
  return { route, speakerOn: route === 'speaker', toggleSpeaker };
}

/** Says so, on whatever screen is open, when a headset's link does not come up. */
export function useLinkFailureToast(): void {
  const { t } = useTranslation('audio');
  const { store } = useWorkspace().audio;
  useEffect(
    () =>
      store.subscribe(({ devices, failedIds }, before) => {
        const failed = devices.find(
          ({ id }) => failedIds.includes(id) && !before.failedIds.includes(id),
        );
        if (!failed) return;
        showToast(t('linkFailed', { name: failed.name ?? t('routes.bluetooth') }), 'warning');
      }),
    [store, t],
  );
}
