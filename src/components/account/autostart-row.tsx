import IconRocket from '@tabler/icons-react-native/IconRocket';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { usePhone } from '@/hooks/use-services';

/** Some makers stop apps with a switch of their own, which cannot be read, only opened. */
export function AutostartRow(): ReactElement | null {
  const { t } = useTranslation('account');
  const { platform, log } = usePhone();
  const { data: exists } = useQuery({
    queryKey: ['autostart-page'],
    queryFn: () => platform.permissions.hasAutostartPage(),
  });
  if (!exists) return null;

  const open = (): void =>
    void platform.permissions.openAutostartPage().catch(log.failure('opening autostart'));
  return (
    <Card flush style={{ alignSelf: 'stretch' }}>
      <Row
        wrap
        title={t('readiness.autostart')}
        detail={t('readiness.autostartHint')}
        leading={<IconDisc glyph={IconRocket} accent="info" />}
        action={<Button compact variant="outline" label={t('readiness.open')} onPress={open} />}
      />
    </Card>
  );
}
