import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { ReadinessCheck } from '@/hooks/use-readiness';

interface CheckListProps {
  title: string;
  checks: ReadinessCheck[];
}

export function CheckList({ title, checks }: CheckListProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card flush title={title}>
      {checks.map(({ name, icon, passed, detail, fix }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Row
            wrap
            title={name}
            detail={detail}
            leading={<IconDisc glyph={icon} accent={passed ? 'primary' : 'warning'} />}
            trailing={passed && <Icon glyph={IconCircleCheck} size="lg" tone="primary" />}
            action={
              !passed &&
              fix && (
                <Button
                  compact
                  label={t('readiness.fix')}
                  aria-label={t('readiness.fixThis', { name })}
                  onPress={fix}
                />
              )
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
