import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ConversationFilter } from '@/api-client/conversations';
import { ConversationList } from '@/components/clients/list/conversation-list';
import { CustomerSearch } from '@/components/clients/list/customer-search';
import { FilterChips } from '@/components/clients/list/filter-chips';
import { UnsentBanner } from '@/components/clients/list/unsent-banner';
import { useWorkspace } from '@/hooks/use-services';

const EVERYTHING: ConversationFilter = { channels: [], statuses: [] };

/** The conversations that need the user: the queue, and their own with unread messages. */
export function useClientsBadge(): number {
  const { inbox } = useWorkspace();
  return useStore(inbox.queueLength) + useStore(inbox.unreadCount);
}

export function ClientsTab(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EVERYTHING);
  return (
    <>
      <UnsentBanner />
      <CustomerSearch onPick={({ id }) => navigation.navigate('History', { customerId: id })}>
        <FilterChips filter={filter} onChange={setFilter} />
        <ConversationList filter={filter} onClearFilter={() => setFilter(EVERYTHING)} />
      </CustomerSearch>
    </>
  );
}
