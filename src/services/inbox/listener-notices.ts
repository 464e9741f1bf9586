import type { TransferEvent } from '@schemas/conversation';
import { inboxNotice, type InboxNews } from '@schemas/inbox-notice';
import { fetchCustomer } from '@/api-client/customers';
import type { LiveList } from '../live/live-list';
import type { Notices } from '../notifications/notices';
import type { Account } from '../session/account';
import type { FollowedLists } from './followed-lists';
import { newsBetween } from './news';

/** Reports a list's changes, also those since its saved copy. A first load is no change. */
function onChange<Item>(
  list: LiveList<Item>,
  listener: (before: Item[], now: Item[]) => void,
): void {
  list.store.subscribe((now, before) => {
    if (before.source !== 'none' && now.items !== before.items) listener(before.items, now.items);
  });
}

/** Announces from listeners what the server would push, for a release with no gateway. */
export function raiseInboxNotices(
  account: Account,
  notices: Pick<Notices, 'raise'>,
  { queue, mine, takeOvers, preferences }: FollowedLists,
): void {
  function announce(news: InboxNews): void {
    if (news.kind === 'waiting' && preferences.store.getState().items[0]?.muteUnattended) return;
    notices.raise((language) => inboxNotice(news, account.userId, language));
  }

  async function announceTakeOver({
    id,
    conversationId,
    customerId,
  }: TransferEvent): Promise<void> {
    // The news matters more than the name.
    const customer = await fetchCustomer(account.backend, customerId).catch(() => null);
    const conversation = { id: conversationId, customerId, customerName: customer?.name ?? '' };
    announce({ kind: 'taken-over', messageId: id, conversation });
  }

  for (const list of [queue, mine])
    onChange(list, (before, now) => newsBetween(before, now).forEach(announce));

  onChange(takeOvers, (before, now) => {
    for (const event of now)
      if (!before.some(({ id }) => id === event.id)) void announceTakeOver(event);
  });
}
