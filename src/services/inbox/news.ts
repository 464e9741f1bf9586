import type { ClientConversation } from '@schemas/conversation';
import type { InboxNews } from '@schemas/inbox-notice';

/** How many of the queue's latest conversations, and of the user's own, the phone follows. */
export const FOLLOWED = 25;

function newsOf(conversation: ClientConversation, known?: ClientConversation): InboxNews[] {
  const { status, turn, preview, previewAt, lastMessageAt, unread } = conversation;
  const turned = turn.messageId !== known?.turn.messageId;
  if (status === 'unattended') {
    return turned ? [{ kind: 'waiting', messageId: turn.messageId, conversation }] : [];
  }
  if (turned && turn.type === 'transferred' && lastMessageAt > previewAt) {
    return [{ kind: 'transferred', messageId: turn.messageId, conversation }];
  }
  const isUnread = unread > 0 && preview.authorType === 'customer';
  const wrote = isUnread && preview.messageId !== known?.preview.messageId;
  return wrote ? [{ kind: 'message', messageId: preview.messageId, conversation }] : [];
}

/** What happened between two states of the queue, or of the user's own conversations. */
export function newsBetween(before: ClientConversation[], now: ClientConversation[]): InboxNews[] {
  const known = new Map(before.map((row) => [row.id, row]));
  // When a row leaves a full list, an older one slides in from below. That is no news.
  const floor = before[FOLLOWED - 1]?.lastMessageAt ?? 0;
  return now.flatMap((row) => (row.lastMessageAt > floor ? newsOf(row, known.get(row.id)) : []));
}
