import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MIN_PASSWORD_LENGTH, ownPasswordSchema } from '@schemas/login';
import { signIn } from '@/api-client/auth';
import { reasonOf, RefusalError } from '@/api-client/refusal-error';
import { useCompany, useDashboard } from '../lib/context';
import { useSchemaForm } from '../lib/forms';
import { Form, PasswordField, showToast, SubmitButton } from '../ui';

const schema = z
  .object({ current: z.string().min(1), password: ownPasswordSchema, repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: 'passwords-differ',
  });

export function OwnPasswordForm(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { auth, session } = useDashboard();
  const { login } = useCompany().me;
  const form = useSchemaForm(
    schema,
    { current: '', password: '', repeated: '' },
    async ({ current, password }, reset) => {
      await signIn(auth, login, current).catch((error: unknown) => {
        const wrong = reasonOf(error) === 'invalid-credentials';
        throw wrong ? new RefusalError({ reason: 'wrong-password', field: 'current' }) : error;
      });
      await session.administer('admin.changePassword', { password });
      reset();
      showToast(t('ownPassword.changed'));
      // The change has ended this session with the others.
      await signIn(auth, login, password).catch(() => auth.signOut());
    },
  );

  return (
    <Form disposable form={form} actions={<SubmitButton label={t('ownPassword.change')} />}>
      {/* Tells a password manager whose password this is. */}
      <input hidden readOnly autoComplete="username" value={login} />
      <PasswordField
        control={form.control}
        name="current"
        label={t('ownPassword.current')}
        autoComplete="current-password"
      />
      <div className="columns">
        <PasswordField
          control={form.control}
          name="password"
          label={t('ownPassword.new')}
          hint={t('ownPassword.length', { least: MIN_PASSWORD_LENGTH })}
          invalidText={t('ownPassword.length', { least: MIN_PASSWORD_LENGTH })}
        />
        <PasswordField control={form.control} name="repeated" label={t('ownPassword.repeat')} />
      </div>
    </Form>
  );
}
