import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { usePhone, useWorkspace } from '@/hooks/use-services';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { session } = usePhone();
  const workspace = useWorkspace();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  const onCall = useStore(workspace.calling.calls.store, ({ active }) => active !== null);
  const count = asking ? workspace.unsentCount() : 0;
  return (
    <>
      <Row
        title={t('signOut.action')}
        leading={<Icon glyph={IconLogout} size="lg" />}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('signOut.question')}
        text={t('signOut.effect')}
        confirmLabel={t('signOut.action')}
        danger
        busy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      >
        {onCall && <Banner inset text={t('signOut.endsCall')} />}
        {count > 0 && <Banner inset text={t('signOut.unsent', { count })} />}
      </ConfirmSheet>
    </>
  );
}
