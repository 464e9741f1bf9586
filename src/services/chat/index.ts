import type { TeamChat } from '@schemas/team-chat';
import { newId } from '@/api-client/documents';
import type { Directory } from '../directory/directory';
import type { LiveList } from '../live/live-list';
import { startNotices, type Notices } from '../notifications/notices';
import { raiseTeamNotices } from '../notifications/team-notices';
import { createCourier } from '../outbox/courier';
import { startOutbox, type Outbox } from '../outbox/outbox';
import type { Account } from '../session/account';
import { startDrafts, type Drafts } from './drafts';
import { startReadMarkers, type ReadMarkers } from './read-markers';
import { openTeamChats } from './team-chats';
import { followTypists, type Typists } from './typing';

/** Team chats, and the outbox, drafts and notifications that customer conversations share. */
export interface Chat {
  chats: LiveList<TeamChat>;
  typists: Typists;
  markers: ReadMarkers;
  outbox: Outbox;
  drafts: Drafts;
  notices: Notices;
  unsentCount(): number;
  sync(): Promise<void>;
}

export function startChat(account: Account, directory: Directory): Chat {
  const outbox = startOutbox(account, createCourier(account));
  const drafts = startDrafts(account, outbox, () => newId(account.backend));
  const markers = startReadMarkers(account);
  const notices = startNotices(account);
  const chats = openTeamChats(account);
  raiseTeamNotices(account, { chats, markers, directory, notices });
  account.onClose(chats.stop);

  return {
    chats,
    typists: followTypists(account, chats),
    markers,
    outbox,
    drafts,
    notices,
    unsentCount: outbox.unsentCount,
    async sync() {
      await Promise.all([outbox.flush(), markers.report()]);
    },
  };
}
