import { useNavigation } from '@react-navigation/native';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attachment } from '@schemas/message';
import { IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { palettes } from '@/constants/colors';
import { radius, space } from '@/constants/tokens';
import { useFileSize } from '@/hooks/use-attachment';
import { themedStyles } from '@/lib/theme';
import { useTimeline } from '../timeline-context';
import type { ShownMessage } from '../timeline-rows';
import { FileRow } from './file-row';
import { Thumbnail } from './thumbnail';

/** A message's photos and videos as tiles, then its other files as rows. */
export function Attachments({ message }: { message: ShownMessage }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const sizeOf = useFileSize();
  const { openMenu } = useTimeline();
  const messageId = message.sendState === 'sent' ? message.id : null;
  const isTile = (file: Attachment): boolean =>
    file.type !== 'file' && (messageId === null || file.url !== '');
  const tiles = message.attachments.filter(isTile);
  const onLongPress = (): void => openMenu(message);

  function drawTile(file: Attachment, index: number): ReactElement {
    const wide = index === 0 && tiles.length % 2 === 1;
    return (
      <Tappable
        key={index}
        aria-label={`${t(`files.${file.type}`)}: ${file.name}`}
        onPress={() => navigation.navigate('MediaViewer', { messageId, file })}
        onLongPress={onLongPress}
        style={[
          styles.tile,
          wide ? styles.wide : styles.half,
          file.type === 'video' && styles.video,
        ]}
      >
        {file.type === 'image' ? (
          <Thumbnail messageId={messageId} file={file} />
        ) : (
          <>
            <IconDisc glyph={IconPlayerPlayFilled} fill="primary" size={48} />
            <Text
              variant="caption"
              tone="onFill"
              weight="medium"
              numberOfLines={1}
              style={styles.caption}
            >
              {sizeOf(file.sizeBytes)} · {file.name}
            </Text>
          </>
        )}
      </Tappable>
    );
  }

  return (
    <>
      {tiles.length > 0 && <View style={styles.tiles}>{tiles.map(drawTile)}</View>}
      {message.attachments
        .filter((file) => !isTile(file))
        .map((file, index) => (
          <FileRow key={index} messageId={messageId} file={file} onLongPress={onLongPress} />
        ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: {
    width: 248,
    minWidth: '100%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xxs,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.mutedFill,
  },
  video: { backgroundColor: palettes.dark.card },
  wide: { width: '100%', height: 170 },
  half: { flexBasis: '40%', flexGrow: 1, height: 116 },
  caption: { maxWidth: '100%', paddingHorizontal: space.sm },
}));
