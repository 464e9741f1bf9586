import { useNavigation } from '@react-navigation/native';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserCircle from '@tabler/icons-react-native/IconUserCircle';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientConversation } from '@schemas/conversation';
import { Icon, type Glyph } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-services';
import { CLAIMS } from './standing-bar';

interface ConversationMenuProps {
  conversation: ClientConversation;
  onTransfer: () => void;
}

export function ConversationMenu({
  conversation,
  onTransfer,
}: ConversationMenuProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { account, chat } = useWorkspace();
  const { id: conversationId, customerId, status, assigneeId, previewAt } = conversation;
  const [open, setOpen] = useState(false);
  const [claim, close] = [useAction(CLAIMS[status]), useAction('inbox.close')];
  const hide = (): void => setOpen(false);

  /** Only the assignee may write, so a reply that is still on the phone would be stranded. */
  const afterReplies = (letGo: () => void) => (): void => {
    const { items } = chat.outbox.store.getState();
    const sending = items.some(
      (item) => item.conversationId === conversationId && item.sendState === 'pending',
    );
    if (sending) showToast(t('menu.stillSending'), 'warning');
    else letGo();
  };

  const item = (title: string, glyph: Glyph, act: () => void, effect?: string): ReactElement => (
    <Row
      title={title}
      detail={effect}
      aria-label={title}
      accessibilityHint={effect}
      leading={<Icon glyph={glyph} size="lg" tone="primary" />}
      onPress={() => {
        hide();
        act();
      }}
    />
  );

  return (
    <>
      <IconButton
        icon={IconDotsVertical}
        label={t('menu.label')}
        disabled={claim.isPending || close.isPending}
        onPress={() => setOpen(true)}
      />
      <Sheet flush open={open} onClose={hide} title={t('menu.title')}>
        {assigneeId === account.userId ? (
          <>
            {item(
              t('menu.transfer'),
              IconUserShare,
              afterReplies(onTransfer),
              t('menu.transferEffect'),
            )}
            {item(
              t('menu.close'),
              IconCircleCheck,
              afterReplies(() => close.mutate({ conversationId, seenAt: previewAt })),
              t('menu.closeEffect'),
            )}
          </>
        ) : (
          item(t(`claim.${status}`), IconUserCheck, () => claim.mutate({ conversationId }))
        )}
        {item(t('menu.card'), IconUserCircle, () =>
          navigation.navigate('Customer', { customerId }),
        )}
      </Sheet>
    </>
  );
}
