import { FieldPath } from 'firebase-admin/firestore';
import type { chatActions } from '@schemas/actions/chat';
import { TYPING_INTERVAL_MS } from '@schemas/team-chat';
import type { User } from '@schemas/user';
import { collection } from '../core/documents';
import { refuse } from '../core/refuse';
import type { Handlers } from '../core/serve-actions';
import type { MediaActions } from '../media/handlers';
import { requireChat, requireReadableMessage } from './access';
import { membershipHandlers } from './membership';
import { searchChat } from './message-index';
import { setReaction } from './reactions';
import { markRead } from './read-markers';

export { afterTeamMessage } from './after-message';
export { eraseChatData } from './erase';

export const chatHandlers: Handlers<Omit<typeof chatActions, keyof MediaActions>, User> = {
  ...membershipHandlers,

  'chat.markRead': ({ db }, user, { chatId, upTo }) => markRead(db, user, chatId, upTo),

  async 'chat.typing'({ db }, user, { chatId }) {
    const { typing } = await requireChat(db, user, chatId);
    if (Date.now() - (typing[user.id] ?? 0) < TYPING_INTERVAL_MS) return;
    const chat = collection(db, 'teamChats').doc(chatId);
    await chat.update(new FieldPath('typing', user.id), Date.now());
  },

  async 'chat.search'({ db }, user, search) {
    await requireChat(db, user, search.chatId);
    return searchChat(db, search);
  },

  async 'chat.react'({ db }, user, { messageId, emoji, on }) {
    const { authorType } = await requireReadableMessage(db, user, messageId);
    if (authorType === 'system') throw refuse('forbidden');
    await setReaction(db, messageId, { emoji, userId: user.id, on });
  },
};
