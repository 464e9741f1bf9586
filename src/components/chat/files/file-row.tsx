import IconFile from '@tabler/icons-react-native/IconFile';
import IconFileOff from '@tabler/icons-react-native/IconFileOff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { space, TOUCH } from '@/constants/tokens';
import { useAttachment, useFileSize, type MessageFile } from '@/hooks/use-attachment';

export function FileRow({
  onLongPress,
  ...source
}: MessageFile & { onLongPress: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const { messageId, file } = source;
  const { copy, open } = useAttachment(source, false);
  const size = useFileSize()(file.sizeBytes);
  const stored = messageId === null || file.url !== '';
  const state = copy.isFetching ? t('files.downloading') : size;

  const content = (
    <>
      <IconDisc glyph={stored ? IconFile : IconFileOff} fill={stored ? 'primary' : 'neutral'} />
      <View style={styles.text}>
        <Text variant="detail" weight="semibold" tone="strong" numberOfLines={4}>
          {file.name}
        </Text>
        <Text variant="detail" tone="muted">
          {stored ? state : t('files.notStored')}
        </Text>
      </View>
    </>
  );
  if (!stored) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      disabled={copy.isFetching}
      onPress={open}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: space.xs,
  },
  text: { flexShrink: 1 },
});
