import { IconWebhook } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PBX_SECRET_HEADER as header } from '@schemas/pbx-event';
import { useCompany, useDashboard } from '../lib/context';
import { useActionForm } from '../lib/forms';
import { Badge, Banner, Button, Card, CopyField, FormDialog } from '../ui';
import { NoticeDialog } from '../ui/dialog';

function Address(): ReactElement {
  const { t } = useTranslation('dashboard');
  const url = `${useDashboard().functionsUrl}/pbxWebhook?company=${useCompany().id}`;
  return <CopyField label={t('webhook.url')} value={url} hint={t('webhook.header', { header })} />;
}

function IssueSecret({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { hasPbxSecret } = useCompany();
  const [issued, setIssued] = useState<{ secret: string } | null>(null);
  const form = useActionForm('pbx.issueSecret', {}, setIssued);

  if (issued) {
    return (
      <NoticeDialog title={t('webhook.issued')} onClose={onClose}>
        <Address />
        <CopyField label={t('webhook.secret')} value={issued.secret} />
        <Banner accent="warning" text={t('webhook.once')} />
      </NoticeDialog>
    );
  }
  return (
    <FormDialog
      form={form}
      title={t('webhook.question')}
      submitLabel={t('webhook.issue')}
      onClose={onClose}
    >
      <p>{t(hasPbxSecret ? 'webhook.replaces' : 'webhook.first')}</p>
    </FormDialog>
  );
}

export function WebhookCard(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { hasPbxSecret: on } = useCompany();
  const [issuing, setIssuing] = useState(false);
  return (
    <Card
      icon={IconWebhook}
      title={t('webhook.title')}
      description={t('webhook.about')}
      aside={
        <Badge fill={on ? 'primary' : 'neutral'} label={t(on ? 'webhook.on' : 'webhook.off')} />
      }
    >
      <Address />
      <div className="actions">
        <Button variant="outline" label={t('webhook.issue')} onClick={() => setIssuing(true)} />
      </div>
      {issuing && <IssueSecret onClose={() => setIssuing(false)} />}
    </Card>
  );
}
