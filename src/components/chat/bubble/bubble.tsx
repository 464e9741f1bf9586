import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { radius, shadow, space } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { useTap } from '@/hooks/use-tap';
import { themedStyles } from '@/lib/theme';
import { needsUpload } from '@/services/outbox/uploads';
import { haptic } from '@/utils/haptics';
import { Attachments } from '../files/attachments';
import { UploadProgress } from '../files/upload-progress';
import { QuotedMessage } from '../quoted-message';
import { useTimeline } from '../timeline-context';
import type { MessageRow } from '../timeline-rows';
import { MessageText } from './message-text';
import { ReactionChips } from './reaction-chips';
import { Stamp } from './stamp';

interface BubbleProps extends MessageRow {
  outgoing: boolean;
  /** The author's name, where it heads the bubble. */
  name: string | null;
}

export function Bubble({ message, startsRun, outgoing, name }: BubbleProps): ReactElement {
  const styles = useStyles();
  const { outbox } = useWorkspace().chat;
  const { renderHeader, renderFooter, openMenu } = useTimeline();
  const { id, conversationId, text, replyToId, quote, reactions, sendState } = message;
  const footer = renderFooter?.(message);
  const body = text !== '' && <MessageText message={message} />;
  // The time shares the last line, with the text if nothing else follows that.
  const textIsLast = !footer && reactions.length === 0;

  function showMenu(): void {
    haptic('light');
    openMenu(message);
  }
  const tap = useTap(sendState === 'failed' ? () => outbox.retry(id) : showMenu);

  return (
    <Pressable
      // A screen reader must reach the links and files inside. The stamp offers it the menu.
      accessible={false}
      onPress={tap}
      onLongPress={showMenu}
      style={({ pressed }) => [
        styles.bubble,
        outgoing ? styles.outgoing : styles.incoming,
        !startsRun && (outgoing ? styles.outgoingJoined : styles.incomingJoined),
        pressed && styles.pressed,
      ]}
    >
      {name !== null && (
        <Text variant="detail" weight="semibold" tone="primary" numberOfLines={1}>
          {name}
        </Text>
      )}
      {renderHeader?.(message)}
      {replyToId !== null && <QuotedMessage {...{ replyToId, quote, conversationId }} />}
      <Attachments message={message} />
      {sendState === 'pending' && needsUpload(message) && <UploadProgress id={id} />}
      {!textIsLast && body}
      {footer}
      <View style={styles.lastLine}>
        {textIsLast ? body : <ReactionChips message={message} />}
        <Stamp message={message} />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    boxShadow: shadow.sm,
  },
  incoming: { backgroundColor: colors.input, borderBottomLeftRadius: radius.sm },
  outgoing: { backgroundColor: colors.primaryTint, borderBottomRightRadius: radius.sm },
  incomingJoined: { borderTopLeftRadius: radius.sm },
  outgoingJoined: { borderTopRightRadius: radius.sm },
  pressed: { opacity: 0.8 },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
}));
