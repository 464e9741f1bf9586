import { IconKey } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview } from '@schemas/actions/channels';
import { useAction } from '../lib/actions';
import { useActionForm } from '../lib/forms';
import { Banner, Button, CopyField, FormDialog } from '../ui';

export function EmailWebhook({ url, hasSecret }: ChannelOverview['emailWebhook']): ReactElement {
  const { t } = useTranslation('channels');
  const [secret, setSecret] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);
  const first = useAction('channels.newEmailSecret', { onSuccess: (made) => setSecret(made) });
  const replacement = useActionForm('channels.newEmailSecret', {}, (made) => {
    setSecret(made);
    setAsking(false);
  });

  return (
    <>
      <CopyField label={t('email.webhook')} hint={t('email.webhookHint')} value={url} />
      {secret ? (
        <CopyField label={t('email.secret')} hint={t('email.secretOnce')} value={secret} />
      ) : (
        <>
          {!hasSecret && <Banner accent="warning" text={t('email.noSecret')} />}
          <div className="row">
            <Button
              variant={hasSecret ? 'outline' : 'primary'}
              icon={IconKey}
              label={t(hasSecret ? 'email.replaceSecret' : 'email.createSecret')}
              busy={first.isPending}
              onClick={() => (hasSecret ? setAsking(true) : first.mutate({}))}
            />
          </div>
        </>
      )}
      {isAsking && (
        <FormDialog
          danger
          form={replacement}
          title={t('email.replaceSecret')}
          submitLabel={t('email.replace')}
          onClose={() => setAsking(false)}
        >
          <p>{t('email.replaceWarning')}</p>
        </FormDialog>
      )}
    </>
  );
}
