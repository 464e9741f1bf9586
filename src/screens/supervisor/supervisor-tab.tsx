import { useCallback, useContext, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { PeriodPicker } from '@/components/supervisor/period-picker';
import { StatsCard } from '@/components/supervisor/stats-card';
import { TeamConversations } from '@/components/supervisor/team-conversations';
import { space } from '@/constants/tokens';
import { useCallStats } from '@/hooks/use-call-stats';
import { useLiveList } from '@/hooks/use-live-list';
import { useWorkspace } from '@/hooks/use-services';
import { useSiftedList } from '@/hooks/use-sifted-list';
import { TodayContext } from '@/hooks/use-today';
import { useTheme } from '@/lib/theme';
import { openTeamConversations } from '@/services/inbox/lists';
import { daysOf, rangeOf, type Period } from '@/services/supervisor/periods';

export function SupervisorTab(): ReactElement {
  const { colors } = useTheme();
  const { account } = useWorkspace();
  const [period, setPeriod] = useState<Period>('today');
  const [pulled, setPulled] = useState(false);
  const days = daysOf(period, useContext(TodayContext));
  const stats = useCallStats(rangeOf(days));
  const conversations = useSiftedList(
    useLiveList(useCallback(() => openTeamConversations(account), [account])),
    ({ assigneeId }) => assigneeId !== account.userId,
  );

  function refresh(): void {
    setPulled(true);
    conversations.retry();
    void stats.refetch().then(() => setPulled(false));
  }

  return (
    <>
      <PeriodPicker period={period} days={days} onChange={setPeriod} />
      <ScrollView
        contentContainerStyle={styles.cards}
        refreshControl={
          <RefreshControl
            refreshing={pulled}
            onRefresh={refresh}
            tintColor={colors.green}
            colors={[colors.green]}
          />
        }
      >
        <StatsCard days={days} query={stats} />
        <TeamConversations list={conversations} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, padding: space.md, paddingTop: 0 } });
