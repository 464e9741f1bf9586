import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../ui';
import { ConnectionCard } from './connection-card';
import { WebhookCard } from './webhook-card';

export function PbxPage(): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <Page title={t('nav.pbx')} description={t('pbx.about')}>
      <ConnectionCard />
      <WebhookCard />
    </Page>
  );
}
