import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '@schemas/message';
import { Banner } from '@/components/ui/banner';
import { useMe, useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import type { Destination } from '@/services/chat/drafts';
import { Composer } from './composer/composer';
import { UnsentDraft } from './composer/unsent-draft';
import { MessageList, type ListOptions } from './message-list';
import { MessageMenu } from './menu/message-menu';
import { TimelineContext, type MessageOptions, type TimelineControls } from './timeline-context';
import { timelineRows, type TimelineEntry } from './timeline-rows';
import { useReactions } from './use-reactions';
import { useScrolling } from './use-scrolling';

interface TimelineProps extends MessageOptions, ListOptions {
  /** Where the composer sends. The draft and the unsent messages of it always show. */
  destination: Destination;
  /** More conversations whose unsent messages show, readable or not. */
  unsentIn?: string[];
  /** Shown among the messages, as far back as those are loaded. */
  entries?: TimelineEntry[];
  /** Narrows what may be replied to and quoted. Only the destination's messages ever may. */
  mayQuote?: (message: Message) => boolean;
  /** Replaces the composer where the user may not write. Their draft then shows as not sent. */
  blocked?: ReactNode;
  /** Replaces the composer for a while, as search does. */
  toolbar?: ReactNode;
}

/** Messages, outbox and composer. It fills a `bare` screen, and sees to the keyboard itself. */
export function Timeline(props: TimelineProps): ReactElement {
  const { window, destination, unsentIn = [], entries = [], mayQuote, blocked, toolbar } = props;
  const { conversationId } = destination;
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { outbox, drafts } = useWorkspace().chat;
  const [menuId, setMenuId] = useState<string | null>(null);
  const scrolling = useScrolling(window, props.firstUnreadId);

  const unsent = useStore(
    outbox.store,
    useShallow(({ items }) =>
      items.filter((item) => [conversationId, ...unsentIn].includes(item.conversationId)),
    ),
  );
  const { items, toggleReaction } = useReactions(window.items);
  const rows = timelineRows({ ...window, items }, entries, unsent, useMe());
  const menuRow = rows.find((row) => row._id === menuId);

  const controls: TimelineControls = {
    ...props,
    toggleReaction,
    openMenu: ({ id }) => setMenuId(id),
    reply: ({ id }, quote) => drafts.change(conversationId, { replyToId: id, quote }),
    mayReply: (message) =>
      !blocked &&
      !toolbar &&
      message.conversationId === conversationId &&
      (mayQuote?.(message) ?? true),
  };

  const writing = blocked ? (
    <>
      <UnsentDraft conversationId={conversationId} />
      {blocked}
    </>
  ) : (
    <Composer destination={destination} onSend={scrolling.toLatest} />
  );

  return (
    <TimelineContext value={controls}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        {window.error && rows.length > 0 && (
          <Banner text={t('stale')} action={{ label: t('retry'), onPress: window.retry }} />
        )}
        <MessageList {...props} rows={rows} scrolling={scrolling} />
        <View style={[styles.bar, { paddingBottom: bottom }]}>{toolbar || writing}</View>
      </KeyboardAvoidingView>
      {menuRow && 'message' in menuRow && (
        <MessageMenu message={menuRow.message} onClose={() => setMenuId(null)} />
      )}
    </TimelineContext>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
}));
