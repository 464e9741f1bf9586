import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '@schemas/login';
import { useActionForm } from '../lib/forms';
import { CredentialsDialog } from './credentials-dialog';
import { FormDialog } from './dialog';

interface ResetPasswordProps {
  of: 'employee' | 'admin';
  person: { id: string; displayName: string };
  onClose: () => void;
}

export function ResetPassword({ of, person, onClose }: ResetPasswordProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const subject = of === 'admin' ? { adminId: person.id } : { userId: person.id };
  const form = useActionForm(`${of}.resetPassword`, subject, setCredentials);

  if (credentials) {
    return (
      <CredentialsDialog
        title={t('resetPassword.done')}
        credentials={credentials}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      title={t('resetPassword.question')}
      submitLabel={t('resetPassword.action')}
      onClose={onClose}
    >
      <p>{t(`resetPassword.effect.${of}`, { name: person.displayName })}</p>
    </FormDialog>
  );
}
