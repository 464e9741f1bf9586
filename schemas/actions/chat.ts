import { z } from 'zod';
import { idSchema, timeSchema } from '../document';
import { MAX_ATTACHMENT_BYTES, REACTION_EMOJI, type UploadGrant } from '../message';
import { groupNameSchema, MAX_GROUP_MEMBERS, MIN_OTHER_MEMBERS } from '../team-chat';
import { takes } from './action';

const chatId = idSchema;
const messageId = idSchema;
const memberIds = z.array(idSchema).max(MAX_GROUP_MEMBERS - 1);

const placeSchema = z.strictObject({ id: messageId, sentAt: timeSchema });

/** Where a message is in its chat's history. */
export type MessagePlace = z.infer<typeof placeSchema>;

export interface SearchPage {
  /** Newest first. */
  hits: MessagePlace[];
  /** Where to go on from. Null once the whole history has been searched. */
  next: MessagePlace | null;
}

export const newGroupSchema = z.strictObject({
  /** Made by the phone, so that asking twice creates one group. */
  requestId: idSchema,
  name: groupNameSchema,
  /** The others. */
  memberIds: memberIds.min(MIN_OTHER_MEMBERS),
});

export const chatActions = {
  'chat.openDirect': takes(z.strictObject({ userId: idSchema })).returns<{ chatId: string }>(),
  'chat.createGroup': takes(newGroupSchema).returns<{ chatId: string }>(),
  'chat.rename': takes(z.strictObject({ chatId, name: groupNameSchema })).returns(),
  'chat.addMembers': takes(z.strictObject({ chatId, memberIds: memberIds.min(1) })).returns(),
  /** Removing oneself is leaving. */
  'chat.removeMember': takes(z.strictObject({ chatId, userId: idSchema })).returns(),
  'chat.markRead': takes(z.strictObject({ chatId, upTo: timeSchema })).returns(),
  'chat.typing': takes(z.strictObject({ chatId })).returns(),
  'chat.search': takes(
    z.strictObject({ chatId, query: z.string().max(200), after: placeSchema.nullable() }),
  ).returns<SearchPage>(),

  // These three serve team chats and customer conversations alike.
  'chat.react': takes(
    z.strictObject({ messageId, emoji: z.enum(REACTION_EMOJI), on: z.boolean() }),
  ).returns(),
  'chat.grantUpload': takes(
    z.strictObject({
      kind: z.enum(['team', 'client']),
      conversationId: idSchema,
      fileId: idSchema,
      sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
    }),
  ).returns<UploadGrant>(),
  'chat.fileLink': takes(z.strictObject({ messageId, fileId: idSchema })).returns<string>(),
};
