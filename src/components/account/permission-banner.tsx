import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { usePhone } from '@/hooks/use-services';
import { missingPermissions } from '@/services/permissions/permission-service';
import { PERMISSION_ICONS } from './permission-icons';

/** The two that cost calls get a strip each. The rest share one, so Home keeps its room. */
export function PermissionBanner(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const missing = missingPermissions(useStore(usePhone().permissions.store));
  const lesser = missing.filter((name) => name !== 'microphone' && name !== 'notifications');
  const grouped = lesser.length > 1;
  const named = grouped ? missing.slice(0, -lesser.length) : missing;
  const action = { label: t('readiness.fix'), onPress: () => navigation.navigate('Readiness') };

  return (
    <>
      {named.map((name) => (
        <Banner
          key={name}
          icon={PERMISSION_ICONS[name]}
          text={t(`permissions.${name}.missing`)}
          action={action}
        />
      ))}
      {grouped && <Banner text={t('setup.othersOff', { count: lesser.length })} action={action} />}
    </>
  );
}
