import { IconMail, IconMessageCircle, IconPlugConnected, IconWorld } from '@tabler/icons-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelHealth } from '@schemas/actions/channels';
import type { Channel } from '@schemas/conversation';
import { useAction } from '../lib/actions';
import { useActionForm } from '../lib/forms';
import { Badge, Button, Card, FormDialog, showToast } from '../ui';
import { ChannelFacts } from './channel-facts';

const LOOKS = {
  web: { icon: IconWorld, fill: 'info' },
  max: { icon: IconMessageCircle, fill: 'violet' },
  email: { icon: IconMail, fill: 'orange' },
} as const;

function DisconnectDialog({
  channel,
  onClose,
}: {
  channel: Channel;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('channels');
  const form = useActionForm('channels.disconnect', { channel }, onClose);
  return (
    <FormDialog
      danger
      form={form}
      title={t(`${channel}.disconnect`)}
      submitLabel={t('disconnect')}
      onClose={onClose}
    >
      <p>{t('disconnectWarning')}</p>
    </FormDialog>
  );
}

interface ChannelCardProps {
  channel: Channel;
  /** The sites, the bot or the mailbox. Undefined until the channel is set up. */
  connectedTo: string | undefined;
  health: ChannelHealth;
  editor: (onClose: () => void, onTest: () => void) => ReactNode;
  children?: ReactNode;
}

export function ChannelCard({
  channel,
  connectedTo,
  health,
  editor,
  children,
}: ChannelCardProps): ReactElement {
  const { t } = useTranslation('channels');
  const [dialog, setDialog] = useState<'edit' | 'disconnect' | null>(null);
  const close = (): void => setDialog(null);
  const isOn = connectedTo !== undefined;
  const test = useAction('channels.test', {
    onSuccess: (problem) =>
      problem
        ? showToast(t(`problems.${problem.kind}`), 'danger')
        : showToast(t(`${channel}.works`)),
  });
  const runTest = (): void => test.mutate({ channel });

  return (
    <Card
      {...LOOKS[channel]}
      title={t(`${channel}.title`)}
      description={t(`${channel}.description`)}
      aside={<Badge label={t(isOn ? 'on' : 'off')} fill={isOn ? 'primary' : 'neutral'} />}
    >
      {isOn ? (
        <>
          <ChannelFacts label={t(`${channel}.connectedTo`)} value={connectedTo} {...health} />
          {children}
          <div className="actions">
            <Button
              variant="ghost"
              label={t('disconnect')}
              onClick={() => setDialog('disconnect')}
            />
            <Button variant="outline" label={t('change')} onClick={() => setDialog('edit')} />
            <Button
              variant="outline"
              icon={IconPlugConnected}
              label={t('test')}
              busy={test.isPending}
              onClick={runTest}
            />
          </div>
        </>
      ) : (
        <div className="actions">
          <Button label={t('setUp')} onClick={() => setDialog('edit')} />
        </div>
      )}
      {dialog === 'edit' && editor(close, runTest)}
      {dialog === 'disconnect' && <DisconnectDialog channel={channel} onClose={close} />}
    </Card>
  );
}
