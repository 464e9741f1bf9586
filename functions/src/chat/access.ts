// The server skips firestore.rules, so these checks repeat them.
import type { Firestore } from 'firebase-admin/firestore';
import { EVERYONE } from '@schemas/conversation';
import type { Message } from '@schemas/message';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { refuse } from '../core/refuse';

type Place = Pick<Message, 'kind' | 'conversationId'>;

export function assertMember(chat: TeamChat | null, user: User): asserts chat is TeamChat {
  if (chat?.companyId !== user.companyId || !chat.memberIds.includes(user.id)) {
    throw refuse('forbidden');
  }
}

export async function requireChat(db: Firestore, user: User, chatId: string): Promise<TeamChat> {
  const chat = one(await collection(db, 'teamChats').doc(chatId).get());
  assertMember(chat, user);
  return chat;
}

async function requireReader(
  db: Firestore,
  user: User,
  { kind, conversationId }: Place,
): Promise<{ mayWrite: boolean }> {
  if (kind === 'team') {
    await requireChat(db, user, conversationId);
    return { mayWrite: true };
  }
  const conversation = one(await collection(db, 'clientConversations').doc(conversationId).get());
  if (conversation?.companyId !== user.companyId) throw refuse('forbidden');
  if (!conversation.viewers.some((id) => id === user.id || id === EVERYONE)) {
    throw refuse('forbidden');
  }
  return { mayWrite: conversation.status === 'private' && conversation.assigneeId === user.id };
}

export async function requireWriter(db: Firestore, user: User, place: Place): Promise<void> {
  if (!(await requireReader(db, user, place)).mayWrite) throw refuse('forbidden');
}

export async function requireReadableMessage(
  db: Firestore,
  user: User,
  messageId: string,
): Promise<Message> {
  const message = one(await collection(db, 'messages').doc(messageId).get());
  if (!message) throw refuse('not-found');
  await requireReader(db, user, message);
  return message;
}
