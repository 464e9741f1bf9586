import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessagePlace } from '@schemas/actions/chat';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useChatSearch } from '@/hooks/use-chat-search';

interface SearchBarProps {
  chatId: string;
  query: string;
  jumpTo: (place: MessagePlace) => void;
}

/** Takes the composer's place during a search: the count of hits, and the steps between them. */
export function SearchBar({ chatId, query, jumpTo }: SearchBarProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { state, position, found, more, step, retry } = useChatSearch(chatId, query, jumpTo);
  if (state === 'failed') {
    return (
      <Banner text={t('search.failed')} action={{ label: t('common:retry'), onPress: retry }} />
    );
  }

  const count = t('search.position', { position: position + 1, found: more ? `${found}+` : found });
  const outcome = found > 0 ? count : t('search.nothing');
  const done = state === 'done';
  return (
    <View style={styles.bar}>
      <Text role="status" aria-live="polite" tone={done ? 'strong' : 'muted'} style={styles.text}>
        {done ? outcome : t(`search.${state}`)}
      </Text>
      <IconButton
        icon={IconChevronUp}
        label={t('search.older')}
        disabled={!done || (position + 1 >= found && !more)}
        onPress={() => step(1)}
      />
      <IconButton
        icon={IconChevronDown}
        label={t('search.newer')}
        disabled={!done || position <= 0}
        onPress={() => step(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  text: { flex: 1 },
});
