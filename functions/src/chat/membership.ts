import { GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { chatActions } from '@schemas/actions/chat';
import { FORMAT_VERSION } from '@schemas/document';
import { MAX_GROUP_MEMBERS, MIN_OTHER_MEMBERS, ownerOf, type TeamChat } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import { failedWith } from '../core/failed-with';
import { refuse } from '../core/refuse';
import { sha256 } from '../core/secrets';
import type { Handlers } from '../core/serve-actions';
import { assertMember } from './access';
import { changeChat, withoutMember, type ChatChange } from './change-chat';

type MembershipActions = Pick<
  typeof chatActions,
  'chat.openDirect' | 'chat.createGroup' | 'chat.rename' | 'chat.addMembers' | 'chat.removeMember'
>;

async function usersById(db: Firestore, ids: string[]): Promise<Map<string, User>> {
  const found = await db.getAll(...ids.map((id) => collection(db, 'users').doc(id)));
  const users = found.flatMap((snapshot) => one<User>(snapshot) ?? []);
  return new Map(users.map((user) => [user.id, user]));
}

async function requireColleagues(db: Firestore, user: User, ids: string[]): Promise<void> {
  const users = await usersById(db, ids);
  const works = (other?: User): boolean => other?.companyId === user.companyId && other.active;
  if (!ids.every((id) => works(users.get(id)))) throw refuse('colleague-gone');
}

/** The id follows from `identity`, so two requests at once end up with the same chat. */
async function createOnce(
  db: Firestore,
  user: User,
  identity: string[],
  { type, name, memberIds }: Pick<TeamChat, 'type' | 'name' | 'memberIds'>,
): Promise<{ chatId: string }> {
  await requireColleagues(db, user, memberIds);
  const chatId = sha256([type, ...identity].join('/')).slice(0, 32);
  await collection(db, 'teamChats')
    .doc(chatId)
    .create({
      v: FORMAT_VERSION,
      companyId: user.companyId,
      type,
      name,
      memberIds: [user.id, ...memberIds],
      createdBy: user.id,
      lastMessageAt: Timestamp.now(),
      preview: null,
      unread: {},
      readUpTo: {},
      typing: {},
    })
    .catch((error: unknown) => {
      if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    });
  return { chatId };
}

async function changeGroup(
  db: Firestore,
  user: User,
  chatId: string,
  decide: (group: TeamChat) => ChatChange | Promise<ChatChange>,
): Promise<void> {
  await changeChat(db, chatId, (chat) => {
    assertMember(chat, user);
    if (chat.type !== 'group') throw refuse('forbidden');
    return decide(chat);
  });
}

export const membershipHandlers: Handlers<MembershipActions, User> = {
  async 'chat.openDirect'({ db }, user, { userId }) {
    if (userId === user.id) throw refuse('invalid', 'userId');
    const pair = [user.id, userId].sort();
    return createOnce(db, user, pair, { type: 'direct', name: null, memberIds: [userId] });
  },

  async 'chat.createGroup'({ db }, user, { requestId, name, memberIds }) {
    const others = [...new Set(memberIds)].filter((id) => id !== user.id);
    if (others.length < MIN_OTHER_MEMBERS) throw refuse('invalid', 'memberIds');
    return createOnce(db, user, [user.id, requestId], { type: 'group', name, memberIds: others });
  },

  'chat.rename': ({ db }, user, { chatId, name }) =>
    changeGroup(db, user, chatId, () => ({ name })),

  async 'chat.addMembers'({ db }, user, { chatId, memberIds: added }) {
    await requireColleagues(db, user, added);
    await changeGroup(db, user, chatId, (group) => {
      const memberIds = [...new Set([...group.memberIds, ...added])];
      if (memberIds.length > MAX_GROUP_MEMBERS) throw refuse('group-full');
      const newcomers = memberIds.slice(group.memberIds.length);
      const joined = Object.fromEntries(newcomers.map((id) => [id, group.lastMessageAt]));
      return { memberIds, joinedAfter: { ...group.joinedAfter, ...joined } };
    });
  },

  'chat.removeMember': ({ db }, user, { chatId, userId }) =>
    changeGroup(db, user, chatId, async (group) => {
      const allowed =
        userId === user.id || ownerOf(group, await usersById(db, group.memberIds)) === user.id;
      if (!allowed) throw refuse('forbidden');
      return withoutMember(group, userId);
    }),
};
