import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import type { Message } from '@schemas/message';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { radius, shadow, space } from '@/constants/tokens';
import { useMe, useOnline } from '@/hooks/use-services';
import { themedStyles, useTheme } from '@/lib/theme';
import { BubbleRow } from './bubble/bubble-row';
import { DayMarker, LoadingMarker, SkeletonBubbles, UnreadMarker } from './markers';
import { useTimeline } from './timeline-context';
import type { TimelineRow } from './timeline-rows';
import { useScrolling } from './use-scrolling';

disableMaintenanceNotice();

const FOLLOWS_WITHIN = 80;

export interface ListOptions {
  renderSystem?: (message: Message) => ReactElement;
  /** Gets the unread marker above it, and is scrolled to. */
  firstUnreadId?: string | null;
  /** Stands in for "No messages yet". */
  empty?: ReactElement;
}

/** What shows while there is no row. */
function NoRows({ empty }: Pick<ListOptions, 'empty'>): ReactElement {
  const { t } = useTranslation('chat');
  const { source, error, retry } = useTimeline().window;
  const online = useOnline();
  if (source === 'none')
    return error || !online ? <ErrorState onRetry={retry} /> : <SkeletonBubbles />;
  return (
    empty ?? (
      <EmptyState icon={IconMessage} title={t('timeline.empty')} text={t('timeline.emptyHint')} />
    )
  );
}

export function MessageList({
  rows,
  sentCount,
  renderSystem,
  firstUnreadId,
  empty,
}: ListOptions & { rows: TimelineRow[]; sentCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { scheme } = useTheme();
  const me = useMe();
  const { window, searchQuery } = useTimeline();
  const { focus, anchor, hasMore, hasNewer } = window;
  const { listRef, flashedId, awayFromEnd, noteOffset, onScrollToIndexFailed } = useScrolling(
    rows,
    {
      focus,
      anchor,
      firstUnreadId,
      sentCount,
    },
  );
  if (rows.length === 0) return <NoRows empty={empty} />;

  const litId = searchQuery ? focus?.id : flashedId;

  function drawRow(row: TimelineRow): ReactElement | undefined {
    if ('entry' in row) return row.entry.element;
    return row.message.authorType === 'system' ? (
      renderSystem?.(row.message)
    ) : (
      <BubbleRow row={row} />
    );
  }

  return (
    <View role="log" aria-label={t('messages')} style={styles.fill}>
      <GiftedChat<TimelineRow>
        // Another stretch of history shares no scroll position with the last.
        key={anchor}
        messagesContainerRef={listRef}
        messages={rows}
        user={{ _id: me.id }}
        colorScheme={scheme}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
        isDayAnimationEnabled={false}
        renderInputToolbar={() => null}
        renderFooter={() => hasNewer && <LoadingMarker />}
        renderDay={({ createdAt }) => <DayMarker at={Number(createdAt)} />}
        renderMessage={({ currentMessage: row }) => (
          <>
            {row._id === firstUnreadId && <UnreadMarker />}
            <View style={row._id === litId && styles.lit}>{drawRow(row)}</View>
          </>
        )}
        listProps={{
          tabIndex: 0,
          contentContainerStyle: styles.content,
          initialNumToRender: 15,
          windowSize: 11,
          ListFooterComponent: hasMore ? <LoadingMarker /> : null,
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: hasNewer ? undefined : FOLLOWS_WITHIN,
          },
          onScrollToIndexFailed,
          onEndReachedThreshold: 0.5,
          onEndReached: window.loadMore,
          onScroll({ contentOffset: { y } }) {
            if (noteOffset(y)) window.loadNewer();
          },
        }}
      />
      {(awayFromEnd || hasNewer) && (
        <IconButton
          icon={IconChevronDown}
          label={t('timeline.toLatest')}
          style={styles.toLatest}
          onPress={() => {
            window.showLatest();
            if (anchor === null) listRef.current.scrollToOffset({ offset: 0 });
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  content: { paddingVertical: space.sm },
  lit: { paddingBottom: space.xs, marginBottom: -space.xs, backgroundColor: colors.infoTint },
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.md,
  },
}));
