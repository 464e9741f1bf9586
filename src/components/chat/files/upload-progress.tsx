import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';

/** How far a pending message's files have come, with the way to call it off. */
export function UploadProgress({ id }: { id: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { outbox, drafts } = useWorkspace().chat;
  const percent = useStore(outbox.progress, ({ [id]: share }) =>
    share === undefined ? null : Math.floor(share * 100),
  );
  const label = percent === null ? t('files.waiting') : t('files.uploading', { percent });
  return (
    <View style={styles.row}>
      <View role="progressbar" aria-label={label} aria-valuenow={percent ?? 0} style={styles.meter}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
        </View>
      </View>
      <IconButton
        icon={IconX}
        size="md"
        label={t('files.cancel')}
        onPress={() => drafts.takeBack(id)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  meter: { flexGrow: 1, flexShrink: 1, minWidth: 130, gap: space.xs },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.mutedFill,
  },
  done: { height: '100%', backgroundColor: colors.green },
}));
