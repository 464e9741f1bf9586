import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@schemas/message';
import { Text } from '@/components/ui/text';
import { iconSize, space } from '@/constants/tokens';
import type { Thread } from '@/hooks/use-threads';
import { ChannelIcon } from '../channel-icon';

const NAMED_CONTENT = ['sticker', 'contact', 'location', 'share'] as const;

interface MessageHeaderProps {
  message: Message;
  /** Its conversation, where the timeline turns to it from another. */
  thread?: Thread;
}

export function MessageHeader({ message, thread }: MessageHeaderProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { subject, automatic, unsupported } = message;
  const labels = [thread?.label, automatic && t('timeline.automatic')].filter(Boolean);
  const content = NAMED_CONTENT.find((kind) => kind === unsupported) ?? 'other';
  return (
    <>
      {labels.length > 0 && (
        <View style={styles.line}>
          {thread && <ChannelIcon channel={thread.channel} size={iconSize.sm} />}
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.labels}>
            {labels.join(' · ')}
          </Text>
        </View>
      )}
      {subject ? (
        <Text weight="semibold" tone="strong">
          {subject}
        </Text>
      ) : null}
      {unsupported ? (
        <Text variant="detail" tone="muted" style={styles.absent}>
          {t(`timeline.unsupported.${content}`, { kind: unsupported })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  labels: { flexShrink: 1 },
  absent: { fontStyle: 'italic' },
});
