import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '@schemas/login';
import { signIn } from '@/api-client/auth';
import { useDashboard } from '../lib/context';
import { useSchemaForm } from '../lib/forms';
import { useReasonText } from '../lib/reason-text';
import { Banner, Form, PasswordField, SubmitButton, TextField } from '../ui';
import { Appearance } from './appearance';
import { Wordmark } from './wordmark';

export function SignIn({ notice }: { notice: string | null }): ReactElement {
  const { t } = useTranslation(['account', 'dashboard']);
  const { auth } = useDashboard();
  const reasonText = useReasonText();
  const form = useSchemaForm(signInSchema, { login: '', password: '' }, ({ login, password }) =>
    signIn(auth, login, password),
  );

  return (
    <main className="doorway stack">
      <div className="card padded stack">
        <Wordmark />
        <h1>{t('dashboard:signIn.title')}</h1>
        {notice && !form.formState.isSubmitted && (
          <Banner accent="danger" text={reasonText(notice)} />
        )}
        <Form disposable form={form} actions={<SubmitButton label={t('signIn.submit')} />}>
          <TextField
            control={form.control}
            name="login"
            label={t('signIn.login')}
            invalidText={t('signIn.loginShape')}
            placeholder={t('signIn.loginExample')}
            inputMode="email"
            autoComplete="username"
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('signIn.password')}
            autoComplete="current-password"
          />
        </Form>
        <p className="hint">{t('dashboard:signIn.forgot')}</p>
      </div>
      <Appearance />
    </main>
  );
}
