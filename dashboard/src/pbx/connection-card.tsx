import { IconServer } from '@tabler/icons-react';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MEDIA_ENCRYPTIONS } from '@schemas/pbx-settings';
import { useCompany } from '../lib/context';
import { useActionForm } from '../lib/forms';
import type { Input } from '../lib/session';
import { Card, Form, SelectField, showToast, SubmitButton, TextAreaField, TextField } from '../ui';

const SIP_TLS_PORT = 5061;

type Field = Omit<ComponentProps<typeof SelectField<Input<'pbx.save'>>>, 'options'>;

export function ConnectionCard(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { pbx } = useCompany();
  const form = useActionForm(
    'pbx.save',
    {
      server: pbx?.server ?? '',
      port: String(pbx?.port ?? SIP_TLS_PORT),
      domain: pbx && pbx.domain !== pbx.server ? pbx.domain : '',
      outboundProxy: pbx?.outboundProxy ?? '',
      mediaEncryption: pbx?.mediaEncryption ?? 'sdes',
      stunServer: pbx?.stunServer ?? '',
      caCertificate: pbx?.caCertificate ?? '',
    },
    (_, values, reset) => {
      reset(values);
      showToast(t('pbx.saved'));
    },
  );
  const field = (name: Field['name']): Field => ({
    control: form.control,
    name,
    label: t(`fields.${name}`),
    hint: t(`pbx.hints.${name}`),
  });

  return (
    <Card icon={IconServer} title={t('pbx.connection')} description={t('pbx.connectionAbout')}>
      <Form form={form} actions={<SubmitButton label={t('common:save')} />}>
        <div className="columns">
          <TextField {...field('server')} inputMode="url" />
          <TextField {...field('port')} inputMode="numeric" />
        </div>
        <div className="columns">
          <TextField {...field('domain')} inputMode="url" />
          <TextField {...field('outboundProxy')} inputMode="url" />
        </div>
        <div className="columns">
          <SelectField
            {...field('mediaEncryption')}
            options={MEDIA_ENCRYPTIONS.map((value) => ({
              value,
              label: `${value.toUpperCase()}-SRTP`,
            }))}
          />
          <TextField {...field('stunServer')} inputMode="url" />
        </div>
        <TextAreaField {...field('caCertificate')} />
      </Form>
    </Card>
  );
}
