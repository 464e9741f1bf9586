import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionForm } from '../lib/forms';
import { FormDialog, PasswordField, showToast } from '../ui';

export function MaxDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('channels');
  const form = useActionForm('channels.saveMax', { token: '' }, (problem) => {
    if (problem) showToast(t(`problems.${problem.kind}`), 'danger');
    onClose();
  });
  return (
    <FormDialog form={form} title={t('max.title')} submitLabel={t('save')} onClose={onClose}>
      <PasswordField
        control={form.control}
        name="token"
        label={t('max.token')}
        hint={t('max.tokenHint')}
        invalidText={t('reasons.max-token')}
      />
    </FormDialog>
  );
}
