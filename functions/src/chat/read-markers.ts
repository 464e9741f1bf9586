import type { Firestore } from 'firebase-admin/firestore';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { assertMember } from './access';
import { changeChat } from './change-chat';
import { countedAfter, type Counted } from './message-index';

/** What is left of a member's count. It never rises: the history before they joined is not unread. */
export function unreadAmong(
  counted: Counted[],
  chat: TeamChat,
  userId: string,
  marker: number,
): number {
  const later = counted.filter(({ authorId, sentAt }) => authorId !== userId && sentAt > marker);
  return Math.min(later.length, chat.unread[userId] ?? 0);
}

/** A marker only moves forward, and never past the present. */
export async function markRead(
  db: Firestore,
  user: User,
  chatId: string,
  upTo: number,
): Promise<void> {
  await changeChat(db, chatId, async (chat) => {
    assertMember(chat, user);
    const present = Math.max(Date.now(), chat.lastMessageAt);
    const marker = Math.max(chat.readUpTo[user.id] ?? 0, Math.min(upTo, present));
    const later = marker < chat.lastMessageAt ? await countedAfter(db, chatId, marker) : [];
    return {
      readUpTo: { ...chat.readUpTo, [user.id]: marker },
      unread: { ...chat.unread, [user.id]: unreadAmong(later, chat, user.id, marker) },
    };
  });
}
