import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconPhoneIncoming from '@tabler/icons-react-native/IconPhoneIncoming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { useCallStats } from '@/hooks/use-call-stats';
import { useDaysLabel } from '@/hooks/use-days-label';
import { useOnline } from '@/hooks/use-services';
import type { Days } from '@/services/supervisor/periods';
import { AgentChart } from './agent-chart';
import { Totals } from './totals';

interface StatsCardProps {
  days: Days;
  query: ReturnType<typeof useCallStats>;
}

export function StatsCard({ days, query }: StatsCardProps): ReactElement {
  const { t } = useTranslation(['supervisor', 'common']);
  const online = useOnline();
  const { data: stats, isError } = query;
  const retry = (): void => void query.refetch();

  function figures(): ReactElement {
    if (!stats)
      return isError || !online ? <ErrorState onRetry={retry} /> : <SkeletonRows count={4} />;
    if (stats.every(({ accepted, missed }) => accepted + missed === 0)) {
      return (
        <EmptyState icon={IconChartBar} title={t('stats.empty')} text={t('stats.emptyHint')} />
      );
    }
    return (
      <>
        <Totals stats={stats} />
        <AgentChart stats={stats} days={days} />
      </>
    );
  }

  return (
    <Card flush icon={IconPhoneIncoming} title={t('stats.title', { days: useDaysLabel(days) })}>
      {stats && isError && (
        <Banner text={t('stats.stale')} action={{ label: t('common:retry'), onPress: retry }} />
      )}
      {figures()}
    </Card>
  );
}
