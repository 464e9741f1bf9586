import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readBy } from '@schemas/team-chat';
import { Timeline } from '@/components/chat/timeline';
import { ChatTitle } from '@/components/team/chat-title';
import { GroupSheet } from '@/components/team/group-sheet';
import { SearchBar } from '@/components/team/search-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchBox } from '@/components/ui/search-box';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useMessageWindow } from '@/hooks/use-message-window';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useReading } from '@/hooks/use-reading';
import { useDirectory } from '@/hooks/use-services';
import { useTeamChat } from '@/hooks/use-team-chat';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

function OneChat({ chatId, onLeft }: { chatId: string; onLeft: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const nameOf = useEmployeeName();
  const placeCall = usePlaceCall();
  const { colleagues, loaded } = useDirectory();
  const { chat, lost } = useTeamChat(chatId);
  const window = useMessageWindow('team', lost ? [] : [chatId]);
  const firstUnreadId = useReading(chat, window);
  const [query, setQuery] = useState<string | null>(null);
  const [detailsOpen, setDetailsOpen] = useState(false);

  const group = chat?.type === 'group';
  const direct = chat?.type === 'direct';
  const colleague = direct ? colleagues.find(({ id }) => chat.memberIds.includes(id)) : undefined;
  const alone = direct && loaded && !colleague;
  const searching = query !== null && !lost;

  const searchHeader = searching && {
    title: <SearchBox autoFocus label={t('search.label')} value={query} onChange={setQuery} />,
    right: (
      <Button compact variant="ghost" label={t('search.close')} onPress={() => setQuery(null)} />
    ),
  };
  const actions = chat && (
    <>
      <IconButton icon={IconSearch} label={t('search.label')} onPress={() => setQuery('')} />
      {colleague && (
        <IconButton
          icon={IconPhone}
          tone="primary"
          label={t('call', { name: colleague.displayName })}
          onPress={() => placeCall(colleague.extension)}
        />
      )}
      {group && (
        <IconButton
          icon={IconInfoCircle}
          label={t('group.details')}
          onPress={() => setDetailsOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="bare"
      title={chat ? <ChatTitle chat={chat} colleague={colleague} /> : t('untitled')}
      right={actions}
      {...searchHeader}
    >
      <Timeline
        window={window}
        destination={{ kind: 'team', conversationId: chatId }}
        authorName={({ authorId }) => nameOf(authorId)}
        showsAuthor={() => group}
        readBy={(message) => (chat ? readBy(chat, message) : [])}
        firstUnreadId={firstUnreadId}
        searchQuery={query ?? undefined}
        toolbar={searching && <SearchBar chatId={chatId} query={query} jumpTo={window.jumpTo} />}
        blocked={
          (lost || alone) && (
            <Banner accent="info" icon={IconLock} text={t(lost ? 'lost' : 'alone')} />
          )
        }
        empty={
          lost ? <EmptyState icon={IconLock} accent="info" title={t('membersOnly')} /> : undefined
        }
      />
      {group && detailsOpen && (
        <GroupSheet group={chat} onClose={() => setDetailsOpen(false)} onLeft={onLeft} />
      )}
    </Screen>
  );
}

export function TeamChatScreen({ route, navigation }: ScreenProps<'TeamChat'>): ReactElement {
  const { chatId } = route.params;
  // A notification can turn the open screen to another chat.
  return <OneChat key={chatId} chatId={chatId} onLeft={() => navigation.goBack()} />;
}
