import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import type { Message } from '@schemas/message';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { radius, shadow, space } from '@/constants/tokens';
import { useMe, useOnline } from '@/hooks/use-services';
import { themedStyles, useTheme } from '@/lib/theme';
import { PAGE_SIZE } from '@/services/chat/message-window';
import { BubbleRow } from './bubble/bubble-row';
import type { ListHandle } from './list-handle';
import { DayMarker, LoadingMarker, SkeletonBubbles, UnreadMarker } from './markers';
import { useTimeline } from './timeline-context';
import type { TimelineRow } from './timeline-rows';
import { useFlash } from './use-flash';
import { AT_END, type Scrolling } from './use-scrolling';

disableMaintenanceNotice();

/** After a jump, enough to draw its target at once: it lies a page from the end. */
const FIRST_ROWS = { latest: 15, jump: PAGE_SIZE + 10 };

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

function HeldRow({
  rowId,
  list,
  ...props
}: ViewProps & { rowId: string; list: ListHandle }): ReactElement {
  const ref = useCallback((view: View | null) => list.noteRow(rowId, view), [list, rowId]);
  return <View {...props} ref={ref} />;
}

export function MessageList({
  rows,
  scrolling: { list, awayFromEnd, toLatest, onScroll },
  renderSystem,
  firstUnreadId,
  empty,
}: ListOptions & { rows: TimelineRow[]; scrolling: Scrolling }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { scheme } = useTheme();
  const me = useMe();
  const { window, searchQuery } = useTimeline();
  const { focus, anchor, hasMore, hasNewer } = window;
  const flashedId = useFlash(window);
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
        messagesContainerRef={list.listRef}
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
          <HeldRow rowId={String(row._id)} list={list}>
            {row._id === firstUnreadId && <UnreadMarker />}
            <View style={row._id === litId && styles.lit}>{drawRow(row)}</View>
          </HeldRow>
        )}
        listProps={{
          tabIndex: 0,
          contentContainerStyle: styles.content,
          initialNumToRender: anchor === null ? FIRST_ROWS.latest : FIRST_ROWS.jump,
          windowSize: 11,
          ListFooterComponent: hasMore ? <LoadingMarker /> : null,
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: hasNewer ? undefined : AT_END,
          },
          onScrollToIndexFailed: list.drawFurther,
          onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
            list.noteResize({ viewport: nativeEvent.layout.height }),
          onContentSizeChange: (_width: number, content: number) => list.noteResize({ content }),
          onEndReachedThreshold: 0.5,
          onEndReached: window.loadMore,
          onScroll,
        }}
      />
      {(awayFromEnd || hasNewer) && (
        <IconButton
          icon={IconChevronDown}
          label={t('timeline.toLatest')}
          style={styles.toLatest}
          onPress={toLatest}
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
