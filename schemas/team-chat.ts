import { z } from 'zod';
import type { Message, Preview } from './message';
import type { User } from './user';

export const MAX_GROUP_NAME = 60;
export const MIN_OTHER_MEMBERS = 2;
export const MAX_GROUP_MEMBERS = 500;

/** A phone says that its user is typing at most this often. */
export const TYPING_INTERVAL_MS = 5000;

export const groupNameSchema = z.string().trim().min(1).max(MAX_GROUP_NAME);

/** `teamChats/{id}`. Written by the server alone; its members can read it. */
export interface TeamChat {
  id: string;
  companyId: string;
  type: 'direct' | 'group';
  name: string | null;
  memberIds: string[];
  createdBy: string;
  /** The time of creation until the first message. */
  lastMessageAt: number;
  preview: (Preview & { messageId: string; authorId: string }) | null;
  /** By member: how many messages of others came after their marker. */
  unread: Record<string, number>;
  /** By member: the `sentAt` up to which they have read. */
  readUpTo: Record<string, number>;
  /** By added member: the `sentAt` of the last message before they joined. */
  joinedAfter?: Record<string, number>;
  /** By member: when they last said that they are typing. */
  typing: Record<string, number>;
}

/** The members, other than its author, whose marker has passed a message. */
export function readBy(chat: TeamChat, message: Pick<Message, 'authorId' | 'sentAt'>): string[] {
  return chat.memberIds.filter(
    (id) => id !== message.authorId && (chat.readUpTo[id] ?? 0) >= message.sentAt,
  );
}

/** Who may remove others: the longest-standing active member, at first the creator. */
export function ownerOf(chat: TeamChat, users: ReadonlyMap<string, User>): string | undefined {
  return chat.memberIds.find((id) => users.get(id)?.active);
}
