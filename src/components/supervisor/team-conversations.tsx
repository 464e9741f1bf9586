import { useNavigation } from '@react-navigation/native';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientConversation } from '@schemas/conversation';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Row } from '@/components/ui/row';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAction } from '@/hooks/use-action';
import type { ListView } from '@/hooks/use-live-list';
import { useOnline } from '@/hooks/use-services';
import { TeamConversationRow } from './team-conversation-row';

export function TeamConversations({ list }: { list: ListView<ClientConversation> }): ReactElement {
  const { t } = useTranslation(['supervisor', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  const takeOver = useAction('supervisor.takeOver', {
    onSuccess: (_, conversation) => navigation.navigate('Conversation', conversation),
  });
  const heading = { flush: true, icon: IconMessages, title: t('team.title') };

  if (list.source === 'none') {
    const failed = list.error || !online;
    return (
      <Card {...heading}>
        {failed ? <ErrorState onRetry={list.retry} /> : <SkeletonRows count={2} />}
      </Card>
    );
  }
  return (
    <Card {...heading}>
      {list.error && (
        <Banner
          text={t('common:stale')}
          action={{ label: t('common:retry'), onPress: list.retry }}
        />
      )}
      {list.items.length === 0 && <Row wrap title={t('team.empty')} detail={t('team.emptyHint')} />}
      {list.items.map((conversation, index) => (
        <Fragment key={conversation.id}>
          {index > 0 && <Divider />}
          <TeamConversationRow
            conversation={conversation}
            busy={takeOver.isPending && takeOver.variables.conversationId === conversation.id}
            onTakeOver={() => {
              // The next row moves up under the thumb before the server's answer is here.
              if (!takeOver.isPending) takeOver.mutate({ conversationId: conversation.id });
            }}
          />
        </Fragment>
      ))}
      {list.hasMore && (
        <Button
          variant="ghost"
          label={t('team.more')}
          busy={list.loading}
          onPress={list.loadMore}
        />
      )}
    </Card>
  );
}
