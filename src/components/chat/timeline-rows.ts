import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import type { IMessage } from 'react-native-gifted-chat';
import type { Message, SendState } from '@schemas/message';
import type { User } from '@schemas/user';
import type { WindowState } from '@/services/chat/message-window';
import type { OutboxItem } from '@/services/outbox/queue';

/** One author's messages this close together are drawn as one run. */
const RUN_GAP_MS = 10 * 60_000;

/** Something other than a message that has its place in time, such as a call. */
export interface TimelineEntry {
  id: string;
  at: number;
  element: ReactElement;
}

/** A message of the server, or of the outbox dressed as one. */
export interface ShownMessage extends Message {
  sendState: SendState;
  failureReason: string | null;
}

export interface MessageRow {
  message: ShownMessage;
  startsRun: boolean;
  endsRun: boolean;
}

export type TimelineRow = IMessage & (MessageRow | { entry: TimelineEntry });

function dress({ queuedAt, reason, failures, ...item }: OutboxItem, me: User): ShownMessage {
  const author = { companyId: me.companyId, authorId: me.id, authorType: 'employee' } as const;
  const blank = { subject: null, reactions: [] };
  return { ...item, ...author, ...blank, sentAt: queuedAt, failureReason: reason };
}

type Item = ShownMessage | TimelineEntry;
const timeOf = (item: Item): number => ('element' in item ? item.at : item.sentAt);

function inOneRun(message: ShownMessage, other: Item | undefined): boolean {
  if (!other || 'element' in other || other.authorType !== message.authorType) return false;
  return (
    other.authorId === message.authorId &&
    other.conversationId === message.conversationId &&
    Math.abs(other.sentAt - message.sentAt) < RUN_GAP_MS &&
    isSameDay(other.sentAt, message.sentAt)
  );
}

/** Newest first: what is unsent, then the window's messages with the entries among them. */
export function timelineRows(
  { items, hasMore, hasNewer }: Pick<WindowState, 'items' | 'hasMore' | 'hasNewer'>,
  entries: TimelineEntry[],
  unsent: OutboxItem[],
  me: User,
): TimelineRow[] {
  const from = hasMore ? (items.at(-1)?.sentAt ?? 0) : 0;
  const until = hasNewer ? (items[0]?.sentAt ?? 0) : Infinity;
  const history: Item[] = [
    ...items.map((item): ShownMessage => ({ ...item, sendState: 'sent', failureReason: null })),
    ...entries.filter(({ at }) => at >= from && at <= until),
  ].sort((a, b) => timeOf(b) - timeOf(a));

  const arrived = new Set(items.map(({ id }) => id));
  const waiting = hasNewer ? [] : unsent.filter(({ id }) => !arrived.has(id));
  const all = [...waiting.map((item) => dress(item, me)).reverse(), ...history];
  // A message that failed yesterday stays at the end, and must not start yesterday again.
  const latest = history[0] ? timeOf(history[0]) : 0;

  return all.map((item, index) => {
    const createdAt = Math.max(timeOf(item), index < waiting.length ? latest : 0);
    const row = { _id: item.id, text: '', createdAt };
    if ('element' in item) return { ...row, user: { _id: '' }, entry: item };
    return {
      ...row,
      user: { _id: item.authorId },
      message: item,
      startsRun: !inOneRun(item, all[index + 1]),
      endsRun: !inOneRun(item, all[index - 1]),
    };
  });
}
