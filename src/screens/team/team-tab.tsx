import { useNavigation } from '@react-navigation/native';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconMessagePlus from '@tabler/icons-react-native/IconMessagePlus';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconUsersPlus from '@tabler/icons-react-native/IconUsersPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '@schemas/user';
import { ChatRow, ROW_AVATAR } from '@/components/team/chat-row';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { ColleaguePicker } from '@/components/ui/colleague-picker';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useTeamList, type TeamListItem } from './use-team-list';

export function TeamTab(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [picking, setPicking] = useState(false);
  const { items, list } = useTeamList(query);
  const searching = query.trim() !== '';

  function open(chatId: string): void {
    setPicking(false);
    setQuery('');
    navigation.navigate('TeamChat', { chatId });
  }
  const direct = useAction('chat.openDirect', { onSuccess: ({ chatId }) => open(chatId) });
  const opening = direct.isPending ? [direct.variables.userId] : [];

  function writeTo({ id: userId }: User): void {
    const known = list.items.find(
      (chat) => chat.type === 'direct' && chat.memberIds.includes(userId),
    );
    if (known) open(known.id);
    else if (!direct.isPending) direct.mutate({ userId });
  }

  function drawRow(item: TeamListItem): ReactElement {
    if (item.section === 'chats') return <ChatRow chat={item.chat} onPress={() => open(item.id)} />;
    if (item.section === 'unsent') {
      return (
        <Row
          title={t('list.stranded')}
          detail={t('list.strandedHint')}
          leading={<IconDisc glyph={IconAlertCircle} accent="danger" size={ROW_AVATAR} />}
          onPress={() => open(item.id)}
        />
      );
    }
    const { displayName, extension } = item.colleague;
    return (
      <Row
        title={displayName}
        detail={t('common:extension', { extension })}
        leading={<Avatar name={displayName} size={ROW_AVATAR} />}
        disabled={opening.includes(item.id)}
        onPress={() => writeTo(item.colleague)}
      />
    );
  }

  const newChat = { label: t('list.newChat'), onPress: () => setPicking(true) };
  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <View style={styles.fill}>
          <SearchBox label={t('list.search')} value={query} onChange={setQuery} />
        </View>
        <Button
          compact
          variant="outline"
          icon={IconUsersPlus}
          label={t('group.new')}
          onPress={() => navigation.navigate('NewGroup')}
          style={styles.newGroup}
        />
      </View>
      <CardList
        items={items}
        list={list}
        keyOf={({ id }) => id}
        renderRow={drawRow}
        headingOf={({ section }) => (searching && section !== 'unsent' ? t(`list.${section}`) : '')}
        clearance={FAB_CLEARANCE}
        empty={
          searching
            ? { icon: IconSearch, title: t('search.nothing'), text: t('list.nothingHint') }
            : {
                icon: IconMessages,
                title: t('list.empty'),
                text: t('list.emptyHint'),
                action: newChat,
              }
        }
      />
      {items.length > 0 && <Fab icon={IconMessagePlus} {...newChat} />}
      <Sheet flush open={picking} onClose={() => setPicking(false)} title={newChat.label}>
        <ColleaguePicker role="radio" selectedIds={opening} onPick={writeTo} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', gap: space.sm, padding: space.md },
  newGroup: { maxWidth: '55%' },
});
