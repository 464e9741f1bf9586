import IconPhoneCheck from '@tabler/icons-react-native/IconPhoneCheck';
import IconPhoneX from '@tabler/icons-react-native/IconPhoneX';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AutostartRow } from '@/components/account/autostart-row';
import { CheckList } from '@/components/account/check-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useReadiness } from '@/hooks/use-readiness';
import { useWorkspace } from '@/hooks/use-services';
import { Screen } from '@/navigation/screen';
import { shareDiagnostics } from '@/services/diagnostics/share-diagnostics';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation('account');
  const workspace = useWorkspace();
  const { verdict, ringing, extras } = useReadiness();
  const count = ringing.filter((check) => !check.passed).length;

  return (
    <Screen title={t('readiness.title')}>
      <Card flush>
        <Row
          wrap
          title={t(`readiness.${verdict}`)}
          detail={count ? t('readiness.faults', { count }) : t('readiness.readyHint')}
          leading={
            <IconDisc
              glyph={count ? IconPhoneX : IconPhoneCheck}
              fill={count ? 'warning' : 'primary'}
              size={56}
            />
          }
          style={{ paddingVertical: space.lg }}
        />
      </Card>
      <CheckList title={t('readiness.ringing')} checks={ringing} />
      <AutostartRow />
      <CheckList title={t('readiness.extras')} checks={extras} />
      <Button
        variant="outline"
        icon={IconShare}
        label={t('readiness.share')}
        onPress={() => shareDiagnostics(workspace)}
      />
      <Text variant="caption" tone="muted" centered>
        {t('readiness.shareHint')}
      </Text>
    </Screen>
  );
}
