import IconPhoneCall from '@tabler/icons-react-native/IconPhoneCall';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { useWorkspace } from '@/hooks/use-services';
import { liveCalls } from '@/services/call/state';

interface VideoProps {
  uri: string;
  onError: () => void;
}

function Player({ uri, autoplay, onError }: VideoProps & { autoplay: boolean }): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    if (autoplay) created.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  // The system's full-screen player would lie over an incoming call.
  return <VideoView player={player} fullscreenOptions={{ enable: false }} style={styles.video} />;
}

/** A player takes the microphone away on iOS, so none exists while a call rings or runs. */
export function Video(props: VideoProps): ReactElement {
  const { t } = useTranslation('chat');
  const { calls } = useWorkspace().calling;
  const inCall = useStore(calls.store, (state) => liveCalls(state).length > 0);
  const [interrupted, setInterrupted] = useState(false);
  if (inCall && !interrupted) setInterrupted(true);
  if (inCall) {
    return (
      <EmptyState icon={IconPhoneCall} title={t('viewer.inCall')} text={t('viewer.inCallHint')} />
    );
  }
  return <Player {...props} autoplay={!interrupted} />;
}

const styles = StyleSheet.create({ video: { flex: 1, width: '100%', minHeight: 0 } });
