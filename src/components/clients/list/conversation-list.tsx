import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationFilter } from '@/api-client/conversations';
import { CardList } from '@/components/ui/card-list';
import { useLiveList } from '@/hooks/use-live-list';
import { useWorkspace } from '@/hooks/use-services';
import { openConversations } from '@/services/inbox/lists';
import { ConversationRow } from './conversation-row';

interface ConversationListProps {
  filter: ConversationFilter;
  onClearFilter: () => void;
}

export function ConversationList({ filter, onClearFilter }: ConversationListProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { account } = useWorkspace();
  const list = useLiveList(
    useCallback(() => openConversations(account, filter), [account, filter]),
  );
  const advice =
    filter.channels.length + filter.statuses.length === 0
      ? { icon: IconInbox, text: t('list.emptyHint') }
      : {
          icon: IconFilterOff,
          text: t('list.noMatch'),
          action: { label: t('list.clearFilters'), onPress: onClearFilter },
        };
  return (
    <CardList
      items={list.items}
      list={list}
      keyOf={({ id }) => id}
      renderRow={(conversation) => <ConversationRow conversation={conversation} />}
      empty={{ title: t('list.empty'), ...advice }}
    />
  );
}
