import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import IconPhoneCall from '@tabler/icons-react-native/IconPhoneCall';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/colors';
import { space, TOUCH } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { liveCalls, type Call } from '@/services/call/state';
import { statusOf } from '@/services/call/status';
import { CallTimer } from './call-timer';
import { useCallRoute } from './use-call-route';
import { useCaller } from './use-caller';

function Bar({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const { title } = useCaller(call.remoteNumber);
  const route = useCallRoute();
  const status = statusOf(call);
  const interrupted = call.connectedAt !== null && status !== null;
  return (
    <Tappable
      aria-label={t('call.return')}
      onPress={() => route.show()}
      style={[styles.bar, interrupted && styles.interrupted]}
    >
      <Icon glyph={call.muted ? IconMicrophoneOff : IconPhoneCall} tone="onFill" />
      <Text weight="semibold" tone="onFill" numberOfLines={1} style={styles.name}>
        {title}
      </Text>
      {status ? (
        <Text variant="detail" tone="onFill" numberOfLines={1} style={styles.status}>
          {t(`status.${status}`)}
        </Text>
      ) : (
        <CallTimer since={call.connectedAt ?? call.startedAt} tone="onFill" weight="medium" />
      )}
    </Tappable>
  );
}

export function ReturnToCallBar(): ReactElement | null {
  const call = useStore(useWorkspace().calling.calls.store, (state) => liveCalls(state)[0]);
  return call ? <Bar call={call} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: fills.primary,
  },
  interrupted: { backgroundColor: fills.warning },
  name: { flex: 1 },
  status: { maxWidth: '55%' },
});
