import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationFilter } from '@/api-client/conversations';
import { CardList } from '@/components/ui/card-list';
import { ConversationRow } from './conversation-row';
import { isFiltered, useConversations } from './use-conversations';

interface ConversationListProps {
  filter: ConversationFilter;
  onClearFilter: () => void;
}

export function ConversationList({ filter, onClearFilter }: ConversationListProps): ReactElement {
  const { t } = useTranslation('inbox');
  const list = useConversations(filter);
  const advice = isFiltered(filter)
    ? {
        icon: IconFilterOff,
        text: t('list.noMatch'),
        action: { label: t('list.clearFilters'), onPress: onClearFilter },
      }
    : { icon: IconInbox, text: t('list.emptyHint') };
  return (
    <CardList
      // Another filter starts from the top.
      key={[...filter.channels, ...filter.statuses].join()}
      items={list.items}
      list={list}
      keyOf={({ id }) => id}
      renderRow={(conversation) => <ConversationRow conversation={conversation} />}
      empty={{ title: t('list.empty'), ...advice }}
    />
  );
}
