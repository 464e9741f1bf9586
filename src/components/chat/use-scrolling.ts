import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { WindowView } from '@/hooks/use-message-window';
import { createListHandle, type ListHandle } from './list-handle';

/** This close to its end, the list counts as resting there. */
export const AT_END = 80;
const NEAR_END = 400;

export interface Scrolling {
  list: ListHandle;
  awayFromEnd: boolean;
  toLatest: () => void;
  onScroll: (event: NativeScrollEvent) => void;
}

/** Decides where the list goes: to the first unread message, a jump's target or the end. */
export function useScrolling(window: WindowView, firstUnreadId?: string | null): Scrolling {
  const { focus, anchor, source, hasNewer } = window;
  const newestId = window.items[0]?.id;
  const [list] = useState(createListHandle);
  /** The stretch of history in which the list is away from the end. Another starts at its end. */
  const [awayIn, setAwayIn] = useState<typeof anchor>();

  /** The marker pulls the list while the chat opens, and never once the user has gone elsewhere. */
  const opening = useRef(true);
  const scrolledIn = useRef<typeof anchor>(undefined);
  useEffect(() => {
    if (!firstUnreadId || !opening.current || scrolledIn.current === anchor) return;
    list.hold(firstUnreadId, 'top');
    opening.current = source !== 'server';
  }, [list, firstUnreadId, source, anchor]);

  /** The message at which the user waits for newer ones. They read on from it. */
  const waitingAt = useRef<string>(undefined);
  useEffect(() => {
    if (waitingAt.current) list.hold(waitingAt.current, 'bottom');
    waitingAt.current = undefined;
  }, [list, newestId]);

  useEffect(() => {
    if (!focus) return;
    opening.current = false;
    waitingAt.current = undefined;
    list.hold(focus.id, 'middle');
  }, [list, focus]);

  return {
    list,
    awayFromEnd: awayIn === anchor,
    toLatest() {
      opening.current = false;
      waitingAt.current = undefined;
      list.release();
      window.showLatest();
      setAwayIn(undefined);
      if (anchor === null) list.scrollTo(0);
    },
    onScroll({ contentOffset: { y: offset } }) {
      const byUser = list.noteScroll(offset);
      const away = offset > NEAR_END;
      setAwayIn(away ? anchor : undefined);
      if (byUser && (away || firstUnreadId)) scrolledIn.current = anchor;
      waitingAt.current = byUser && hasNewer && offset < AT_END ? newestId : undefined;
      if (waitingAt.current) window.loadNewer();
    },
  };
}
