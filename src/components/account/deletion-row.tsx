import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-services';

export function DeletionRow(): ReactElement {
  const { t } = useTranslation('account');
  const { perform } = useWorkspace().account;
  const { data: requested } = useQuery({
    queryKey: ['deletion-requested'],
    queryFn: () => perform('session.deletionRequested', {}),
  });
  const [asking, setAsking] = useState(false);
  const request = useAction('session.requestDeletion', { onSuccess: () => setAsking(false) });

  if (requested || request.isSuccess) {
    return (
      <Row
        wrap
        title={t('deletion.sent')}
        detail={t('deletion.waiting')}
        leading={<Icon glyph={IconTrash} size="lg" tone="muted" />}
        trailing={<Badge fill="warning" label={t('deletion.pending')} />}
      />
    );
  }
  return (
    <>
      <Row
        wrap
        title={t('deletion.action')}
        titleTone="danger"
        leading={<Icon glyph={IconTrash} size="lg" tone="danger" />}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('deletion.question')}
        text={t('deletion.effect')}
        confirmLabel={t('deletion.send')}
        danger
        busy={request.isPending}
        onConfirm={() => request.mutate({})}
      />
    </>
  );
}
