import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PermissionBanner } from '@/components/account/permission-banner';
import { LineDot } from '@/components/calls/line-dot';
import { LineNotice } from '@/components/calls/line-notice';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/tappable';
import { TOUCH } from '@/constants/tokens';
import { useMe } from '@/hooks/use-services';
import { Header } from './header';

export function HomeHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { displayName } = useMe();
  const avatar = (
    <Tappable
      aria-label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
      style={styles.avatar}
    >
      <Avatar name={displayName} size={34} />
    </Tappable>
  );
  return (
    <>
      <Header title={title} left={<LineDot />} right={avatar} />
      <LineNotice />
      <PermissionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
