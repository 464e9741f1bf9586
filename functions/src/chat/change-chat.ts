import { setTimeout as pause } from 'node:timers/promises';
import { GrpcStatus, Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import type { TeamChat } from '@schemas/team-chat';
import { collection, one } from '../core/documents';
import { failedWith } from '../core/failed-with';

const MOST_TRIES = 30;
const RETRY_STEP_MS = 40;

export type ChatChange = Partial<Omit<TeamChat, 'id'>>;

/**
 * Changes a chat, together with what `decide` adds to the batch, unless the chat has changed since
 * it was read: then it decides again. A transaction would lock the one document that every
 * message, marker and typist of the chat needs. Returns the chat as it was, or null for no change.
 */
export async function changeChat(
  db: Firestore,
  chatId: string,
  decide: (
    chat: TeamChat | null,
    batch: WriteBatch,
  ) => ChatChange | null | Promise<ChatChange | null>,
): Promise<TeamChat | null> {
  const ref = collection(db, 'teamChats').doc(chatId);
  for (let tries = 1; ; tries++) {
    const snapshot = await ref.get();
    const [chat, batch] = [one(snapshot), db.batch()];
    const change = await decide(chat, batch);
    if (!chat || !change) return null;

    const lastMessageAt = Timestamp.fromMillis(change.lastMessageAt ?? chat.lastMessageAt);
    const unchanged = { lastUpdateTime: snapshot.updateTime };
    if (change.memberIds?.length === 0) batch.delete(ref, unchanged);
    else batch.update(ref, { ...change, lastMessageAt }, unchanged);
    try {
      await batch.commit();
      return chat;
    } catch (error) {
      const raced = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];
      if (tries === MOST_TRIES || !raced.some((status) => failedWith(error, status))) throw error;
      await pause(Math.random() * RETRY_STEP_MS * tries);
    }
  }
}

export function without<Value>(
  byUser: Record<string, Value>,
  userId: string,
): Record<string, Value> {
  const { [userId]: _removed, ...rest } = byUser;
  return rest;
}

export function withoutMember(chat: TeamChat, userId: string): ChatChange {
  return {
    memberIds: chat.memberIds.filter((id) => id !== userId),
    unread: without(chat.unread, userId),
    readUpTo: without(chat.readUpTo, userId),
    joinedAfter: without(chat.joinedAfter ?? {}, userId),
    typing: without(chat.typing, userId),
  };
}
