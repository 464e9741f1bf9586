import IconPhoneOff from '@tabler/icons-react-native/IconPhoneOff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALL_OUTCOMES } from '@schemas/call-stats';
import { CallRow } from '@/components/calls/log/call-row';
import { CardList } from '@/components/ui/card-list';
import { HeaderTitle } from '@/components/ui/header-title';
import { Segments } from '@/components/ui/segments';
import { space } from '@/constants/tokens';
import { useAgentCalls } from '@/hooks/use-call-stats';
import { useDates } from '@/hooks/use-dates';
import { useDaysLabel } from '@/hooks/use-days-label';
import { useEmployeeName } from '@/hooks/use-employee-name';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';
import { rangeOf } from '@/services/supervisor/periods';

const VIEWS = ['all', ...CALL_OUTCOMES] as const;

export function AgentCallsScreen({ route }: ScreenProps<'AgentCalls'>): ReactElement {
  const { t } = useTranslation('supervisor');
  const { agentId, days } = route.params;
  const [dates, nameOf, daysLabel] = [useDates(), useEmployeeName(), useDaysLabel(days)];
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const outcomes = view === 'all' ? [...CALL_OUTCOMES] : [view];
  const list = useAgentCalls({ ...rangeOf(days), agentId, outcomes });

  const title = (
    <HeaderTitle title={nameOf(agentId)} detail={t('stats.title', { days: daysLabel })} />
  );
  return (
    <Screen title={title} layout="fill">
      <View style={styles.views}>
        <Segments
          label={t('calls.show')}
          options={VIEWS.map((value) => ({ value, label: t(`calls.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <CardList
        items={list.items}
        list={list}
        keyOf={({ id }) => id}
        headingOf={({ startedAt }) => dates.day(startedAt)}
        renderRow={(call) => <CallRow callButton call={call} />}
        empty={{ icon: IconPhoneOff, title: t('stats.empty') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { padding: space.md } });
