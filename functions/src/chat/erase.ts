import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { REACTION_EMOJI, withReaction } from '@schemas/message';
import type { TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { all, collection } from '../core/documents';
import type { Server } from '../core/server';
import { eraseFiles } from '../media/unsent-uploads';
import { chatPreviewOf } from './after-message';
import { changeChat, without, withoutMember, type ChatChange } from './change-chat';
import { countedAfter, messageIndex } from './message-index';
import { unreadAmong } from './read-markers';

/** The most values that an `in` filter takes. */
const STEP = 30;

async function eraseMessages(db: Firestore, userId: string): Promise<void> {
  const messages = collection(db, 'messages');
  const own = messages.where('authorId', '==', userId).where('kind', '==', 'team');
  for (;;) {
    const ids = (await own.select().limit(STEP).get()).docs.map(({ id }) => id);
    if (ids.length === 0) return;
    const replies = await messages.where('replyToId', 'in', ids).select().get();
    const batch = db.batch();
    for (const { id, ref } of replies.docs) {
      if (!ids.includes(id)) batch.update(ref, { quote: null });
    }
    for (const id of ids) batch.delete(messages.doc(id)).delete(messageIndex(db).doc(id));
    await batch.commit();
  }
}

async function eraseReactions(db: Firestore, userId: string): Promise<void> {
  const messages = collection(db, 'messages');
  const reacted = messages.where('reactorIds', 'array-contains', userId).limit(STEP);
  let found;
  do {
    found = await db.runTransaction(async (transaction) => {
      const page = all(await transaction.get(reacted));
      for (const { id, reactions } of page) {
        transaction.update(messages.doc(id), {
          reactions: REACTION_EMOJI.reduce(
            (rest, emoji) => withReaction(rest, { emoji, userId, on: false }),
            reactions,
          ),
          reactorIds: FieldValue.arrayRemove(userId),
          changedAt: FieldValue.serverTimestamp(),
        });
      }
      return page.length;
    });
  } while (found === STEP);
}

/** The chat without the person, its preview and counts taken from the messages that remain. */
async function withoutTraces(db: Firestore, chat: TeamChat, userId: string): Promise<ChatChange> {
  const latest = collection(db, 'messages')
    .where('kind', '==', 'team')
    .where('conversationId', '==', chat.id)
    .orderBy('sentAt', 'desc');
  const [last] = all(await latest.limit(1).get());

  const behind = Object.entries(without(chat.unread, userId)).filter(([, count]) => count > 0);
  const markerOf = (id: string): number => chat.readUpTo[id] ?? 0;
  const earliest = Math.min(Date.now(), ...behind.map(([id]) => markerOf(id)));
  const counted = await countedAfter(db, chat.id, earliest);
  return {
    ...withoutMember(chat, userId),
    preview: last ? chatPreviewOf(last) : null,
    unread: Object.fromEntries(
      behind.map(([id]) => [id, unreadAmong(counted, chat, id, markerOf(id))]),
    ),
  };
}

async function eraseFromChats(db: Firestore, userId: string): Promise<void> {
  const chats = collection(db, 'teamChats');
  for (const traced of [
    chats.where('memberIds', 'array-contains', userId),
    chats.where('preview.authorId', '==', userId),
  ]) {
    for (const { id } of (await traced.select().get()).docs) {
      await changeChat(db, id, (chat) => chat && withoutTraces(db, chat, userId));
    }
  }
}

/** Erases a person's team messages, files, quotes, previews, reactions and markers. Repeatable. */
export async function eraseChatData(
  server: Server,
  person: Pick<User, 'id' | 'companyId'>,
): Promise<void> {
  await eraseMessages(server.db, person.id);
  await eraseReactions(server.db, person.id);
  await eraseFromChats(server.db, person.id);
  await eraseFiles(server, person);
}
