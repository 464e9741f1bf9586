import { zodResolver } from '@hookform/resolvers/zod';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signInSchema } from '@schemas/login';
import { reasonOf } from '@/api-client/refusal-error';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { space } from '@/constants/tokens';
import { usePhone } from '@/hooks/use-services';
import { describeReason } from '@/lib/i18n';
import type { SignOutNotice } from '@/services/session/session';

export function SignInForm({ notice }: { notice: SignOutNotice | null }): ReactElement {
  const { t, i18n } = useTranslation('account');
  const { session } = usePhone();
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setFocus, setError, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { login: '', password: '' },
  });
  const reason = formState.isSubmitted ? formState.errors.root?.message : notice;

  const submit = handleSubmit(({ login, password }) =>
    session
      .signIn(login, password)
      .catch((error: unknown) => setError('root', { message: reasonOf(error) })),
  );

  return (
    <View style={styles.form}>
      {reason ? <Banner inset accent="danger" text={describeReason(i18n, reason)} /> : null}
      <FormField
        control={control}
        name="login"
        label={t('signIn.login')}
        invalidText={t('signIn.loginShape')}
        placeholder={t('signIn.loginExample')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        invalidText={t('signIn.passwordMissing')}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
        trailing={
          <IconButton
            icon={revealed ? IconEyeOff : IconEye}
            size="md"
            tone="muted"
            label={t(revealed ? 'signIn.conceal' : 'signIn.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Button
        label={t('signIn.submit')}
        busy={formState.isSubmitting}
        onPress={() => void submit()}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
  submit: { marginTop: space.xs, minHeight: 48 },
});
