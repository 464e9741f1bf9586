import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '@schemas/login';
import { Banner } from './banner';
import { CopyField } from './copy-field';
import { NoticeDialog } from './dialog';

interface CredentialsDialogProps {
  title: string;
  credentials: Credentials;
  onClose: () => void;
}

export function CredentialsDialog({
  credentials,
  ...dialog
}: CredentialsDialogProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <NoticeDialog {...dialog}>
      <CopyField label={t('fields.login')} value={credentials.login} />
      <CopyField label={t('fields.password')} value={credentials.password} />
      <Banner accent="warning" text={t('credentials.once')} />
    </NoticeDialog>
  );
}
