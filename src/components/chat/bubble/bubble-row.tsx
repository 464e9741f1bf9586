import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Message as GiftedMessage } from 'react-native-gifted-chat';
import { Avatar } from '@/components/ui/avatar';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { space, TOUCH } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { useTimeline } from '../timeline-context';
import type { MessageRow, TimelineRow } from '../timeline-rows';
import { Bubble } from './bubble';

const AVATAR = 32;

function RetryLine({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('chat');
  const { outbox } = useWorkspace().chat;
  return (
    <Tappable onPress={() => outbox.retry(id)} style={styles.retry}>
      <Icon glyph={IconAlertCircle} size="sm" tone="danger" />
      <Text variant="detail" weight="medium" tone="danger" style={styles.shrink}>
        {t('state.tapToRetry')}
      </Text>
    </Tappable>
  );
}

/** A bubble on its side of the timeline, which a swipe replies to. */
export function BubbleRow({ row }: { row: TimelineRow & MessageRow }): ReactElement {
  const { message, startsRun, endsRun } = row;
  const { userId } = useWorkspace().account;
  const { isOutgoing, showsAuthor, authorName, mayReply, reply } = useTimeline();
  const own = message.authorId === userId;
  const outgoing = isOutgoing?.(message) ?? own;
  const name = !own && showsAuthor?.(message) ? authorName(message) : null;

  const content = (
    <>
      {name !== null && !outgoing && (
        <View style={styles.avatar}>{endsRun && <Avatar name={name} size={AVATAR} />}</View>
      )}
      <Bubble {...row} outgoing={outgoing} name={startsRun ? name : null} />
    </>
  );
  return (
    <View role="article" style={[styles.row, startsRun && styles.apart]}>
      <GiftedMessage
        // With a null avatar the library leaves no room for one of its own.
        currentMessage={{ ...row, user: { ...row.user, avatar: null as never } }}
        user={{ _id: userId }}
        position={outgoing ? 'right' : 'left'}
        containerStyle={{ left: styles.side, right: styles.side }}
        renderBubble={() => content}
        swipeToReply={{
          isEnabled: message.sendState === 'sent' && mayReply(message),
          onSwipe: () => reply(message, null),
          renderAction: () => (
            <View style={styles.swiped}>
              <IconDisc glyph={IconArrowBackUp} accent="primary" size={AVATAR} />
            </View>
          ),
        }}
      />
      {message.sendState === 'failed' && <RetryLine id={message.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 1.5 },
  apart: { marginTop: 6 },
  side: { maxWidth: '84%', marginBottom: 0, marginLeft: space.md, marginRight: space.md },
  avatar: { width: AVATAR, marginRight: 6 },
  swiped: { justifyContent: 'center', paddingRight: space.lg },
  retry: {
    minHeight: TOUCH,
    marginVertical: -6,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  shrink: { flexShrink: 1 },
});
