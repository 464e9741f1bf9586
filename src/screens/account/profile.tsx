import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconPhoneCheck from '@tabler/icons-react-native/IconPhoneCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceCard } from '@/components/account/appearance-card';
import { DeletionRow } from '@/components/account/deletion-row';
import { IdentityCard } from '@/components/account/identity-card';
import { SignOutRow } from '@/components/account/sign-out-row';
import { PauseLineRow } from '@/components/calls/pause-line-row';
import { MuteUnattendedRow } from '@/components/clients/mute-unattended-row';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('profile.title')}>
      <IdentityCard />
      <Card flush>
        <Row
          title={t('readiness.title')}
          leading={<Icon glyph={IconPhoneCheck} size="lg" tone="primary" />}
          trailing={<Icon glyph={IconChevronRight} tone="muted" />}
          onPress={() => navigation.navigate('Readiness')}
        />
        <Divider />
        <PauseLineRow />
        <Divider />
        <MuteUnattendedRow />
      </Card>
      <AppearanceCard />
      <Card flush>
        <SignOutRow />
        <Divider />
        <DeletionRow />
      </Card>
    </Screen>
  );
}
