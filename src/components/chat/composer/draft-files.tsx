import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attachment } from '@schemas/message';
import { ChipRow } from '@/components/ui/chip';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useFileSize } from '@/hooks/use-attachment';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import { Thumbnail } from '../files/thumbnail';
import { FILE_LOOKS } from './attach-button';

interface DraftFilesProps {
  conversationId: string;
  files: Attachment[];
}

/** The files that will go with the message being written. */
export function DraftFiles({ conversationId, files }: DraftFilesProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { drafts } = useWorkspace().chat;
  const sizeOf = useFileSize();
  if (files.length === 0) return null;
  return (
    <ChipRow>
      {files.map((file) => (
        <View key={file.id} style={styles.file}>
          <View style={styles.picture}>
            {file.type === 'image' ? (
              <Thumbnail messageId={null} file={file} />
            ) : (
              <IconDisc {...FILE_LOOKS[file.type]} size={36} />
            )}
          </View>
          <View style={styles.text}>
            <Text variant="detail" weight="medium" tone="strong" numberOfLines={1}>
              {file.name}
            </Text>
            <Text variant="caption" tone="muted">
              {sizeOf(file.sizeBytes)}
            </Text>
          </View>
          <IconButton
            icon={IconX}
            size="md"
            tone="muted"
            label={t('files.remove', { name: file.name })}
            onPress={() => drafts.detach(conversationId, file.id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles((colors) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    paddingLeft: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  picture: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  text: { maxWidth: 130, marginLeft: space.sm },
}));
