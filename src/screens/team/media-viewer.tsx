import IconFileUnknown from '@tabler/icons-react-native/IconFileUnknown';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Video } from '@/components/chat/files/video';
import { ZoomablePhoto } from '@/components/chat/files/zoomable-photo';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { useAttachment } from '@/hooks/use-attachment';
import { useTheme } from '@/lib/theme';
import { AlwaysDark } from '@/navigation/always-dark';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function MediaViewerScreen({ route: { params } }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { copy, open } = useAttachment(params, true);
  const [unreadable, setUnreadable] = useState(false);
  const { type, name } = params.file;
  const share = { label: t('viewer.share'), onPress: open };

  function content(): ReactElement {
    if (unreadable) {
      return <EmptyState icon={IconFileUnknown} title={t('viewer.unreadable')} action={share} />;
    }
    if (copy.data) {
      const shown = { uri: copy.data, onError: () => setUnreadable(true) };
      return type === 'video' ? <Video {...shown} /> : <ZoomablePhoto {...shown} name={name} />;
    }
    if (copy.isError) return <ErrorState onRetry={() => void copy.refetch()} />;
    const label = t('files.downloading');
    return (
      <ActivityIndicator aria-label={label} size="large" color={colors.green} style={styles.fill} />
    );
  }

  return (
    <AlwaysDark>
      <Screen layout="fill" title={name} right={<IconButton icon={IconShare2} {...share} />}>
        {content()}
      </Screen>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
