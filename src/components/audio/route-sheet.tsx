import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CheckMark } from '@/components/ui/check-mark';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useWorkspace } from '@/hooks/use-services';
import type { AudioDevice } from '@/platform/audio-devices';
import { wantedDevice } from '@/services/audio/route-state';
import { ROUTE_ICONS } from './route-icons';

interface RouteSheetProps {
  open: boolean;
  onClose: () => void;
}

/** The devices present. The mark follows what the system reports, not what was tapped. */
export function RouteSheet({ open, onClose }: RouteSheetProps): ReactElement {
  const { t } = useTranslation('audio');
  const { store, choose } = useWorkspace().audio;
  const state = useStore(store);

  function detailOf({ id, route, name }: AudioDevice): string | undefined {
    if (id !== state.currentId) {
      if (state.failedIds.includes(id)) return t('tryAgain');
      if (id === wantedDevice(state)?.id) return t('connecting');
    }
    return name ? t(`routes.${route}`) : undefined;
  }

  return (
    <Sheet flush open={open} onClose={onClose} title={t('title')} icon={ROUTE_ICONS.speaker}>
      {state.devices.length === 0 && <Row wrap title={t('searching')} titleTone="muted" />}
      <View role="radiogroup" aria-label={t('title')}>
        {state.devices.map((device) => {
          const current = device.id === state.currentId;
          return (
            <Row
              key={device.id}
              wrap
              role="radio"
              aria-checked={current}
              title={device.name ?? t(`routes.${device.route}`)}
              detail={detailOf(device)}
              leading={
                <Icon
                  glyph={ROUTE_ICONS[device.route]}
                  size="lg"
                  tone={current ? 'primary' : 'muted'}
                />
              }
              trailing={<CheckMark checked={current} />}
              onPress={() => {
                choose(device.id);
                onClose();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
