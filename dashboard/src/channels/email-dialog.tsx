import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview } from '@schemas/actions/channels';
import { useActionForm } from '../lib/forms';
import { FormDialog, PasswordField, SelectField, TextAreaField, TextField } from '../ui';

const BLANK = { address: '', senderName: '', host: '', security: 'tls', username: '' } as const;
const USUAL_PORTS = { tls: '465', starttls: '587' };

interface EmailDialogProps extends Pick<ChannelOverview, 'email'> {
  onClose: () => void;
  onSaved: () => void;
}

export function EmailDialog({ email, onClose, onSaved }: EmailDialogProps): ReactElement {
  const { t } = useTranslation('channels');
  const typed = {
    ...(email ?? BLANK),
    password: '',
    port: String(email?.port ?? USUAL_PORTS.tls),
    maxMegabytes: String(email?.maxMegabytes ?? 25),
    caCertificate: email?.caCertificate ?? '',
  };
  const form = useActionForm('channels.saveEmail', typed, () => {
    onClose();
    onSaved();
  });
  const { control, subscribe, setValue } = form;
  // The port follows the encryption, unless it is one of the administrator's own.
  useEffect(
    () =>
      subscribe({
        name: 'security',
        formState: { values: true },
        callback({ name, values: { port, security } }) {
          const isUsual = Object.values(USUAL_PORTS).includes(port);
          if (name === 'security' && isUsual) setValue('port', USUAL_PORTS[security]);
        },
      }),
    [subscribe, setValue],
  );
  const securities = (['tls', 'starttls'] as const).map((value) => ({
    value,
    label: t(`email.${value}`),
  }));

  return (
    <FormDialog form={form} title={t('email.title')} submitLabel={t('save')} onClose={onClose}>
      <div className="columns">
        <TextField
          control={control}
          name="address"
          inputMode="email"
          label={t('email.connectedTo')}
          invalidText={t('email.addressInvalid')}
        />
        <TextField control={control} name="senderName" label={t('email.senderName')} />
        <TextField control={control} name="host" inputMode="url" label={t('email.host')} />
        <TextField
          control={control}
          name="maxMegabytes"
          inputMode="numeric"
          label={t('email.maxMegabytes')}
        />
        <SelectField
          control={control}
          name="security"
          label={t('email.security')}
          options={securities}
        />
        <TextField control={control} name="port" inputMode="numeric" label={t('email.port')} />
        <TextField control={control} name="username" label={t('email.username')} />
        <PasswordField
          control={control}
          name="password"
          label={t('email.password')}
          hint={email ? t('email.passwordKept') : undefined}
        />
      </div>
      <TextAreaField
        control={control}
        name="caCertificate"
        rows={2}
        label={t('email.caCertificate')}
        hint={t('email.caHint')}
      />
    </FormDialog>
  );
}
