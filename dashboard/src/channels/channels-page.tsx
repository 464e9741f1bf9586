import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../lib/actions';
import { useDashboard } from '../lib/context';
import { Banner, CopyField, Loaded, Page } from '../ui';
import { ChannelCard } from './channel-card';
import { EmailDialog } from './email-dialog';
import { EmailWebhook } from './email-webhook';
import { MaxDialog } from './max-dialog';
import { WebDialog } from './web-dialog';

export function ChannelsPage(): ReactElement {
  const { t } = useTranslation('channels');
  const { widgetUrl } = useDashboard();

  return (
    <Page title={t('title')} description={t('description')}>
      <Loaded query={useAnswer('channels.overview', {})}>
        {({ web, max, email, health, webChatUrl, emailWebhook, storesFiles }) => (
          <>
            {!storesFiles && <Banner accent="warning" text={t('noFiles')} />}
            <ChannelCard
              channel="web"
              connectedTo={web?.origins.join(', ')}
              health={health.web}
              editor={(onClose) => <WebDialog web={web} onClose={onClose} />}
            >
              <CopyField
                label={t('web.script')}
                hint={t('web.scriptHint')}
                value={`<script src="${widgetUrl}" data-chat="${webChatUrl}" async></script>`}
              />
            </ChannelCard>
            <ChannelCard
              channel="max"
              connectedTo={max?.botName}
              health={health.max}
              editor={(onClose) => <MaxDialog onClose={onClose} />}
            />
            <ChannelCard
              channel="email"
              connectedTo={email?.address}
              health={health.email}
              editor={(onClose, onTest) => (
                <EmailDialog email={email} onClose={onClose} onSaved={onTest} />
              )}
            >
              <EmailWebhook {...emailWebhook} />
            </ChannelCard>
          </>
        )}
      </Loaded>
    </Page>
  );
}
