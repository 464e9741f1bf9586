import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { WindowState } from '@/services/chat/message-window';
import type { TimelineRow } from './timeline-rows';

const MEASURING_MS = 80;
const NEAR_END = 400;
const FLASH_MS = 1800;

interface Scrolling {
  listRef: RefObject<FlatList<TimelineRow>>;
  onScrollToIndexFailed: FlatListProps<TimelineRow>['onScrollToIndexFailed'];
  /** The message that was just jumped to. */
  flashedId: string | undefined;
  awayFromEnd: boolean;
  /** Takes the distance from the end, and answers whether the list is about to reach it. */
  noteOffset: (offset: number) => boolean;
}

/** Scrolls to the first unread message, to the target of a jump, and to the end after a send. */
export function useScrolling(
  rows: TimelineRow[],
  causes: Pick<WindowState, 'focus' | 'anchor'> & {
    firstUnreadId?: string | null;
    sentCount: number;
  },
): Scrolling {
  const { focus, anchor, firstUnreadId, sentCount } = causes;
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** Once the user has gone somewhere, the unread marker no longer pulls them. */
  const moved = useRef(false);
  const last = useRef({ anchor, offset: 0 });
  /** The stretch of history in which the user has scrolled away from the end. */
  const [awayIn, setAwayIn] = useState<typeof anchor | false>(false);
  const [faded, setFaded] = useState<WindowState['focus']>(null);
  const indexOf = (id?: string | null): number => rows.findIndex((row) => row._id === id);

  function scrollTo(index: number): void {
    clearTimeout(retry.current);
    const list = listRef.current;
    // The library mounts its list only once it has measured the room for it.
    if (!list) retry.current = setTimeout(() => scrollTo(index), MEASURING_MS);
    else if (index < (list.props.data?.length ?? 0)) {
      list.scrollToIndex({ index, viewPosition: 0.6, animated: false });
    }
  }
  const reveal = useEffectEvent((id: string) => scrollTo(indexOf(id)));

  const unreadShown = indexOf(firstUnreadId) >= 0;
  useEffect(() => {
    if (firstUnreadId && unreadShown && !moved.current) reveal(firstUnreadId);
  }, [firstUnreadId, unreadShown]);

  const focusShown = indexOf(focus?.id) >= 0;
  useEffect(() => {
    if (!focus || !focusShown) return;
    moved.current = true;
    reveal(focus.id);
    const timer = setTimeout(() => setFaded(focus), FLASH_MS);
    return () => clearTimeout(timer);
  }, [focus, focusShown]);

  useEffect(() => {
    if (sentCount > 0) listRef.current?.scrollToOffset({ offset: 0 });
    return () => clearTimeout(retry.current);
  }, [sentCount]);

  return {
    listRef: listRef as RefObject<FlatList<TimelineRow>>,
    flashedId: focus === faded ? undefined : focus?.id,
    awayFromEnd: awayIn === anchor,
    noteOffset(offset) {
      const away = offset > NEAR_END;
      if (away) moved.current = true;
      setAwayIn(away && anchor);
      // A jump starts at the end. Newer rows loaded on its way would push its target out of view.
      const towardsEnd = last.current.anchor === anchor && offset < last.current.offset;
      last.current = { anchor, offset };
      return towardsEnd && !away;
    },
    // Rows differ in height, so one that is not drawn yet is approached by estimate.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retry.current = setTimeout(() => scrollTo(index), MEASURING_MS);
    },
  };
}
