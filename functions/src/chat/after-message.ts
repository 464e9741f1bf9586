import type { Firestore } from 'firebase-admin/firestore';
import { previewOf, type Message } from '@schemas/message';
import type { TeamChat } from '@schemas/team-chat';
import { collection, one } from '../core/documents';
import type { Server } from '../core/server';
import { closeUploads } from '../media/open-uploads';
import { announceMessage } from './announce';
import { changeChat, without, type ChatChange } from './change-chat';
import { addToIndex, messageIndex } from './message-index';

export function chatPreviewOf(message: Message): TeamChat['preview'] {
  return { ...previewOf(message), messageId: message.id, authorId: message.authorId };
}

/** A member with the chat open may have read the message before its trigger runs. */
function yetToRead(chat: TeamChat, { authorId, sentAt }: Message): string[] {
  return chat.memberIds.filter((id) => id !== authorId && (chat.readUpTo[id] ?? 0) < sentAt);
}

function withMessage(chat: TeamChat, message: Message): ChatChange {
  const { authorId, sentAt } = message;
  const unread = { ...chat.unread };
  for (const id of yetToRead(chat, message)) unread[id] = (unread[id] ?? 0) + 1;
  const stillTyping = (chat.typing[authorId] ?? 0) > sentAt;
  const newest = !chat.preview || sentAt >= chat.lastMessageAt;
  return {
    unread,
    typing: stillTyping ? chat.typing : without(chat.typing, authorId),
    ...(newest && { preview: chatPreviewOf(message), lastMessageAt: sentAt }),
  };
}

/** Nobody may put words in a colleague's mouth, or bring back words that were erased. */
async function quotesFalsely(db: Firestore, message: Message): Promise<boolean> {
  if (!message.replyToId || !message.quote) return false;
  const original = one(await collection(db, 'messages').doc(message.replyToId).get());
  return (
    original?.conversationId !== message.conversationId || !original.text.includes(message.quote)
  );
}

/** Counts, indexes and announces a message. Triggers come in any order and may come twice. */
export async function afterTeamMessage(server: Server, message: Message): Promise<void> {
  const { db } = server;
  const ref = collection(db, 'messages').doc(message.id);
  await closeUploads(db, message);

  const before = await changeChat(db, message.conversationId, async (chat, batch) => {
    const [stored, counted] = await db.getAll(ref, messageIndex(db).doc(message.id));
    if (!chat || !stored?.exists || counted?.exists) return null;
    addToIndex(db, batch, message);
    if (await quotesFalsely(db, message)) batch.update(ref, { quote: null });
    return withMessage(chat, message);
  });
  if (!before || !server.push) return;

  const author = one(await collection(db, 'users').doc(message.authorId).get());
  if (!author) return;
  const sender = { name: author.displayName, group: before.name };
  await announceMessage(server, yetToRead(before, message), message, sender);
}
