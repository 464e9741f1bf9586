import { wordNotice } from '@schemas/push';
import type { TeamChat } from '@schemas/team-chat';
import { unreadIn, type ReadMarkers } from '../chat/read-markers';
import { withNewMessage } from '../chat/team-chats';
import type { Directory } from '../directory/directory';
import type { LiveList } from '../live/live-list';
import type { Account } from '../session/account';
import type { Notices } from './notices';

/** Announces colleagues' messages from the list of chats, for a release with no push gateway. */
export function raiseTeamNotices(
  { userId, i18n }: Pick<Account, 'userId' | 'i18n'>,
  parts: {
    chats: Pick<LiveList<TeamChat>, 'store'>;
    markers: Pick<ReadMarkers, 'seen'>;
    directory: Directory;
    notices: Notices;
  },
): void {
  parts.chats.store.subscribe((now, before) => {
    for (const chat of withNewMessage(now, before)) {
      const { preview } = chat;
      if (!preview || preview.authorId === userId) continue;
      if (unreadIn(chat, userId, parts.markers.seen.getState()) === 0) continue;
      const author = parts.directory.getState().byId.get(preview.authorId);
      const sender = { name: author?.displayName ?? i18n.t('chat:colleague'), group: chat.name };
      parts.notices.raise((language) => ({
        type: 'message',
        kind: 'team',
        userId,
        conversationId: chat.id,
        messageId: preview.messageId,
        ...wordNotice(sender, preview, language),
      }));
    }
  });
}
