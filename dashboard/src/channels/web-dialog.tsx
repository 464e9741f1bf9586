import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview } from '@schemas/actions/channels';
import { useActionForm } from '../lib/forms';
import { FormDialog, TextAreaField } from '../ui';

export function WebDialog({
  web,
  onClose,
}: Pick<ChannelOverview, 'web'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('channels');
  const form = useActionForm(
    'channels.saveWeb',
    { origins: web?.origins.join('\n') ?? '' },
    onClose,
  );
  return (
    <FormDialog form={form} title={t('web.title')} submitLabel={t('save')} onClose={onClose}>
      <TextAreaField
        control={form.control}
        name="origins"
        label={t('web.connectedTo')}
        hint={t('web.originsHint')}
        invalidText={t('web.originsInvalid')}
      />
    </FormDialog>
  );
}
