import { useCallback, useState } from 'react';
import type { ClientConversation } from '@schemas/conversation';
import type { ConversationFilter } from '@/api-client/conversations';
import { useLiveList, type ListView } from '@/hooks/use-live-list';
import { useWorkspace } from '@/hooks/use-services';
import { openConversations } from '@/services/inbox/lists';

export function isFiltered({ channels, statuses }: ConversationFilter): boolean {
  return channels.length + statuses.length > 0;
}

const admits = (chosen: string[], value: string): boolean =>
  chosen.length === 0 || chosen.includes(value);

/** A filter with no rows of its own yet, as when offline, sifts the whole list as last seen. */
export function useConversations(filter: ConversationFilter): ListView<ClientConversation> {
  const { account } = useWorkspace();
  const list = useLiveList(
    useCallback(() => openConversations(account, filter), [account, filter]),
  );
  const [whole, setWhole] = useState(list.items);
  if (list.source !== 'none') {
    if (!isFiltered(filter) && list.items !== whole) setWhole(list.items);
    return list;
  }

  const items = whole.filter(
    ({ channel, status }) => admits(filter.channels, channel) && admits(filter.statuses, status),
  );
  return items.length > 0 ? { ...list, items, source: 'saved' } : list;
}
