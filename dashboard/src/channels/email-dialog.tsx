import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview } from '@schemas/actions/channels';
import {
  FormDialog,
  PasswordField,
  SelectField,
  TextAreaField,
  TextField,
  useActionForm,
} from '../ui';

const BLANK = { address: '', senderName: '', host: '', security: 'tls', username: '' } as const;

export function EmailDialog({
  email,
  onClose,
}: Pick<ChannelOverview, 'email'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('channels');
  const typed = {
    ...(email ?? BLANK),
    password: '',
    port: String(email?.port ?? 465),
    maxMegabytes: String(email?.maxMegabytes ?? 25),
    caCertificate: email?.caCertificate ?? '',
  };
  const form = useActionForm('channels.saveEmail', typed, onClose);
  const { control } = form;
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
        <TextField control={control} name="port" inputMode="numeric" label={t('email.port')} />
        <TextField control={control} name="username" label={t('email.username')} />
        <PasswordField
          control={control}
          name="password"
          label={t('email.password')}
          hint={email ? t('email.passwordKept') : undefined}
        />
        <SelectField
          control={control}
          name="security"
          label={t('email.security')}
          options={securities}
        />
        <TextField
          control={control}
          name="maxMegabytes"
          inputMode="numeric"
          label={t('email.maxMegabytes')}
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
