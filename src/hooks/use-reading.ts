import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { TeamChat } from '@schemas/team-chat';
import { firstUnread, unreadStartsEarlier } from '@/services/chat/first-unread';
import type { WindowView } from './use-message-window';
import { useOnScreen } from './use-on-screen';
import { useWorkspace } from './use-services';

/**
 * Takes the window to where the user stopped reading, and marks what it shows as read.
 * Returns the message that was the first unread on arrival.
 */
export function useReading(chat: TeamChat | undefined, window: WindowView): string | null {
  const { account, chat: service } = useWorkspace();
  const { userId } = account;
  const { markers } = service;
  const { items, source, loading, hasNewer, showAfter } = window;

  const seenHere = useStore(markers.seen, (seen) => seen[chat?.id ?? ''] ?? 0);
  const marker = Math.max(chat?.readUpTo[userId] ?? 0, chat?.joinedAfter?.[userId] ?? 0, seenHere);
  const count = chat?.unread[userId] ?? 0;
  const [arrival, setArrival] = useState<{ since: number; count: number }>();
  if (chat && !arrival) setArrival({ since: marker, count });

  // What arrives while the user is watching is not unread.
  const [until, setUntil] = useState(Infinity);
  const [rewindTo, setRewindTo] = useState<number | null>(null);
  const arriving = arrival && until === Infinity;
  // The chat may have come from its saved copy, whose count is behind.
  const farBehind =
    arriving &&
    unreadStartsEarlier(window, userId, { ...arrival, count: Math.max(arrival.count, count) });
  if (arriving && source === 'server') {
    setUntil(items[0]?.sentAt ?? 0);
    if (farBehind) setRewindTo(arrival.since);
  }
  const moving = source === 'server' && loading;
  if (rewindTo !== null && moving) setRewindTo(null);
  useEffect(() => {
    if (rewindTo !== null) showAfter(rewindTo);
  }, [rewindTo, showAfter]);

  const latestIncoming = items.find(({ authorId }) => authorId !== userId)?.sentAt ?? 0;
  // The count may rest on a message that has been erased since.
  const counted = chat && source === 'server' && count > 0 && !hasNewer ? chat.lastMessageAt : 0;
  const upTo = Math.max(latestIncoming, counted);
  const settled = !farBehind && rewindTo === null && !moving;
  const readId = useOnScreen() && settled && upTo > marker ? chat?.id : undefined;
  useEffect(() => {
    if (readId) markers.markRead(readId, upTo);
  }, [markers, readId, upTo]);

  return arrival ? firstUnread(window, userId, { since: arrival.since, until }) : null;
}
