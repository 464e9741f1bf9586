import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconSun from '@tabler/icons-react-native/IconSun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignInForm } from '@/components/account/sign-in-form';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { radius, shadow, space } from '@/constants/tokens';
import { useSettings } from '@/hooks/use-settings';
import { themedStyles, useTheme } from '@/lib/theme';
import type { SignOutNotice } from '@/services/session/session';

export function SignInScreen({ notice }: { notice: SignOutNotice | null }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const dark = useTheme().scheme === 'dark';
  const [{ language }, change] = useSettings();
  const otherLanguage = language === 'en' ? 'ru' : 'en';

  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.switches}>
            <Button
              compact
              variant="ghost"
              label={t(`languages.${otherLanguage}`)}
              onPress={() => change({ language: otherLanguage })}
            />
            <IconButton
              icon={dark ? IconSun : IconMoon}
              feel="medium"
              label={t(dark ? 'signIn.useLight' : 'signIn.useDark')}
              onPress={() => change({ theme: dark ? 'light' : 'dark' })}
            />
          </View>
          <View style={styles.card}>
            <View style={styles.intro}>
              <Wordmark />
              <Text role="heading" tone="muted" centered>
                {t('signIn.tagline')}
              </Text>
            </View>
            <SignInForm notice={notice} />
            <View>
              <Text variant="detail" tone="muted" centered>
                {t('signIn.noAccount')}
              </Text>
              <Text variant="detail" weight="semibold" centered>
                {t('signIn.askAdministrator')}
              </Text>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  page: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, paddingBottom: space.huge },
  switches: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -space.sm },
  card: {
    width: '100%',
    maxWidth: 400,
    margin: 'auto',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.lg,
  },
  intro: { gap: space.md, paddingTop: space.sm },
}));
