import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../lib/context';
import { TextField } from './fields';

/** The `login` of the form around it. The company's part is shown, and need not be typed. */
export function LoginField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { id } = useCompany();
  const { control } = useFormContext<{ login: string }>();
  const typed = useWatch({ control, name: 'login' });
  return (
    <TextField
      control={control}
      name="login"
      label={t('fields.login')}
      hint={hint}
      trailing={!typed.includes('@') && <span className="suffix">@{id}</span>}
    />
  );
}
