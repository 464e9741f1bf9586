import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useWorkspace } from '@/hooks/use-services';
import { EMPTY_DRAFT, hasContent } from '@/services/chat/drafts';

/** Leads to a reply that did not go out, whose conversation may no longer be in the list. */
export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { chat, inbox } = useWorkspace();
  const takeOvers = useStore(inbox.takeOvers.store, ({ items }) => items);
  const failed = useStore(chat.outbox.store, ({ items }) =>
    items.find(({ kind, sendState }) => kind === 'client' && sendState === 'failed'),
  );
  const typed = useStore(chat.drafts.store, (drafts) =>
    takeOvers.find(({ conversationId }) => hasContent(drafts[conversationId] ?? EMPTY_DRAFT)),
  );
  const conversationId = (failed ?? typed)?.conversationId;
  if (!conversationId) return null;

  const onPress = (): void => navigation.navigate('Conversation', { conversationId });
  return <Banner text={t('list.unsent')} action={{ label: t('list.openUnsent'), onPress }} />;
}
