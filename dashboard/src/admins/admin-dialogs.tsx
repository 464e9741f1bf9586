import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminView } from '@schemas/company';
import type { Credentials } from '@schemas/login';
import { useActionForm } from '../lib/forms';
import { FormDialog, showToast, TextField } from '../ui';
import { CredentialsDialog } from '../ui/credentials-dialog';
import { LoginField } from '../ui/login-field';

export function NewAdmin({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const form = useActionForm('admin.create', { displayName: '', login: '' }, setCredentials);

  if (credentials) {
    return (
      <CredentialsDialog
        title={t('credentials.created')}
        credentials={credentials}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      title={t('admins.new')}
      submitLabel={t('credentials.create')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('fields.displayName')}
        autoCapitalize="words"
      />
      <LoginField hint={t('admins.loginHint')} />
    </FormDialog>
  );
}

export function RemoveAdmin({
  admin,
  onClose,
}: {
  admin: AdminView;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const form = useActionForm('admin.remove', { adminId: admin.id }, () => {
    showToast(t('admins.removed'));
    onClose();
  });
  return (
    <FormDialog
      danger
      form={form}
      title={t('admins.removeQuestion')}
      submitLabel={t('admins.remove')}
      onClose={onClose}
    >
      <p>{t('admins.removeEffect', { name: admin.displayName })}</p>
    </FormDialog>
  );
}
